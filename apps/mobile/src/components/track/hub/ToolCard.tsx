import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '../../../hooks/useIsLayoutNarrow';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  type Tone,
  useTheme,
} from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';

export interface ToolSummary {
  subtitle: string;
  result: string;
  caption: string;
}

interface ToolCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  summary: ToolSummary;
  trend: ReactNode;
  action: { label: string; accessibilityLabel: string; onPress(): void };
  onOpen(): void;
}

export function ToolCard({
  tone,
  icon,
  title,
  summary,
  trend,
  action,
  onOpen,
}: ToolCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsLayoutNarrow();
  const { subtitle, result, caption } = summary;
  return (
    <View style={styles.card}>
      {/* The card's button is its background, so that the action is not nested inside it. */}
      <PressableScale
        aria-label={[title, subtitle, result, caption].join(', ')}
        onPress={() => onOpen()}
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { backgroundColor: colors[`${tone}Soft`] },
        ]}
      />
      <View style={styles.header}>
        <View aria-hidden style={styles.identity}>
          {!isNarrow && (
            <View style={styles.icon}>
              <Icon name={icon} color={tone} />
            </View>
          )}
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="textDefault">
              {subtitle}
            </AppText>
          </View>
        </View>
        <PressableScale
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="label" color={tone}>
            {action.label}
          </AppText>
        </PressableScale>
      </View>
      <View aria-hidden style={styles.body}>
        <View style={styles.text}>
          <AppText variant="title">{result}</AppText>
          <AppText variant="caption" color="textDefault">
            {caption}
          </AppText>
        </View>
        {trend}
      </View>
    </View>
  );
}

const wrappingRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  gap: spacing.sm,
} as const;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg, padding: spacing.lg },
  background: { borderRadius: radii.card },
  header: { ...wrappingRow, alignItems: 'center', pointerEvents: 'box-none' },
  identity: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  icon: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
  action: {
    minWidth: 80,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  body: { ...wrappingRow, alignItems: 'flex-end', pointerEvents: 'none' },
}));
