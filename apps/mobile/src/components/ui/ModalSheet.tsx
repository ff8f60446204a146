import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices';
import { createThemedStyles, durationsMs, radii, spacing } from '../../theme';
import { IsInSheetContext, RegisterSheetContext } from './sheetContext';
import { hideSnackbar } from './Snackbar';

interface ModalSheetProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Called on Android's back press, and on a drag or a tap outside when `isDismissible`. */
  onClose(): void;
  /** Set it to false where a stray tap would lose input or skip advice. */
  isDismissible?: boolean;
  children: ReactNode;
}

const ANIMATION = { duration: durationsMs.sheet };

/**
 * A bottom sheet that is open while it is mounted. `children` render in a portal, one commit after
 * their parent, so keep the state of a text input in a component inside the sheet.
 */
export function ModalSheet({
  label,
  onClose,
  isDismissible = true,
  children,
}: ModalSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backButton } = useServices();
  const registerSheet = useContext(RegisterSheetContext);
  // The portal lists sheets without keys, so one sheet would otherwise inherit another's state.
  const sheetId = useId();
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => registerSheet(), [registerSheet]);
  useEffect(() => backButton.subscribe(() => handleBackPress()), [backButton]);
  // Either would cover the sheet's buttons.
  useEffect(() => {
    Keyboard.dismiss();
    hideSnackbar();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        {...NOT_ACCESSIBLE}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 0}
        style={[props.style, styles.backdrop]}
      />
    ),
    [isDismissible, styles],
  );

  return (
    <Portal>
      <View
        key={sheetId}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          {...NOT_ACCESSIBLE}
          topInset={insets.top + spacing.sm}
          enablePanDownToClose={isDismissible}
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION}
          backdropComponent={renderBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

/** By default the library makes the sheet one accessibility element, which hides its controls. */
const NOT_ACCESSIBLE = {
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: '',
} as const;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
    ...elevation.tabBar,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
}));
