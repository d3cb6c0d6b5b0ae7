import { createLocaleService } from '../../src/services/locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'CA' }, { regionCode: 'FR' }],
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false }],
}));

const locale = createLocaleService();

test('returns the region of the preferred locale', () => {
  expect(locale.getRegionCode()).toBe('CA');
});

test('converts Sunday from weekday 1 to weekday 0', () => {
  expect(locale.getFirstWeekday()).toBe(0);
});

test('returns the clock format', () => {
  expect(locale.uses24HourClock()).toBe(false);
});
