import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoPager } from '../../components/photos/PhotoPager';
import { ViewerActions } from '../../components/photos/ViewerActions';
import { ViewerDetails } from '../../components/photos/ViewerDetails';
import { ViewerHeader } from '../../components/photos/ViewerHeader';
import { LightStatusBar } from '../../components/ui/LightStatusBar';
import { clamp } from '../../domain/clamp';
import { useAppSelector } from '../../hooks/useStore';
import { formatPhotoLabel } from '../../i18n/photoText';
import type { RootStackParamList } from '../../navigators/routes';
import { selectOrderedPhotoIds, selectPhoto } from '../../store/photos/photoSelectors';
import { darkTheme, ThemeContext } from '../../theme';

type PhotoViewerScreenProps = NativeStackScreenProps<RootStackParamList, 'PhotoViewer'>;

/** Dark in both themes. It keeps an index, so that a deleted photo gives way to the next one. */
export function PhotoViewerScreen({ route, navigation }: PhotoViewerScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const photoIds = useAppSelector(selectOrderedPhotoIds);
  const [chosenIndex, setChosenIndex] = useState(() => photoIds.indexOf(route.params.photoId));
  const photoCount = photoIds.length;
  const index = clamp(chosenIndex, 0, photoCount - 1);
  const photo = useAppSelector((state) => selectPhoto(state, photoIds[index] ?? ''));

  useEffect(() => {
    if (photoCount === 0) {
      navigation.goBack();
    }
  }, [navigation, photoCount]);

  return (
    <ThemeContext value={darkTheme}>
      <LightStatusBar />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {photo && (
          <>
            <ViewerHeader photo={photo} />
            <PhotoPager
              photoIds={photoIds}
              index={index}
              label={formatPhotoLabel(photo)}
              onIndexChange={setChosenIndex}
            />
            <ViewerDetails
              photo={photo}
              index={index}
              photoCount={photoCount}
              onIndexChange={setChosenIndex}
            />
            {/* The key closes the delete question if another photo takes this index. */}
            <ViewerActions key={photo.id} photoId={photo.id} />
          </>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
});
