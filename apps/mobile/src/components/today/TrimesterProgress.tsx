import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';

import { type Gestation, PREGNANCY_LENGTH_DAYS, TRIMESTERS } from '../../domain/gestation';
import { durationsMs, fonts, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const HEIGHT = 24;
const BAR_HEIGHT = 8;
const SEGMENT_GAP = 4;
/** Room for the marker's halo beyond each end of the bar. */
const OVERHANG = HEIGHT / 2;

interface TrimesterProgressProps {
  gestation: Gestation;
  width: number;
}

export function TrimesterProgress({ gestation, width }: TrimesterProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { progress, gestationalDays, trimester } = gestation;
  const markerX = useSharedValue(OVERHANG);
  const markerProps = useAnimatedProps(() => ({ cx: markerX.get() }));

  useEffect(() => {
    markerX.set(withTiming(OVERHANG + progress * width, { duration: durationsMs.progress }));
  }, [markerX, progress, width]);

  const getX = (day: number): number => OVERHANG + (day / PREGNANCY_LENGTH_DAYS) * width;
  const day = Math.min(gestationalDays, PREGNANCY_LENGTH_DAYS);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('today.progress')}
      aria-valuemin={0}
      aria-valuemax={PREGNANCY_LENGTH_DAYS}
      aria-valuenow={day}
      aria-valuetext={t('today.progressValue', {
        day,
        trimester: t(`today.trimesters.${trimester}`),
      })}
    >
      <View style={styles.bar}>
        <Svg width={width + 2 * OVERHANG} height={HEIGHT}>
          {TRIMESTERS.map(({ name, startDay, endDay }) => (
            <Segment
              key={name}
              startX={getX(startDay)}
              endX={getX(endDay) - (endDay === PREGNANCY_LENGTH_DAYS ? 0 : SEGMENT_GAP)}
              markerX={markerX}
            />
          ))}
          {progress < 1 && (
            <AnimatedCircle
              animatedProps={markerProps}
              cy={HEIGHT / 2}
              r={8}
              fill={colors.onHero}
              stroke={colors.heroTrack}
              strokeWidth={8}
            />
          )}
        </Svg>
      </View>
      <View style={styles.labels}>
        {TRIMESTERS.map(({ name, startDay, endDay }) => (
          <AppText
            key={name}
            variant="tabLabel"
            color={name === trimester ? 'onHero' : 'onHeroMuted'}
            align="center"
            maxFontSizeMultiplier={1.1}
            style={[{ flex: endDay - startDay }, name !== trimester && styles.otherLabel]}
          >
            {t(`today.trimesters.${name}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface SegmentProps {
  startX: number;
  endX: number;
  markerX: SharedValue<number>;
}

function Segment({ startX, endX, markerX }: SegmentProps): ReactElement {
  const { colors } = useTheme();
  const fillProps = useAnimatedProps(() => ({
    width: Math.max(0, Math.min(markerX.get(), endX) - startX),
  }));
  const shape = { x: startX, y: (HEIGHT - BAR_HEIGHT) / 2, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <>
      <Rect {...shape} width={endX - startX} fill={colors.heroTrack} />
      <AnimatedRect {...shape} animatedProps={fillProps} fill={colors.highlight} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -OVERHANG },
  labels: { flexDirection: 'row' },
  otherLabel: { fontFamily: fonts.medium },
});
