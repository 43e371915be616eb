import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../hooks/useToast';

/** A row that copies `value` when it is pressed. */
export default function CopyRow({ title, value, ...rowProps }) {
  const { clipboard } = useDevice();
  const { showSuccess } = useToast();

  async function handlePress() {
    await clipboard.copyText(value);
    showSuccess(`Copied: ${title}`);
  }

  return (
    <ListRow
      title={title}
      aria-label={`Copy ${title}`}
      trailing={<Icon name="content-copy" size={20} color="accent" />}
      onPress={handlePress}
      {...rowProps}
    />
  );
}
