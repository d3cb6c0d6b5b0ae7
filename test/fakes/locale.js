export function createFakeLocale({ regionCode = 'US', firstWeekday = 1, is24Hour = true } = {}) {
  const locale = {
    regionCode,
    firstWeekday,
    is24Hour,

    getRegionCode: () => locale.regionCode,
    getFirstWeekday: () => locale.firstWeekday,
    uses24HourClock: () => locale.is24Hour,
  };
  return locale;
}
