// Stands in for expo-localization. It holds for every phone of a test.

const british = { languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' };
let locales = [british];

export function setPhoneLocales(...wanted: (typeof british)[]) {
  locales = wanted.length > 0 ? wanted : [british];
}

export const getLocales = () => locales;
export const getCalendars = () => [
  { firstWeekday: 2, timeZone: 'Europe/London', uses24hourClock: true },
];
export { getCalendars as useCalendars, getLocales as useLocales };
