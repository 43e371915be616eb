import { isAppBusy } from '../stores/busyStore';
import { keyValueStore } from './keyValueStore';

test('reads what it wrote', async () => {
  await keyValueStore.setItem('outbox/1', 'change');

  expect(await keyValueStore.multiGet(['outbox/1'])).toEqual([['outbox/1', 'change']]);
});

test.each([
  ['setItem', ['key', 'value']],
  ['multiSet', [[['key', 'value']]]],
  ['removeItem', ['key']],
  ['multiRemove', [['key']]],
])('%s defers app updates', async (methodName, args) => {
  const write = keyValueStore[methodName](...args);

  expect(isAppBusy()).toBe(true);
  await write;
});
