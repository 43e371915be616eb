import { AppState } from 'react-native';

import { appState } from './appState';

function collectValues(states) {
  const values = [];
  appState.subscribe((isActive) => values.push(isActive));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => handleChange(state));
  return values;
}

test('reports the current state, then one background and one foreground', () => {
  expect(collectValues(['inactive', 'background', 'active'])).toEqual([true, false, true]);
});

test('ignores Control Center and system prompts on iOS', () => {
  expect(collectValues(['inactive', 'active'])).toEqual([true]);
});
