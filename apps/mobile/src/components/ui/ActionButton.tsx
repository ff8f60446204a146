import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  type ColorName,
  CONTROL_HEIGHT,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Appearance {
  text: ColorName;
  fill?: ColorName;
}

const VARIANTS = {
  filled: { text: 'onHero' },
  tonal: { text: 'accent', fill: 'accentSoft' },
  plain: { text: 'accent' },
  destructive: { text: 'onCritical', fill: 'critical' },
  destructiveTonal: { text: 'critical', fill: 'criticalSoft' },
  onHero: { text: 'heroAccent', fill: 'onHero' },
  onHeroTonal: { text: 'onHero', fill: 'heroFill' },
  onHeroPlain: { text: 'onHero' },
} satisfies Record<string, Appearance>;

const DISABLED: Appearance = { text: 'textMuted', fill: 'outline' };

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 48 points high instead of 56. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const { colors, elevation } = useTheme();
  const isOnHero = variant.startsWith('onHero');
  const { text, fill }: Appearance = isDisabled && !isOnHero ? DISABLED : VARIANTS[variant];
  const hasGradient = variant === 'filled' && !isDisabled;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        hasGradient && [elevation.action, { backgroundColor: colors.actionEnd }],
        isDisabled && isOnHero && styles.faded,
        style,
      ]}
    >
      {hasGradient && (
        <GradientFill
          colors={[colors.actionStart, colors.actionEnd]}
          angle={135}
          borderRadius={radii.pill}
        />
      )}
      <View style={styles.content}>
        {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
        {icon && !isBusy && <Icon name={icon} color={text} size={22} />}
        <AppText
          variant={isCompact ? 'label' : 'subheading'}
          color={text}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
  faded: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  // The font's glyphs sit low in their line.
  label: { flexShrink: 1, paddingBottom: 2 },
});
