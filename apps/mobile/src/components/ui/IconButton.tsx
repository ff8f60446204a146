import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_COLORS = {
  outlined: 'textStrong',
  neutral: 'textStrong',
  tonal: 'accent',
  plain: 'accent',
  onHero: 'onHero',
  onHeroPlain: 'onHero',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </PressableScale>
  );
}

const NO_FILL: ViewStyle = {};

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  neutral: { backgroundColor: colors.surfaceTint },
  tonal: { backgroundColor: colors.accentSoft },
  plain: NO_FILL,
  onHero: { backgroundColor: colors.heroFill },
  onHeroPlain: NO_FILL,
}));
