export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
