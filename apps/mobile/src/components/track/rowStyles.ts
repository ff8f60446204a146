import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const rowStyles = StyleSheet.create({
  /** Two groups of text at opposite ends of a row. They stack when large text needs the width. */
  spread: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
