import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FIRST_WEEK, LAST_WEEK } from '../../domain/gestation';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { PressableScale } from '../ui/PressableScale';

interface WeekStripProps {
  selectedWeek: number;
  /** Marked with a ring while another week is selected. */
  currentWeek?: number;
  isOnHero?: boolean;
  /** Must keep its identity between renders, or all 42 items render on every week change. */
  onSelectWeek(week: number): void;
}

export const WEEK_STRIP_HEIGHT = 52;
const VISIBLE_WEEK_COUNT = 7;
const SIDE_PADDING = spacing.lg;
const WEEKS = Array.from({ length: LAST_WEEK }, (_, index) => FIRST_WEEK + index);

export function WeekStrip({
  selectedWeek,
  currentWeek,
  isOnHero = false,
  onSelectWeek,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const isLaidOut = useRef(false);
  const itemWidth = Math.max(MIN_TOUCH_TARGET, (width - 2 * SIDE_PADDING) / VISIBLE_WEEK_COUNT);
  const centeredOffset = SIDE_PADDING + (selectedWeek - 0.5) * itemWidth - width / 2;
  const x = Math.max(0, centeredOffset);

  useEffect(() => {
    if (isLaidOut.current) {
      scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }, [isMotionReduced, x]);

  const scrollToInitialOffset = (): void => {
    isLaidOut.current = true;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="toolbar"
      aria-label={t('today.strip.label')}
      showsHorizontalScrollIndicator={false}
      snapToInterval={itemWidth}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToInitialOffset}
    >
      {WEEKS.map((week) => (
        <WeekStripItem
          key={week}
          week={week}
          width={itemWidth}
          isSelected={week === selectedWeek}
          isCurrent={week === currentWeek}
          isOnHero={isOnHero}
          onPress={onSelectWeek}
        />
      ))}
    </ScrollView>
  );
}

interface WeekStripItemProps {
  week: number;
  width: number;
  isSelected: boolean;
  isCurrent: boolean;
  isOnHero: boolean;
  onPress(week: number): void;
}

const WeekStripItem = memo(function WeekStripItem({
  week,
  width,
  isSelected,
  isCurrent,
  isOnHero,
  onPress,
}: WeekStripItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedColor = isOnHero ? 'heroAccent' : 'onAccent';
  return (
    <PressableScale
      aria-label={t(isCurrent ? 'today.strip.currentWeek' : 'common.week', { week })}
      accessibilityState={{ selected: isSelected }}
      style={[styles.item, { width }]}
      onPress={() => onPress(week)}
    >
      {isSelected ? (
        <View style={[styles.circle, styles.selected, isOnHero && styles.selectedOnHero]}>
          <AppText variant="tabLabel" color={selectedColor} allowFontScaling={false}>
            {t('today.strip.prefix')}
          </AppText>
          <AppText variant="subheading" color={selectedColor} allowFontScaling={false}>
            {week}
          </AppText>
        </View>
      ) : (
        <View style={[styles.circle, isOnHero && styles.onHero, isCurrent && styles.current]}>
          <AppText
            variant="bodyLarge"
            color={isOnHero ? 'onHero' : 'textMuted'}
            maxFontSizeMultiplier={1.2}
          >
            {week}
          </AppText>
        </View>
      )}
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, height: WEEK_STRIP_HEIGHT },
  content: { paddingHorizontal: SIDE_PADDING },
  item: { height: WEEK_STRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
    borderRadius: WEEK_STRIP_HEIGHT / 2,
    backgroundColor: colors.surfaceTint,
  },
  onHero: { backgroundColor: colors.heroFill },
  current: { borderWidth: 1.5, borderColor: colors.accent },
  selected: { width: WEEK_STRIP_HEIGHT, height: WEEK_STRIP_HEIGHT, backgroundColor: colors.accent },
  selectedOnHero: { backgroundColor: colors.onHero },
}));
