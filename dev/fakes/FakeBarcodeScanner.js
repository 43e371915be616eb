import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import { generateVin, SAMPLE_BARCODES } from './sampleBarcodes';

const READ_COUNT = 6;
const READ_INTERVAL_MS = 30;
const BAR_WIDTHS = '131131311131131111311133111131'.repeat(4);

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
      <Pressable
        role="button"
        aria-label="Sample barcode"
        onPress={() => setBarcode({ payload: generateVin() })}
        style={styles.sticker}
      >
        <View style={styles.bars}>
          {[...BAR_WIDTHS].map((width, index) => (
            <View key={index} style={[{ flex: Number(width) }, index % 2 === 0 && styles.bar]} />
          ))}
        </View>
        <Text style={[styles.text, styles.label, styles.caption]}>Tap to simulate a scan</Text>
      </Pressable>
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
  text: { color: '#FFFFFF', fontFamily: 'Inter_500Medium', fontSize: 12 },
  label: { textAlign: 'center' },
  sticker: {
    position: 'absolute',
    top: '50%',
    width: 290,
    gap: 4,
    marginTop: -50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 4,
    backgroundColor: '#F1F5F9',
  },
  bars: { flexDirection: 'row', height: 50 },
  bar: { backgroundColor: '#111827' },
  caption: { color: '#111827' },
});
