import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { CONTROL_HEIGHT, createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface SnackbarOptions {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 8_000;

export function showSnackbar(options: SnackbarOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'snackbar',
    props: options,
    visibilityTime: options.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

/** Hides the snackbar, so that its action can no longer be taken. */
export function hideSnackbar(): void {
  Toast.hide();
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where screen readers would still reach it.
  snackbar: ({ isVisible, props }: ToastConfigParams<SnackbarOptions>) =>
    isVisible ? <Snackbar {...props} /> : null,
};

/** Sets the height of the bar that the snackbar must stay above; 0 when there is none. */
export const SetBottomBarHeightContext = createContext<(height: number) => void>(() => undefined);

export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const bottomOffset = Math.max(insets.bottom, bottomBarHeight) + spacing.sm;
  return (
    <SetBottomBarHeightContext value={setBottomBarHeight}>
      {children}
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />
    </SetBottomBarHeightContext>
  );
}

function Snackbar({ message, icon = 'check-circle', action }: SnackbarOptions): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.snackbar}>
      <Icon name={icon} color="highlight" size={22} />
      <AppText variant="label" color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressableScale
          style={styles.action}
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        >
          <AppText variant="label" color="highlight">
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
