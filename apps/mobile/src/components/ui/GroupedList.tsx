import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface GroupedListProps {
  title?: string;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function GroupedList({ title, children }: GroupedListProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="overline" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        <View style={styles.clip}>
          {Children.map(children, (child, index) =>
            child ? (
              <View style={[styles.row, index === 0 && styles.firstRow]}>{child}</View>
            ) : null,
          )}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { marginHorizontal: spacing.xs, marginVertical: spacing.sm },
  card: { padding: 0 },
  clip: { borderRadius: radii.card, overflow: 'hidden' },
  row: { borderTopWidth: 1, borderTopColor: colors.outline },
  firstRow: { borderTopWidth: 0 },
}));
