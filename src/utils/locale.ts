import { getCalendars, getLocales } from 'expo-localization';

export const locale = getLocales()[0].languageTag;

/** The phone's own clock setting, which may differ from its locale's. Null where it is unknown. */
export const uses24HourClock = getCalendars()[0].uses24hourClock;
