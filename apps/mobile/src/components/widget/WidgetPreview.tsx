import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WidgetSize } from '../../domain/widgetTimeline';
import { radii } from '../../theme';
import { WidgetContent, type WidgetContentProps } from './WidgetContent';
import { WidgetGradient } from './WidgetGradient';

/** The widget's size in points on a 390-point-wide iPhone. */
export const WIDGET_WIDTHS: Record<WidgetSize, number> = { small: 158, medium: 338 };
const WIDGET_HEIGHT = 158;

interface WidgetPreviewProps extends WidgetContentProps {
  scale: number;
}

export function WidgetPreview({ entry, palette, size, scale }: WidgetPreviewProps): ReactElement {
  const { t } = useTranslation();
  const width = WIDGET_WIDTHS[size];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`widget.settings.previewLabel.${size}`, {
        description: entry.accessibilityLabel,
      })}
      style={[styles.frame, { width: width * scale, height: WIDGET_HEIGHT * scale }]}
    >
      <WidgetGradient palette={palette} borderRadius={radii.card} />
      <View style={[styles.content, { width, transform: [{ scale }] }]}>
        <WidgetContent entry={entry} palette={palette} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    boxShadow: '0 4px 14px rgba(22, 10, 48, 0.22)',
  },
  content: { height: WIDGET_HEIGHT, padding: 14 },
});
