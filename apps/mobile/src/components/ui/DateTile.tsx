import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, spacing } from '../../theme';
import { AppText } from './AppText';

interface DateTileProps {
  /** The small upper line, such as "Sat" or "wk". */
  label: string;
  value: string | number;
}

export function DateTile({ label, value }: DateTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText variant="tabLabel" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
      <AppText variant="label" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 14,
    backgroundColor: colors.accentSoft,
  },
}));
