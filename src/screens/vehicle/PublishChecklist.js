import { View } from 'react-native';

import Card from '../../components/Card';
import { usePhotos } from '../../hooks/usePhotos';
import { countUnsentPhotos } from '../../utils/photos';
import { getPublishChecklist } from '../../utils/publishing';
import PublishChecklistItem from './PublishChecklistItem';

export default function PublishChecklist({ vehicle, onOpenTab, style }) {
  const { photos } = usePhotos(vehicle.id);
  const items = getPublishChecklist(vehicle, countUnsentPhotos(photos));
  const isComplete = items.every((item) => item.state === 'done');

  return (
    <Card title={isComplete ? 'Ready to publish' : 'Before you publish'} style={style}>
      <View>
        {items.map((item) => (
          <PublishChecklistItem key={item.label} item={item} onOpenTab={onOpenTab} />
        ))}
      </View>
    </Card>
  );
}
