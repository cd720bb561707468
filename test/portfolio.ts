import { screen, within } from '@testing-library/react-native';
import type { Holding } from '@/services/api/schema';
import { buildUser } from '../dev/fake-api/fixtures/account';
import { buildHolding } from '../dev/fake-api/fixtures/portfolio';
import { fakeApi } from './fake-api';
import { renderApp } from './render-app';
import { fillField, pressButton } from './user-actions';

export function buildHoldings(count: number) {
  return Array.from({ length: count }, (_, index) => buildHolding({ id: `holding-${index}` }));
}

/** Opens Portfolio signed in, by default with 0.5 BTC bought at $40,000. */
export async function openPortfolio(holdings: Holding[] = [buildHolding()], user = buildUser()) {
  fakeApi.setResponse('GET /holdings', { items: holdings });
  await renderApp({ path: 'portfolio', user });
  await screen.findByLabelText('Total value');
}

export function getTotal() {
  return within(screen.getByLabelText('Total value'));
}

export async function openAddForm() {
  await pressButton(/^Bitcoin/);
  await pressButton('Add holding');
}

export async function openEditForm() {
  await pressButton(/^Bitcoin/);
  await pressButton(/^0\.5 BTC/);
}

export async function saveQuantity(quantity: string) {
  await fillField('Quantity', quantity);
  await pressButton('Save holding');
}
