import { t } from 'i18next';
import { isNonExchangeLabel } from '@/domain/whale';

/** Words a transfer's `fromLabel` or `toLabel` for the user. */
export function formatParty(label: string, length: 'short' | 'long'): string {
  return isNonExchangeLabel(label) ? t(`party.${length}.${label}`, { ns: 'whales' }) : label;
}
