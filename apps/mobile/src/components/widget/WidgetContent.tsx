import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WidgetPalette } from '../../domain/widgetPalettes';
import type { WidgetEntry, WidgetSize } from '../../domain/widgetTimeline';
import { WidgetImage } from './WidgetImage';
import { WidgetText } from './WidgetText';
import { WidgetWeekDetails } from './WidgetWeekDetails';

export interface WidgetContentProps {
  entry: WidgetEntry;
  palette: WidgetPalette;
  size: WidgetSize;
}

const IMAGE_WIDTH = 122;

/** Follows the layouts of the native widgets: a week, a message, or the moon alone. */
export function WidgetContent({ entry, palette, size }: WidgetContentProps): ReactElement {
  if (entry.week) {
    return (
      <View style={styles.row}>
        <WidgetWeekDetails entry={entry} week={entry.week} palette={palette} size={size} />
        {size === 'medium' && <WidgetImage imageKey={entry.week.image} width={IMAGE_WIDTH} />}
      </View>
    );
  }
  if (entry.title === null) {
    return (
      <View style={styles.centered}>
        <WidgetImage imageKey={palette.moonImage} width={96} />
      </View>
    );
  }

  const message = (
    <View style={styles.message}>
      <WidgetText
        text={entry.title}
        variant={size === 'medium' ? 'title' : 'smallTitle'}
        color={palette.title}
        maxLineCount={2}
      />
      <WidgetText
        text={entry.subtitle}
        variant={size === 'medium' ? 'detail' : 'smallDetail'}
        color={palette.detail}
      />
    </View>
  );
  return size === 'medium' ? (
    <View style={styles.row}>
      {message}
      <WidgetImage imageKey={palette.moonImage} width={IMAGE_WIDTH} />
    </View>
  ) : (
    <View style={styles.column}>
      <WidgetImage imageKey={palette.moonImage} width={48} />
      {message}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  column: { flex: 1, justifyContent: 'space-between' },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { flexShrink: 1 },
});
