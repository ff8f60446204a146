import { type ReactElement, useState } from 'react';

import { ActionButton } from '../ui/ActionButton';
import { GroupedList } from '../ui/GroupedList';

interface ResultGroupProps {
  title: string;
  /** A change collapses the group again. */
  query: string;
  rows: ReactElement[];
  /** The rows shown until the group is expanded, which bounds what a keystroke renders. */
  collapsedRowCount: number;
  getExpandLabel(hiddenRowCount: number): string;
}

export function ResultGroup({
  title,
  query,
  rows,
  collapsedRowCount,
  getExpandLabel,
}: ResultGroupProps): ReactElement | null {
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  if (rows.length === 0) {
    return null;
  }
  const visibleRows = expandedQuery === query ? rows : rows.slice(0, collapsedRowCount);
  const hiddenRowCount = rows.length - visibleRows.length;
  return (
    <GroupedList title={title}>
      {visibleRows}
      {hiddenRowCount > 0 && (
        <ActionButton
          label={getExpandLabel(hiddenRowCount)}
          variant="plain"
          isCompact
          onPress={() => setExpandedQuery(query)}
        />
      )}
    </GroupedList>
  );
}
