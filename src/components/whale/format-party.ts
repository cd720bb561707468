import { t } from 'i18next';
import { isNonExchangeLabel } from '@/domain/whale';

/** Translates a transfer's `fromLabel` or `toLabel`, unless it is an exchange's name. */
export function formatParty(label: string, length: 'short' | 'long'): string {
  return isNonExchangeLabel(label) ? t(`party.${length}.${label}`, { ns: 'whales' }) : label;
}
