export function createFakeLocale() {
  const locale = {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    is24HourClock: false,
    getTimeZone: () => locale.timeZone,
    uses24HourClock: () => locale.is24HourClock,
  };
  return locale;
}
