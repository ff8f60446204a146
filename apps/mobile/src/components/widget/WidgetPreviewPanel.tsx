import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WidgetPalette } from '../../domain/widgetPalettes';
import type { WidgetEntry } from '../../domain/widgetTimeline';
import { COMPACT_FONT_SCALE_LIMIT, spacing, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { WIDGET_WIDTHS, WidgetPreview } from './WidgetPreview';

const MAX_SCALE = 1.15;

interface WidgetPreviewPanelProps {
  entry: WidgetEntry;
  palette: WidgetPalette;
}

/** Both sizes on a wallpaper, scaled so that the medium one fills the width. */
export function WidgetPreviewPanel({ entry, palette }: WidgetPreviewPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);
  return (
    <View style={styles.panel}>
      <GradientFill colors={[colors.accentSoft, colors.secondarySoft]} angle={135} />
      <View
        style={styles.previews}
        onLayout={({ nativeEvent }) =>
          setScale(Math.min(nativeEvent.layout.width / WIDGET_WIDTHS.medium, MAX_SCALE))
        }
      >
        <WidgetPreview entry={entry} palette={palette} size="medium" scale={scale} />
        <View style={styles.smallRow}>
          <WidgetPreview entry={entry} palette={palette} size="small" scale={scale} />
          <AppText
            variant="caption"
            color="textDefault"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.note}
          >
            {t('widget.settings.previewNote')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md },
  previews: { gap: spacing.md },
  smallRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  note: { flex: 1 },
});
