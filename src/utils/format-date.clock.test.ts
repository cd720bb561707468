import { formatRecentTime } from './format-date';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

describe('formatRecentTime', () => {
  it("follows the device's 12-hour setting in a 24-hour locale", () => {
    const instant = new Date(2027, 5, 15, 21, 30).getTime();

    expect(formatRecentTime(instant, instant)).toMatch(/^9:30\spm$/);
  });
});
