import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  COMPACT_FONT_SCALE_LIMIT,
  CONTROL_HEIGHT,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Icon, type IconName } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

interface PlayerControlsProps {
  isPaused: boolean;
  onStop(): void;
  onTogglePause(): void;
  onSkip(): void;
}

export function PlayerControls({
  isPaused,
  onStop,
  onTogglePause,
  onSkip,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <Control icon="stop" label={t('exercise.player.stop')} onPress={onStop} />
      <Control
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'exercise.player.resume' : 'exercise.player.pause')}
        isPrimary
        onPress={onTogglePause}
      />
      <Control icon="skip-next" label={t('exercise.player.skip')} onPress={onSkip} />
    </View>
  );
}

interface ControlProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

/** Unlike an `ActionButton` it wraps its label under its icon, so three always fit in one row. */
function Control({ icon, label, isPrimary = false, onPress }: ControlProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isPrimary ? 'onHero' : 'accent';
  return (
    <PressableScale
      aria-label={label}
      style={[styles.control, isPrimary && styles.primaryControl]}
      onPress={() => onPress()}
    >
      {isPrimary && (
        <GradientFill
          colors={[colors.actionStart, colors.actionEnd]}
          angle={135}
          borderRadius={radii.pill}
        />
      )}
      <View style={styles.content}>
        <Icon name={icon} color={color} size={22} />
        <AppText
          variant="subheading"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  controls: { flexDirection: 'row', gap: spacing.sm },
  control: {
    flex: 3,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  primaryControl: { flex: 4, backgroundColor: colors.actionEnd, ...elevation.action },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  label: { paddingBottom: 2 },
}));
