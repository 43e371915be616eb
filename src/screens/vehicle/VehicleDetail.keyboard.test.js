import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { enterText, resizeWindow } from '../../../test/interactions';
import { renderVehicleDetail } from '../../../test/renderVehicleDetail';

beforeEach(() => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
});

test('a phone hides the status row while the keyboard is open', async () => {
  await resizeWindow(360, 640);

  await renderVehicleDetail({ tab: 'specs' });

  expect(screen.queryByTestId('vehicle-status')).not.toBeOnTheScreen();
});

test('an upright tablet keeps the status row while the keyboard is open', async () => {
  await resizeWindow(820, 1180);

  await renderVehicleDetail({ tab: 'specs' });

  expect(screen.getByTestId('vehicle-status')).toBeOnTheScreen();
});

test('a phone shows the live payment above the keyboard', async () => {
  await resizeWindow(360, 640);
  await renderVehicleDetail({ tab: 'payments', fields: { listPrice: 20000 } });

  await enterText('APR', '6');

  expect(screen.getByTestId('keyboard-payment')).toHaveTextContent('Monthly payment$386.66');
});
