import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import EmptyState from '../../components/EmptyState';
import { usePhotoIntake } from '../../hooks/usePhotoIntake';
import { usePhotoLibrary } from '../../hooks/usePhotoLibrary';
import PhotoGallery from './PhotoGallery';

export default function PhotosTab({ vehicle }) {
  const navigation = useNavigation();
  const { photoCount, remainingCount } = usePhotoIntake(vehicle.id);
  const pickPhotos = usePhotoLibrary(vehicle.id);
  const isFull = remainingCount === 0;

  return (
    <View style={styles.tab}>
      {photoCount === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="camera-plus-outline"
            title="No photos yet"
            message="The camera stays open and guides you around the vehicle. One photo is enough to publish."
          />
        </ScrollView>
      ) : (
        <PhotoGallery vehicleId={vehicle.id} />
      )}
      <ActionBar>
        <AppButton
          grow
          variant="outlined"
          icon="image-multiple-outline"
          label="Library"
          disabled={isFull}
          onPress={pickPhotos}
        />
        <AppButton
          grow
          icon="camera"
          label="Take photos"
          disabled={isFull}
          onPress={() => navigation.navigate('PhotoCamera', { vehicleId: vehicle.id })}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  emptyContent: { flexGrow: 1 },
});
