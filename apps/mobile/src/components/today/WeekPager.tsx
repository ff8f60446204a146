import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIRST_WEEK, LAST_WEEK } from '../../domain/gestation';
import { useOpenWeek } from '../../hooks/useOpenWeek';
import { useAppSelector } from '../../hooks/useStore';
import { selectGestation } from '../../store/pregnanciesSlice';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

/** Three labels share one row on the smallest phone. */
const FONT_SCALE_LIMIT = 1.1;

/** The arrows in the bottom bar. `openWeek` is the week in Week Detail, or null on Home. */
export const WeekPager = memo(function WeekPager({
  openWeek,
}: {
  openWeek: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const showWeek = useOpenWeek();
  const currentWeek = useAppSelector((state) => selectGestation(state)?.week);
  const week = openWeek ?? currentWeek;
  if (week === undefined) {
    return null;
  }

  const isAwayFromCurrentWeek = currentWeek !== undefined && week !== currentWeek;
  return (
    <View style={styles.pager}>
      <Arrow direction="previous" week={week - 1} isShort={isAwayFromCurrentWeek} />
      {isAwayFromCurrentWeek ? (
        <PressableScale style={styles.backButton} onPress={() => showWeek(currentWeek)}>
          <View style={styles.backButtonFace}>
            <GradientFill
              colors={[colors.actionStart, colors.actionEnd]}
              angle={135}
              borderRadius={radii.pill}
            />
            <Icon name="arrow-u-left-top" color="onHero" size={18} />
            <AppText variant="label" color="onHero" allowFontScaling={false} style={styles.label}>
              {t('today.pager.backToCurrent')}
            </AppText>
          </View>
        </PressableScale>
      ) : (
        <View style={styles.center}>
          <View style={styles.dot} />
          <AppText variant="label" maxFontSizeMultiplier={FONT_SCALE_LIMIT} style={styles.label}>
            {week === currentWeek ? t('today.pager.thisWeek') : t('common.week', { week })}
          </AppText>
        </View>
      )}
      <Arrow direction="next" week={week + 1} isShort={isAwayFromCurrentWeek} />
    </View>
  );
});

interface ArrowProps {
  direction: 'previous' | 'next';
  week: number;
  /** Shows the number without the word "Week". */
  isShort: boolean;
}

function Arrow({ direction, week, isShort }: ArrowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showWeek = useOpenWeek();
  const isDisabled = week < FIRST_WEEK || week > LAST_WEEK;
  return (
    <PressableScale
      aria-label={t(`today.pager.${direction}`)}
      disabled={isDisabled}
      style={[styles.arrow, direction === 'next' && styles.nextArrow]}
      onPress={() => showWeek(week)}
    >
      <Icon
        name={direction === 'next' ? 'chevron-right' : 'chevron-left'}
        color={isDisabled ? 'outlineStrong' : 'accent'}
      />
      {!isDisabled && (
        <AppText
          variant="label"
          color="accent"
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {isShort ? week : t('common.week', { week })}
        </AppText>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.surfaceTint,
  },
  arrow: {
    flex: 1,
    minWidth: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  nextArrow: { flexDirection: 'row-reverse', paddingLeft: 0, paddingRight: spacing.xs },
  center: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.accent },
  backButton: { height: MIN_TOUCH_TARGET, paddingVertical: spacing.xs },
  backButtonFace: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.actionEnd,
  },
  label: { paddingBottom: 2 },
}));
