import Screen from '../../components/Screen';

export default function PhotoCameraScreen() {
  return <Screen title="Camera" />;
}
