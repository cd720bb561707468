import { getCalendars, getLocales } from 'expo-localization';

export interface NumberSeparators {
  decimal: string;
  grouping: string;
}

const [locale] = getLocales();
const [calendar] = getCalendars();

export const deviceLanguageTag: string = locale.languageTag;

/** Null where the device leaves the choice to its locale. */
export const deviceUses24HourClock: boolean | null = calendar.uses24hourClock;

export const deviceSeparators: NumberSeparators = {
  decimal: locale.decimalSeparator ?? '.',
  grouping: locale.digitGroupingSeparator ?? ',',
};
