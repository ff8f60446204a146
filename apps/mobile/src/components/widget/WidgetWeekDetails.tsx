import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WidgetPalette } from '../../domain/widgetPalettes';
import type { WidgetEntry, WidgetSize, WidgetWeek } from '../../domain/widgetTimeline';
import { radii, spacing } from '../../theme';
import { WidgetImage } from './WidgetImage';
import { WidgetText } from './WidgetText';

interface WidgetWeekDetailsProps {
  entry: WidgetEntry;
  week: WidgetWeek;
  palette: WidgetPalette;
  size: WidgetSize;
}

export function WidgetWeekDetails({
  entry,
  week,
  palette,
  size,
}: WidgetWeekDetailsProps): ReactElement {
  const lines = week[size];
  return (
    <View style={styles.details}>
      <View>
        <WidgetText text={entry.title} variant="title" color={palette.title} />
        <WidgetText text={entry.subtitle} variant="subtitle" color={palette.title} />
        <WidgetText text={lines.clinicalAge} variant="detail" color={palette.detail} />
      </View>
      <View>
        <View style={styles.sizeRow}>
          <WidgetImage imageKey={week.sizeImage} width={20} />
          <WidgetText text={lines.babySize} variant="detail" color={palette.detail} />
        </View>
        <WidgetText text={lines.countdown} variant="detail" color={palette.detail} />
        <View style={styles.progress}>
          <View style={[styles.bar, styles.track, { backgroundColor: palette.title }]} />
          <View
            style={[
              styles.bar,
              { width: `${week.progress * 100}%`, backgroundColor: palette.progress },
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  sizeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  progress: { height: 6, marginTop: 5 },
  bar: { position: 'absolute', height: '100%', borderRadius: radii.pill },
  track: { width: '100%', opacity: 0.2 },
});
