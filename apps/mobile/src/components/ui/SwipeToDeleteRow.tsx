import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COMPACT_FONT_SCALE_LIMIT, CONTROL_HEIGHT, createThemedStyles, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SwipeToDeleteRowProps {
  /** Read by screen readers in place of `children`. */
  label: string;
  onDelete(): void;
  onPress?(): void;
  children: ReactNode;
}

interface DeleteActionProps {
  /** The row's horizontal offset, which is negative while the action is revealed. */
  translation: SharedValue<number>;
  isRevealed: boolean;
  onRevealChange(isRevealed: boolean): void;
  onDelete(): void;
}

const ACTION_WIDTH = 72;

/** A list row that reveals Delete when swiped left. Screen readers get a `delete` action. */
export function SwipeToDeleteRow({
  label,
  onDelete,
  onPress,
  children,
}: SwipeToDeleteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The button exists only while revealed, so that screen readers do not find it under every row.
  const [isRevealed, setIsRevealed] = useState(false);

  const accessibilityProps = {
    accessible: true,
    'aria-label': label,
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
      if (nativeEvent.actionName === 'delete') {
        onDelete();
      }
    },
  };

  // The end of a swipe, and a tap that closes the revealed action, can arrive as presses.
  const handlePress = (): void => {
    if (!isRevealed) {
      onPress?.();
    }
  };

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, translation) => (
        <DeleteAction
          translation={translation}
          isRevealed={isRevealed}
          onRevealChange={setIsRevealed}
          onDelete={onDelete}
        />
      )}
    >
      {onPress ? (
        // Gesture Handler's Pressable would drop the accessibility actions on iOS.
        <Pressable
          {...accessibilityProps}
          role="button"
          onPress={handlePress}
          style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
        >
          {children}
        </Pressable>
      ) : (
        <View {...accessibilityProps} role="group" style={styles.row}>
          {children}
        </View>
      )}
    </Swipeable>
  );
}

function DeleteAction({
  translation,
  isRevealed,
  onRevealChange,
  onDelete,
}: DeleteActionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  // Swipeable's own callbacks report no close after a cancelled swipe.
  useAnimatedReaction(
    () => translation.get() < 0,
    (isOffset, wasOffset) => {
      if (isOffset !== (wasOffset ?? false)) {
        scheduleOnRN(onRevealChange, isOffset);
      }
    },
  );

  return (
    <View style={styles.action}>
      {isRevealed && (
        <Pressable
          role="button"
          aria-label={t('common.delete')}
          onPress={() => onDelete()}
          style={({ pressed }) => [styles.deleteButton, pressed && styles.pressedDeleteButton]}
        >
          <Icon name="trash-can-outline" color="onCritical" size={22} />
          <AppText
            variant="tabLabel"
            color="onCritical"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t('common.delete')}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  pressedRow: { backgroundColor: colors.surfaceTint },
  action: { width: ACTION_WIDTH },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.critical,
  },
  pressedDeleteButton: { opacity: 0.8 },
}));
