import {getLocales} from 'expo-localization';

export function readLocale() {
  const [{languageTag, decimalSeparator, regionCode}] = getLocales();
  return {languageTag, decimalSeparator: decimalSeparator ?? '.', regionCode};
}
