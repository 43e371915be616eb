import * as fc from 'fast-check';

export const VIN_COUNT = 3;
const DEVICE_COUNT = 3;
const STEP_COUNT = 50;

const EDIT_WEIGHTS = {
  editPrivateField: 5,
  editSharedField: 5,
  addPhoto: 5,
  deletePhoto: 2,
  reversePhotos: 1,
  resolveConflicts: 3,
};
const INTERRUPTION_WEIGHTS = { goOffline: 1, goOnline: 3, killApp: 3 };
const NETWORK_FAULT_WEIGHTS = { none: 8, dropRequest: 1, dropResponse: 1 };

function createWeightedArbitrary(weightsByValue) {
  return fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );
}

/** Returns steps for a workload. By default they are edits, with no interruption of a device. */
export function generateSteps(seed, weightsByAction = EDIT_WEIGHTS) {
  const step = fc.record({
    action: createWeightedArbitrary(weightsByAction),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    vinIndex: fc.nat(VIN_COUNT - 1),
    argument: fc.nat(7),
    delayMs: fc.nat(12),
  });
  return fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
}

/** The seed fixes the steps and the sequence of faults. Timing still varies between runs. */
export function generateFaultSchedule(seed) {
  const steps = generateSteps(seed, { ...EDIT_WEIGHTS, ...INTERRUPTION_WEIGHTS });
  steps[seed % STEP_COUNT].action = 'expireToken';
  const fault = createWeightedArbitrary(NETWORK_FAULT_WEIGHTS);
  return { steps, networkFaults: fc.sample(fault, { seed, numRuns: 1_000, unbiased: true }) };
}
