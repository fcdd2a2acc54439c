export function createFakeLocale() {
  const locale = {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    getTimeZone: () => locale.timeZone,
    uses24HourClock: () => false,
  };
  return locale;
}
