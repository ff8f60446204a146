import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type PagerTransform, usePagerGestures } from '../../hooks/usePagerGestures';
import { spacing } from '../../theme';
import { PhotoImage } from './PhotoImage';

interface PhotoPagerProps {
  photoIds: string[];
  index: number;
  /** Describes the photo at `index` to screen readers. */
  label: string;
  onIndexChange(index: number): void;
}

/** Mounts the photo at `index` and its two neighbours. */
export function PhotoPager({
  photoIds,
  index,
  label,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const pageCount = photoIds.length;
  const { gesture, transform } = usePagerGestures({
    index,
    pageCount,
    width,
    height,
    onIndexChange,
  });
  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.pager}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {photoIds.slice(firstIndex, index + 2).map((photoId, offset) => (
          <PhotoPage
            key={photoId}
            photoId={photoId}
            pageIndex={firstIndex + offset}
            isCurrent={firstIndex + offset === index}
            transform={transform}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface PhotoPageProps {
  photoId: string;
  pageIndex: number;
  isCurrent: boolean;
  transform: PagerTransform;
}

function PhotoPage({ photoId, pageIndex, isCurrent, transform }: PhotoPageProps): ReactElement {
  const pageStride = useWindowDimensions().width + spacing.lg;
  const { position, scale, offsetX, offsetY } = transform;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (pageIndex - position.get()) * pageStride + (isCurrent ? offsetX.get() : 0) },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <PhotoImage photoId={photoId} variant="full" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
