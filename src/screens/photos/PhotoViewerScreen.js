import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MediaScreen from '../../components/MediaScreen';
import { usePhotoActions } from '../../hooks/usePhotoActions';
import { usePhotos } from '../../hooks/usePhotos';
import { getMovedPhotoIds, getPrimaryPhoto } from '../../utils/photos';
import PhotoPager from './PhotoPager';
import ThumbnailStrip from './ThumbnailStrip';
import ViewerAction from './ViewerAction';

const UPLOAD_STATE_CAPTIONS = {
  pending: 'Waiting to upload',
  uploading: 'Uploading',
  failed: "Didn't upload",
};

export default function PhotoViewerScreen({ route }) {
  const { vehicleId, photoId: initialPhotoId } = route.params;
  const navigation = useNavigation();
  const { photos, isLoading, isIncomplete } = usePhotos(vehicleId);
  const { saveOrder, requestDelete } = usePhotoActions(vehicleId);
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [previousIndex, setPreviousIndex] = useState(0);

  // The viewer follows a photo that moves, and stays at the index of one that is deleted.
  const foundIndex = photos.findIndex(({ id }) => id === photoId);
  if (foundIndex !== -1 && foundIndex !== previousIndex) setPreviousIndex(foundIndex);
  const index = foundIndex === -1 ? Math.min(previousIndex, photos.length - 1) : foundIndex;

  const photo = photos[index];
  const hasAllPhotos = !isLoading && !isIncomplete;
  const hasNoPhotos = hasAllPhotos && !photo;

  useEffect(() => {
    if (hasNoPhotos) navigation.goBack();
  }, [hasNoPhotos, navigation]);

  if (!photo) {
    return (
      <MediaScreen
        title="Photos"
        subtitle={isIncomplete ? 'Connect to see these photos' : 'Loading…'}
      />
    );
  }

  function handleMove(toIndex) {
    setPhotoId(photo.id);
    saveOrder(getMovedPhotoIds(photos, index, toIndex));
  }

  const isPrimary = hasAllPhotos && photo === getPrimaryPhoto(photos);
  const canMoveEarlier = hasAllPhotos && index > 0;
  const canMoveLater = hasAllPhotos && index < photos.length - 1;
  return (
    <MediaScreen
      title={`Photo ${index + 1} of ${photos.length}`}
      subtitle={UPLOAD_STATE_CAPTIONS[photo.uploadState] ?? (isPrimary && 'Primary photo')}
      footer={
        <>
          <ThumbnailStrip photos={photos} index={index} onSelect={setPhotoId} />
          <View style={styles.actions}>
            <ViewerAction
              icon={isPrimary ? 'star' : 'star-outline'}
              label="Make primary"
              disabled={!canMoveEarlier}
              onPress={() => handleMove(0)}
            />
            <ViewerAction
              icon="arrow-left"
              label="Move earlier"
              disabled={!canMoveEarlier}
              onPress={() => handleMove(index - 1)}
            />
            <ViewerAction
              icon="arrow-right"
              label="Move later"
              disabled={!canMoveLater}
              onPress={() => handleMove(index + 1)}
            />
            <ViewerAction
              icon="trash-can-outline"
              label="Delete"
              onPress={() => requestDelete(photo.id)}
            />
          </View>
        </>
      }
    >
      <PhotoPager photos={photos} index={index} onSelect={setPhotoId} />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
