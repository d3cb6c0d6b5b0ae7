export function createLocaleStub() {
  const locale = new Intl.Locale(navigator.language);

  return {
    getRegionCode: () => locale.region ?? null,
    // Intl numbers Sunday as 7. Firefox has no getWeekInfo.
    getFirstWeekday: () => (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}
