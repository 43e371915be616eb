import * as fc from 'fast-check';

import { createVinReader, extractVin } from './barcode';

const VIN = '1HGCM82633A004352';
const PROPERTY_OPTIONS = { seed: 17, numRuns: 1000 };

describe('extractVin', () => {
  test.each([
    ['a bare VIN', '1HGCM82633A004352'],
    ['a leading I', 'I1HGCM82633A004352'],
    ["GM's QR layout", '1HGCM82633A004352,2020,6NX26,12,19,N,XHTBDW, AR9 AXP, , ,'],
    ['an ISO 15434 envelope', '[)>\x1e06\x1dI1HGCM82633A004352\x1dP12345\x1e\x04'],
    ['Code 39 start and stop characters', '*1HGCM82633A004352*'],
    ['lowercase text', '1hgcm82633a004352'],
    ['a 17-character serial number before the VIN', 'ABC12345678901234,1HGCM82633A004352'],
  ])('reads a payload with %s', (_, payload) => {
    expect(extractVin(payload)).toBe(VIN);
  });

  test.each([
    ['a dropped character', '1HGCM82633A04352'],
    ['a URL', 'https://example.com/parts/ABC12345678901234'],
    ['a part number', '04711-TBA-A90ZZ'],
    ['a VIN joined to another field', '1HGCM82633A0043522020'],
    ['a leading character other than I', 'P1HGCM82633A004352'],
    ['an empty payload', ''],
  ])('ignores %s', (_, payload) => {
    expect(extractVin(payload)).toBeNull();
  });

  test('returns null or a well-formed VIN from the payload, for any payload', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[A-Z0-9]{15,19}$/),
    );
    const payloads = fc.array(fragment).map((fragments) => fragments.join(','));

    fc.assert(
      fc.property(payloads, (payload) => {
        const vin = extractVin(payload);
        fc.pre(vin !== null);
        expect(vin).toMatch(/^[A-HJ-NPR-Z0-9]{17}$/);
        expect(payload.toUpperCase()).toContain(vin);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('finds the VIN between any delimited fields', () => {
    const fields = fc.array(fc.stringMatching(/^[A-Z0-9]{0,16}$/));
    const delimiters = fc.constantFrom(',', ' ', '*', '\x1d', '\x1e', '\n');

    fc.assert(
      fc.property(fields, fields, delimiters, (leadingFields, trailingFields, delimiter) => {
        expect(extractVin([...leadingFields, VIN, ...trailingFields].join(delimiter))).toBe(VIN);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('createVinReader', () => {
  function readPayloads(payloads) {
    const readVin = createVinReader();
    return payloads.map((payload) => readVin(payload));
  }

  test('accepts a VIN on the second equal read', () => {
    expect(readPayloads([VIN, VIN])).toEqual([null, VIN]);
  });

  test('ignores one misread that passes the check digit', () => {
    expect(readPayloads([VIN, '1HGCM82633A00435B', VIN, VIN])).toEqual([null, null, null, VIN]);
  });

  test('accepts a VIN whose reads alternate with a neighboring barcode', () => {
    expect(readPayloads([VIN, '04711-TBA-A90ZZ', VIN])).toEqual([null, null, VIN]);
  });

  test('accepts a wrong check digit that is read twice', () => {
    expect(readPayloads(['1HGCM82643A004352', '1HGCM82643A004352'])).toEqual([
      null,
      '1HGCM82643A004352',
    ]);
  });
});
