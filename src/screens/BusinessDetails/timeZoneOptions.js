import { getDeviceTimeZone } from '../shared/dates/getDeviceTimeZone.js';

const TIME_ZONE_LABELS = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
  'America/Halifax': 'Atlantic',
  'America/St_Johns': 'Newfoundland',
  'America/Regina': 'Saskatchewan',
};

/** The zones of the US and Canada, plus this phone's and the saved one, wherever those are. */
export function listTimeZoneOptions(savedTimeZone) {
  const deviceTimeZone = getDeviceTimeZone();
  const timeZones = new Set([deviceTimeZone, savedTimeZone, ...Object.keys(TIME_ZONE_LABELS)]);
  return Array.from(timeZones, (timeZone) => ({
    value: timeZone,
    label: TIME_ZONE_LABELS[timeZone] ?? timeZone.replace(/_/g, ' '),
    description: timeZone === deviceTimeZone ? "This phone's time zone" : undefined,
  }));
}
