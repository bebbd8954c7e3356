import { foldSearchText } from '@wardline/protocol';
import englishNames from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';
import {
  type CountryCode,
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from 'libphonenumber-js';
import { normalizeDigits } from '../../i18n/normalizeDigits';

const FALLBACK_COUNTRY_CODE = 'US';
const ABBREVIATIONS: Partial<Record<CountryCode, string>> = {
  AE: 'uae',
  GB: 'uk',
  US: 'usa',
};

export interface Country {
  readonly countryCode: CountryCode;
  readonly name: string;
  /** With its `+`. */
  readonly callingCode: string;
}

export function getCountry(countryCode: CountryCode): Country {
  return {
    countryCode,
    name: englishNames[countryCode],
    callingCode: `+${getCountryCallingCode(countryCode)}`,
  };
}

/** `locale` is a BCP 47 tag, whose region is its only upper-case subtag. */
export function getLocaleCountryCode(locale: string): CountryCode {
  return (
    locale.split('-').find(subtag => isSupportedCountry(subtag)) ??
    FALLBACK_COUNTRY_CODE
  );
}

/** Matches English and native names, ISO codes and calling codes. Exact codes come first, then name prefixes. */
export function searchCountries(query: string): Country[] {
  const term = normalizeDigits(foldSearchText(query))
    .trim()
    .replace(/^(00)?(?=\d)/, '+');
  return getCountries()
    .map(countryCode => {
      const country = getCountry(countryCode);
      const name = foldSearchText(country.name);
      const codes = [
        countryCode.toLowerCase(),
        ABBREVIATIONS[countryCode],
        country.callingCode,
      ];
      const rank = [
        codes.includes(term),
        name.startsWith(term) || country.callingCode.startsWith(term),
        name.includes(term) ||
          foldSearchText(nativeNames[countryCode]).includes(term),
      ].indexOf(true);
      return { country, name, rank };
    })
    .filter(({ rank }) => rank >= 0)
    .sort(
      (left, right) =>
        left.rank - right.rank || (left.name < right.name ? -1 : 1),
    )
    .map(({ country }) => country);
}
