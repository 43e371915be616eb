import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import ContentColumn from '../../components/ContentColumn';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import { MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE } from '../../constants/photos';
import { usePhotoActions } from '../../hooks/usePhotoActions';
import { usePhotoIntake } from '../../hooks/usePhotoIntake';
import { usePhotos } from '../../hooks/usePhotos';
import { formatCount } from '../../utils/numbers';
import FailedPhotoSheet from './FailedPhotoSheet';
import PhotoGrid from './PhotoGrid';

export default function PhotoGallery({ vehicleId }) {
  const navigation = useNavigation();
  const scrollViewRef = useAnimatedRef();
  const { photos, isLoading, isIncomplete } = usePhotos(vehicleId);
  const { photoCount, preparingCount, remainingCount } = usePhotoIntake(vehicleId);
  const { saveOrder, retryUpload, requestDelete } = usePhotoActions(vehicleId);
  const [failedPhoto, setFailedPhoto] = useState(null);
  const hasAllPhotos = !isLoading && !isIncomplete;

  const handlePhotoPress = useCallback(
    (photo) => {
      if (photo.uploadState === 'failed') setFailedPhoto(photo);
      else navigation.navigate('PhotoViewer', { vehicleId, photoId: photo.id });
    },
    [navigation, vehicleId],
  );

  return (
    <Animated.ScrollView ref={scrollViewRef}>
      <ContentColumn maxWidth="100%">
        <SectionTitle
          title={`${photoCount} of ${MAX_PHOTO_COUNT} photos`}
          hint={hasAllPhotos && photos.length > 1 && 'Hold and drag to reorder'}
        />
        {remainingCount === 0 && <Notice tone="neutral" message={PHOTO_LIMIT_MESSAGE} />}
        {isIncomplete && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            message="Connect to see this vehicle's earlier photos. You can still add new ones."
          />
        )}
        <PhotoGrid
          photos={photos}
          hasAllPhotos={hasAllPhotos}
          scrollViewRef={scrollViewRef}
          onPhotoPress={handlePhotoPress}
          onReorder={saveOrder}
        />
        {isLoading && <LoadingState message="Loading photos…" />}
        {preparingCount > 0 && (
          <LoadingState message={`Adding ${formatCount(preparingCount, 'photo')}…`} />
        )}
      </ContentColumn>
      {failedPhoto && (
        <FailedPhotoSheet
          photo={failedPhoto}
          onRetry={retryUpload}
          onDelete={requestDelete}
          onDismiss={() => setFailedPhoto(null)}
        />
      )}
    </Animated.ScrollView>
  );
}
