import { computeCheckDigit } from '../../src/utils/vin';

/** Returns a valid VIN for the same model as `templateVin`, with a random serial number. */
export function generateVin(templateVin = '2T3W1RFV0MC000000') {
  const serialNumber = Math.floor(100_000 + Math.random() * 900_000);
  const vin = `${templateVin.slice(0, 11)}${serialNumber}`;
  return `${vin.slice(0, 8)}${computeCheckDigit(vin)}${vin.slice(9)}`;
}

export const SAMPLE_BARCODES = [
  { label: 'Windshield', createPayload: () => generateVin() },
  { label: 'Door jamb', createPayload: () => `I${generateVin('7FARW2H80NE000000')}` },
  {
    label: 'QR label',
    createPayload: () => `${generateVin('2GNAXKEV0L6000000')},2020,1XR26,12,19,N,XHTBDW`,
  },
  { label: 'Part tag', createPayload: () => 'P84512-TK8-A01' },
];
