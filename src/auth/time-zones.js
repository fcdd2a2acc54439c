import { getTimeZoneCity, moment } from '@/utils/dates';

// The zones whose names people in the United States use, by the abbreviation of their standard time.
const ZONE_NAME_KEYS = {
  EST: 'eastern',
  CST: 'central',
  MST: 'mountain',
  PST: 'pacific',
  AKST: 'alaska',
  HST: 'hawaii',
};
const NORTH_AMERICAN_ZONES = new Set(['US', 'CA'].flatMap((country) => moment.tz.zonesForCountry(country)));
const COMMON_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

/** The translation key for `Eastern Time` in North America, and for the region, such as `Europe`, elsewhere. */
export function getTimeZoneRegionKey(timeZone) {
  const standardAbbreviation = moment.tz(timeZone).startOf('year').zoneAbbr();
  const zoneNameKey = NORTH_AMERICAN_ZONES.has(timeZone) ? ZONE_NAME_KEYS[standardAbbreviation] : undefined;
  return `auth.timeZone.regions.${zoneNameKey ?? timeZone.split('/')[0]}`;
}

/** `selectedTimeZone`, the common zones, then every other zone that a country uses, by city. */
export function listTimeZones(selectedTimeZone) {
  const countryZones = moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country))
    .sort((first, second) => (getTimeZoneCity(first) < getTimeZoneCity(second) ? -1 : 1));
  return [...new Set([selectedTimeZone, ...COMMON_ZONES, ...countryZones].filter(Boolean))];
}
