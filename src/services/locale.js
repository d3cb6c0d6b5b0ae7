import { getCalendars, getLocales } from 'expo-localization';

export function createLocaleService() {
  return {
    getRegionCode: () => getLocales()[0].regionCode,
    // expo-localization numbers Sunday as 1; Date and date-fns number it as 0.
    getFirstWeekday: () => getCalendars()[0].firstWeekday - 1,
    uses24HourClock: () => getCalendars()[0].uses24hourClock,
  };
}
