import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLayoutNarrow } from '../../hooks/useIsLayoutNarrow';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

interface HeroStatsProps {
  stats: { label: string; value: string | ReactElement }[];
}

/** Figures side by side on the hero gradient. They wrap when large text needs the width. */
export function HeroStats({ stats }: HeroStatsProps): ReactElement {
  const styles = useStyles();
  // A figure that wraps would leave its divider at the start of a line.
  const hasDividers = !useIsLayoutNarrow();
  const equalWidth = { minWidth: `${Math.floor(100 / stats.length)}%` } as const;
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.stat, equalWidth, hasDividers && index > 0 && styles.divided]}
        >
          {typeof value === 'string' ? (
            <AppText variant="heading" color="onHero" align="center">
              {value}
            </AppText>
          ) : (
            value
          )}
          <AppText variant="caption" color="onHeroMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  stat: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.heroTrack },
}));
