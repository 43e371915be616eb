import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildDisclaimer, buildFinanceSettings } from '../../../test/builders';
import { emitLiveEdit, enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderVehicleDetail } from '../../../test/renderVehicleDetail';

const DISCLAIMER_ERROR = 'A special needs a disclaimer. Pick one or write one.';
const location = {
  disclaimers: [buildDisclaimer(), buildDisclaimer({ id: 'disclaimer-2', title: 'Military' })],
  financeSettings: buildFinanceSettings({ docFee: 227.5 }),
};

function renderPricing(options) {
  return renderVehicleDetail({ tab: 'pricing', location, ...options });
}

async function toggleDisclaimer(name) {
  await pressButton(/^Disclaimers/);
  await pressControl('checkbox', name);
  await pressButton('Done');
}

async function pickDate(label, date) {
  await pressButton(label);
  await fireEventAsync(screen.getByTestId('date-picker'), 'confirm', date);
}

describe('a special', () => {
  test('is refused above the list price', async () => {
    await renderPricing();

    await enterText('Special price', '26,000');
    await pressButton('Save');

    expect(await screen.findByText('The special must be below the list price.')).toBeOnTheScreen();
  });

  test('is refused without a disclaimer', async () => {
    const { getSentPatches } = await renderPricing();

    await enterText('Special price', '24,000');
    await pressButton('Save');

    expect(await screen.findByText(DISCLAIMER_ERROR)).toBeOnTheScreen();
    expect(getSentPatches()).toEqual([]);
  });

  test('loses its disclaimer error when free text is typed', async () => {
    await renderPricing();
    await enterText('Special price', '24,000');
    await pressButton('Save');
    await screen.findByText(DISCLAIMER_ERROR);

    await enterText('Disclaimer text', 'Plus tax.');

    await waitFor(() => expect(screen.queryByText(DISCLAIMER_ERROR)).not.toBeOnTheScreen());
  });

  test('is refused when it ends before it starts', async () => {
    await renderPricing();
    await pickDate('Special start', '2027-03-02');
    await pickDate('Special end', '2027-03-01');

    await pressButton('Save');

    expect(await screen.findByText("The special can't end before it starts.")).toBeOnTheScreen();
  });

  test('is saved with its end date and a picked disclaimer', async () => {
    const { getSentPatches } = await renderPricing();
    await enterText('Special price', '$24,000');
    await pickDate('Special end', '2027-03-31');
    await toggleDisclaimer(/Dealer financing/);

    await pressButton('Save');

    await waitFor(() =>
      expect(getSentPatches()).toEqual([
        { specialPrice: 24000, specialEnd: '2027-03-31', disclaimerIds: ['disclaimer-1'] },
      ]),
    );
  });
});

describe('disclaimers', () => {
  test('picking and unpicking one leaves nothing to save', async () => {
    await renderPricing();

    await toggleDisclaimer(/Military/);
    await toggleDisclaimer(/Military/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('an unsaved removal survives a live change', async () => {
    const fields = { disclaimerIds: ['disclaimer-1', 'disclaimer-2'] };
    const { session } = await renderPricing({ fields });
    await toggleDisclaimer(/Military/);

    await emitLiveEdit(session, 'vehicle-1', { msrp: 27000 });
    await screen.findByDisplayValue('$27,000');

    expect(screen.getByLabelText('Disclaimers, Dealer financing')).toBeOnTheScreen();
  });
});

test('previews the total price with the doc fee while typing', async () => {
  await renderPricing();

  await enterText('List price', '27450');

  expect(screen.getByText('$27,677.50')).toBeOnTheScreen();
});

test.each(['sales_manager', 'admin'])('shows the margin to the %s role', async (role) => {
  await renderPricing({ role, fields: { dealerCost: 21500 } });

  expect(screen.getByText('$3,500 (14%)')).toBeOnTheScreen();
});

describe('for the inventory role', () => {
  test('has no dealer cost field', async () => {
    await renderPricing({ role: 'inventory' });

    expect(screen.queryByLabelText('Dealer cost')).not.toBeOnTheScreen();
  });

  test('saves a price without dealerCost in the patch', async () => {
    const { getSentPatches } = await renderPricing({ role: 'inventory' });

    await enterText('List price', '23000');
    await pressButton('Save');

    await waitFor(() => expect(getSentPatches()).toEqual([{ listPrice: 23000 }]));
  });
});
