import { getCalendars } from 'expo-localization';

/** An IANA name. undefined when the phone reports none: the server then uses Brasília's. */
export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
