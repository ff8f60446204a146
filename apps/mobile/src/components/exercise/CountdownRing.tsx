import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import {
  getRemainingFraction,
  getRemainingMs,
  isPaused,
  type Playback,
} from '../../domain/routinePlayback';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { COMPACT_FONT_SCALE_LIMIT, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { TimerText } from '../ui/TimerText';

interface CountdownRingProps {
  playback: Playback;
  isCompact: boolean;
}

/** At this interval the arc of a typical step moves about one point per frame. */
const REFRESH_INTERVAL_MS = 100;
const STROKE_WIDTH = 10;

export function CountdownRing({ playback, isCompact }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const diameter = isCompact ? 120 : 160;
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.accentSoft} />
          <Circle
            {...circle}
            stroke={isPaused(playback) ? colors.outlineStrong : colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - getRemainingFraction(playback, currentTime))}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
      <TimerText
        totalSeconds={Math.ceil(getRemainingMs(playback, currentTime) / 1000)}
        variant={isCompact ? 'title' : 'countdown'}
      />
      <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {t(isPaused(playback) ? 'exercise.player.paused' : 'exercise.player.remaining')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
