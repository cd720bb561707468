/* global jest */

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.', digitGroupingSeparator: ',' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
