import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
// React Native's Pressable would also report the end of a swipe as a press.
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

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
    accessibilityLabel: label,
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
      if (nativeEvent.actionName === 'delete') {
        onDelete();
      }
    },
  };

  const renderAction = (): ReactElement => (
    <View style={styles.action}>
      {isRevealed && (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={t('common.delete')}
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

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {onPress ? (
        <Pressable
          {...accessibilityProps}
          accessibilityRole="button"
          onPress={() => onPress()}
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
