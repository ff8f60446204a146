import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

interface WarningSignsCardProps {
  tone: 'critical' | 'warning';
  icon: IconName;
  title: string;
  signs: readonly string[];
}

export function WarningSignsCard({
  tone,
  icon,
  title,
  signs,
}: WarningSignsCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.header, { backgroundColor: colors[`${tone}Soft`] }]}>
        <Icon name={icon} color={tone} />
        <AppText role="heading" variant="subheading" color={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.signs}>
        <BulletList items={signs} markerColor={tone} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  title: { flex: 1 },
  signs: { padding: spacing.lg },
});
