import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

interface HistoryListProps<Item> {
  title: string;
  items: readonly Item[];
  renderRow(item: Item, index: number): ReactElement;
  /** Scrolls above the title. */
  header: ReactElement | null;
  /** Shown in the card, above the first row. */
  columnHeadings?: ReactElement;
  /** Null for a pregnancy to which no record can be added. */
  emptyText: { title: string; message: string } | null;
}

const INITIAL_ROW_COUNT = 8;
/** In viewport heights. Each row has gesture handlers, so the default of 21 mounts too many. */
const WINDOW_SIZE = 5;

/** A virtualised list whose rows together look like one card. */
export function HistoryList<Item extends { id: string }>({
  title,
  items,
  renderRow,
  header,
  columnHeadings,
  emptyText,
}: HistoryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      data={items}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          {header}
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
        </>
      }
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <EmptyState
            icon="history"
            title={emptyText?.title ?? t('track.nothingSavedTitle')}
            message={emptyText?.message ?? t('track.nothingSavedMessage')}
          />
        </View>
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === items.length - 1 && styles.lastCell,
          ]}
        >
          {index === 0 && columnHeadings}
          {renderRow(item, index)}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { marginTop: spacing.lg, marginBottom: spacing.md, marginHorizontal: spacing.gutter },
  emptyState: { marginHorizontal: spacing.gutter },
  cell: {
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
