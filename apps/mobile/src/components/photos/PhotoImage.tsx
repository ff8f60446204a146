import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasFile, selectPhotoStatus } from '../../store/photos/photoSelectors';
import { Icon } from '../ui/Icon';

interface PhotoImageProps {
  photoId: string;
  /** `tile` crops the photo and decodes it at the size of the view. `full` keeps its detail. */
  variant: 'tile' | 'full';
}

/** Fills its parent, which carries the accessibility label. Shows an icon while there is no file. */
export function PhotoImage({ photoId, variant }: PhotoImageProps): ReactElement {
  const { photoFiles } = useServices();
  const hasFile = useAppSelector((state) => selectHasFile(state, photoId));
  const hasFailed = useAppSelector((state) => selectPhotoStatus(state, photoId) === 'failed');
  if (!hasFile) {
    return (
      <View style={[styles.fill, styles.placeholder]}>
        <Icon
          name={hasFailed ? 'image-off-outline' : 'image-outline'}
          color="textMuted"
          size={32}
        />
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={{ uri: photoFiles.getUri(photoId) }}
      resizeMode={variant === 'tile' ? 'cover' : 'contain'}
      resizeMethod={variant === 'tile' ? 'resize' : 'scale'}
      style={variant === 'tile' ? styles.fill : styles.oversampledFill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  // iOS decodes an image at the size of its view, so a doubled view stays sharp when zoomed.
  oversampledFill: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
  placeholder: { alignItems: 'center', justifyContent: 'center', paddingBottom: 20 },
});
