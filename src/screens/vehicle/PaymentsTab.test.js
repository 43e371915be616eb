import { screen } from '@testing-library/react-native';

import { buildFinanceSettings } from '../../../test/builders';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderVehicleDetail } from '../../../test/renderVehicleDetail';

function renderPayments(fields) {
  return renderVehicleDetail({
    tab: 'payments',
    fields: { listPrice: 20000, ...fields },
    location: { financeSettings: buildFinanceSettings({ defaultAprPct: 6 }) },
  });
}

function expectSummary(text) {
  expect(screen.getByTestId('payment-summary')).toHaveTextContent(text, { exact: false });
}

test("starts from the location's finance defaults", async () => {
  await renderPayments();

  expectSummary('$386.66 /mo');
});

test('uses an active special price', async () => {
  await renderPayments({ specialPrice: 18000 });

  expectSummary('$18,000 financed');
});

test("shares a running special's end date", async () => {
  const { session } = await renderPayments({ specialPrice: 18000, specialEnd: '2099-03-31' });

  await pressButton('Share estimate');

  expect(session.device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('The special runs through Mar 31, 2099.'),
  );
});

test('ignores an expired special price', async () => {
  await renderPayments({ specialPrice: 18000, specialEnd: '2020-01-01' });

  expectSummary('$20,000 financed');
});

test('updates as the user types', async () => {
  await renderPayments();

  await enterText('Down payment', '$10,000');

  expectSummary('$193.33 /mo');
});

test('switches to the term whose payment is pressed', async () => {
  await renderPayments();

  await pressControl('radio', '36 months, $608.44');

  expectSummary('$608.44 /mo');
});

test('keeps its inputs across a tab switch', async () => {
  await renderPayments();
  await enterText('Down payment', '10000');

  await pressControl('tab', 'Overview');
  await pressControl('tab', 'Payments');

  expectSummary('$193.33 /mo');
});

test('quotes a negotiated price without changing the list price', async () => {
  await renderPayments();

  await enterText('Negotiated price', '19000');

  expectSummary('$19,000 financed');
  expect(screen.getByTestId('vehicle-status')).toHaveTextContent(/\$20,000/);
});

test.each([
  ['APR', ''],
  ['Down payment', '3.000'],
])('shows no payment while %s is %j', async (label, text) => {
  await renderPayments();

  await enterText(label, text);

  expectSummary('— /moCheck the marked fields.');
});

test('asks for a price when the vehicle has none', async () => {
  await renderPayments({ listPrice: null });

  expectSummary('Set a list price, or enter a negotiated price.');
});

test('shares the estimate with its terms and disclaimers', async () => {
  const { session } = await renderPayments({ dealerCost: 17000, disclaimerText: 'Ends Sunday.' });
  await enterText('Down payment', '4000');
  await enterText('Trade value', '6000');

  await pressButton('Share estimate');

  expect(session.device.sharing.shareText).toHaveBeenCalledWith(`2003 Honda Accord EX
VIN 1HGCM82633A004352
Northgate Motors

Estimated payment: $193.33/mo
60 months at 6% APR

Price: $20,000.00
Doc fee: $0.00
Sales tax (0%): $0.00
Down payment: −$4,000.00
Trade value: −$6,000.00
Amount financed: $10,000.00
Total of payments: $11,599.80

Ends Sunday.
This is an estimate, not an offer of credit. Title and registration fees are not included.`);
});
