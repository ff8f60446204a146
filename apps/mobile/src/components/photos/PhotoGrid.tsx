import { memo, type ReactElement, useMemo } from 'react';
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { PhotoGroup, PhotoPeriod } from '../../domain/photoGroups';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppSelector } from '../../hooks/useStore';
import { selectPhotoGroups } from '../../store/photos/photoSelectors';
import { spacing } from '../../theme';
import { DiaryNotices } from './DiaryNotices';
import { PhotoGroupHeader } from './PhotoGroupHeader';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;
const LATEST_GROUP_COLUMN_COUNT = 2;
const TILE_GAP = spacing.sm;

interface GridRow {
  /** Set on the first row of a group. */
  period: PhotoPeriod | null;
  photoIds: string[];
  columnCount: number;
}

function buildRows(groups: PhotoGroup[]): GridRow[] {
  return groups.flatMap(({ period, photoIds }, groupIndex) => {
    const columnCount = groupIndex === 0 ? LATEST_GROUP_COLUMN_COUNT : COLUMN_COUNT;
    return Array.from({ length: Math.ceil(photoIds.length / columnCount) }, (_, rowIndex) => ({
      period: rowIndex === 0 ? period : null,
      photoIds: photoIds.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      columnCount,
    }));
  });
}

const PhotoRow = memo(function PhotoRow({ row }: { row: GridRow }): ReactElement {
  const { period, photoIds, columnCount } = row;
  const { width } = useWindowDimensions();
  const tileSize = (width - spacing.gutter * 2 - TILE_GAP * (columnCount - 1)) / columnCount;
  return (
    <View>
      {period && <PhotoGroupHeader period={period} />}
      <View style={styles.tiles}>
        {photoIds.map((photoId) => (
          <PhotoTile key={photoId} photoId={photoId} size={tileSize} />
        ))}
      </View>
    </View>
  );
});

function renderRow({ item }: ListRenderItemInfo<GridRow>): ReactElement {
  return <PhotoRow row={item} />;
}

/** Mounts only the rows near the viewport. Each tile subscribes to its own photo. */
export const PhotoGrid = memo(function PhotoGrid(): ReactElement {
  const groups = useAppSelector(selectPhotoGroups);
  const rows = useMemo(() => buildRows(groups), [groups]);
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      data={rows}
      keyExtractor={({ photoIds }) => photoIds.join()}
      renderItem={renderRow}
      ListHeaderComponent={DiaryNotices}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
