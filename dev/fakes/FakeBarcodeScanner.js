import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import { SAMPLE_BARCODES } from './sampleBarcodes';

const READ_COUNT = 6;
const READ_INTERVAL_MS = 30;

export default function FakeBarcodeScanner({ onBarcodeScanned }) {
  const [typedPayload, setTypedPayload] = useState('');
  const [barcode, setBarcode] = useState(null);

  // A real camera reports a barcode on every frame that shows it. This is iOS's type name.
  const reportRead = useEffectEvent((data) => onBarcodeScanned?.({ type: 'org.iso.Code39', data }));
  useEffect(() => {
    if (!barcode) {
      return undefined;
    }
    const timeoutIds = Array.from({ length: READ_COUNT }, (_, index) =>
      setTimeout(() => reportRead(barcode.payload), index * READ_INTERVAL_MS),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [barcode]);

  return (
    <LinearGradient colors={['#0F172A', '#3B4A5E', '#0F172A']} style={styles.scene}>
      <View style={styles.row}>
        {SAMPLE_BARCODES.map(({ label, createPayload }) => (
          <SampleButton
            key={label}
            label={label}
            onPress={() => setBarcode({ payload: createPayload() })}
          />
        ))}
      </View>
      <View style={styles.row}>
        <TextInput
          aria-label="Barcode payload"
          placeholder="Simulated camera: any payload"
          placeholderTextColor="#CBD5E1"
          value={typedPayload}
          onChangeText={setTypedPayload}
          style={[styles.control, styles.text, styles.input]}
        />
        <SampleButton label="Emit" onPress={() => setBarcode({ payload: typedPayload })} />
      </View>
    </LinearGradient>
  );
}

function SampleButton({ label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.control}>
      <Text style={[styles.text, styles.label]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingTop: 80 },
  row: { flexDirection: 'row', gap: 8, width: '100%', maxWidth: 420 },
  control: {
    flexGrow: 1,
    justifyContent: 'center',
    height: 40,
    paddingHorizontal: 10,
    borderRadius: 8,
    backgroundColor: '#FFFFFF1F',
  },
  input: { flexGrow: 8, minWidth: 0 },
  text: { color: '#FFFFFF', fontSize: 13 },
  label: { textAlign: 'center' },
});
