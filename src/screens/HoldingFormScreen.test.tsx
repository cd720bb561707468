import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Menu } from 'react-native-paper';
import { buildUser } from '../../dev/fake-api/fixtures/account';
import { buildHolding } from '../../dev/fake-api/fixtures/portfolio';
import { fakeApi } from '../../test/fake-api';
import {
  buildHoldings,
  openAddForm,
  openEditForm,
  openPortfolio,
  saveQuantity,
} from '../../test/portfolio';
import { fillField, pressButton } from '../../test/user-actions';

/** Answers the platform's date picker as its native side does. */
async function pickBuyDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
    await pressButton(/^Buy date/);
    await act(async () => openDialog.mock.lastCall?.[0].onValueChange?.(event, date));
    return;
  }
  await pressButton(/^Buy date/);
  await screen.findByRole('button', { name: 'Done' });
  fireEvent(screen.UNSAFE_getByProps({ displayIOS: 'inline' }), 'change', event);
}

describe('the holding form', () => {
  it('blocks saving a quantity of zero', async () => {
    await openPortfolio();
    await openEditForm();

    await saveQuantity('0');

    expect(await screen.findByText('Quantity must be above zero')).toBeOnTheScreen();
  });

  it('previews an ambiguous number as the device locale reads it', async () => {
    await openPortfolio();
    await openEditForm();

    await fillField('Quantity', '1,234');

    expect(await screen.findByText('Read as 1234 BTC at 40000 USD each')).toBeOnTheScreen();
  });

  it('saves a new holding in the display currency by default', async () => {
    await openPortfolio([buildHolding()], buildUser({ displayCurrency: 'EUR' }));
    await screen.findByRole('button', { name: 'Display currency: EUR' });
    await openAddForm();
    await fillField('Average buy price', '40.000,50');

    await saveQuantity('0,25');

    await waitFor(() =>
      expect(fakeApi.getRequests('POST /holdings')).toMatchObject([
        { body: { quantity: '0.25', avgBuyPrice: '40000.5', buyCurrency: 'EUR' } },
      ]),
    );
  });

  it('fills in the current price in the buy currency', async () => {
    await openPortfolio([buildHolding({ buyCurrency: 'EUR' })]);
    await openEditForm();

    await pressButton('Use current price');

    expect(screen.getByLabelText('Average buy price')).toHaveDisplayValue('54000');
  });

  it('does not offset the currency menu by the status bar', async () => {
    await openPortfolio();

    await openEditForm();

    expect(screen.UNSAFE_getByType(Menu).props.statusBarHeight).toBe(0);
  });

  it("takes the calendar day from the platform's date picker", async () => {
    await openPortfolio();
    await openEditForm();

    await pickBuyDate(new Date(2025, 7, 15, 23, 30));

    expect(await screen.findByLabelText('Buy date: Aug 15, 2025')).toBeOnTheScreen();
  });

  it('states the limit to a user with 2,000 holdings', async () => {
    await openPortfolio(buildHoldings(2000));

    await pressButton('Add holding');

    expect(await screen.findByText(/up to 2,000 holdings/)).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await openPortfolio();
    await pressButton('Add holding');
    await fillField('Quantity', '2');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes an edited holding after one confirmation', async () => {
    fakeApi.delayResponses('DELETE /holdings/{id}');
    await openPortfolio();
    await openEditForm();
    await fillField('Quantity', '2');

    await pressButton('Delete holding');
    await pressButton('Delete');

    expect(await screen.findByText('No Bitcoin in your portfolio')).toBeOnTheScreen();
  });
});
