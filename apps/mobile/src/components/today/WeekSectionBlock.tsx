import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, spacing, type Tone } from '../../theme';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface WeekSectionBlockProps {
  icon: IconName;
  tone: Tone;
  title: string;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

export function WeekSectionBlock({
  icon,
  tone,
  title,
  onLayout,
  children,
}: WeekSectionBlockProps): ReactElement {
  return (
    <View style={styles.section} onLayout={onLayout}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={36} />
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
