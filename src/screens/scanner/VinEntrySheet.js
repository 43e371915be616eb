import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import AppButton from '../../components/AppButton';
import BottomSheet from '../../components/BottomSheet';
import { useBusyFlag } from '../../hooks/useBusyFlag';
import { normalizeVin } from '../../utils/vin';
import VinField from './VinField';

/** The typed text outlives the sheet, so that a mistyped VIN can be corrected instead of retyped. */
export default function VinEntrySheet({ visible, onSubmit, onDismiss }) {
  const { control, handleSubmit } = useForm({ defaultValues: { vin: '' } });
  useBusyFlag(visible);

  const handleContinue = handleSubmit(({ vin }) => {
    Keyboard.dismiss();
    onSubmit(normalizeVin(vin));
  });

  return (
    <BottomSheet
      visible={visible}
      title="Type the VIN"
      onDismiss={onDismiss}
      actions={<AppButton grow label="Continue" onPress={handleContinue} />}
    >
      <VinField control={control} onSubmit={handleContinue} />
    </BottomSheet>
  );
}
