import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDurationMs, type TimeSpan } from '../../../domain/timeSpan';
import { radii, spacing, type Tone, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { TREND_HEIGHT, useTrendWidth } from './trendSize';

interface DurationTrendProps<Item> {
  /** Newest first. */
  records: readonly Item[];
  tone: Tone;
  getLabel?(record: Item): string;
}

const BAR_COUNT = 7;
const BAR_WIDTH = 13;
const MAX_BAR_HEIGHT = 44;

/** One bar for each of the latest records, oldest first. Missing records show as dots. */
export function DurationTrend<Item extends TimeSpan>({
  records,
  tone,
  getLabel,
}: DurationTrendProps<Item>): ReactElement {
  const { colors } = useTheme();
  const width = useTrendWidth();
  const longestMs = Math.max(1, ...records.slice(0, BAR_COUNT).map(getDurationMs));
  return (
    <View style={[styles.trend, { width }]}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const record = records[index];
        const barStyle = {
          height: record ? (MAX_BAR_HEIGHT * getDurationMs(record)) / longestMs : 0,
          backgroundColor: colors[tone],
          opacity: record && index === 0 ? 1 : 0.3,
        };
        return (
          <View key={index} style={styles.column}>
            <View style={[styles.bar, barStyle]} />
            {getLabel && records.length > 0 && (
              <AppText variant="tabLabel" color="textDefault" maxFontSizeMultiplier={1}>
                {record ? getLabel(record) : '·'}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  trend: {
    height: TREND_HEIGHT,
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  column: { alignItems: 'center', gap: spacing.xs },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radii.pill },
});
