import { foldSearchText, type Language } from '@wardline/protocol';
import englishNames from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';
import germanNames from 'i18n-iso-countries/langs/de.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';
import {
  type CountryCode,
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from 'libphonenumber-js';
import metadata from 'libphonenumber-js/min/metadata';
import { normalizeDigits } from '../../../text/normalizeDigits';

const FALLBACK_COUNTRY_CODE = 'US';
/** Folded abbreviations, common names and constituent countries. */
const ALIASES: Partial<Record<CountryCode, readonly string[]>> = {
  AE: ['uae'],
  CZ: ['czech republic'],
  GB: [
    'uk',
    'britain',
    'great britain',
    'england',
    'scotland',
    'wales',
    'northern ireland',
  ],
  NL: ['holland'],
  TR: ['turkey'],
  US: ['usa', 'america'],
};

/** Hermes has no `Intl.DisplayNames`. A list starts with the official name. */
const COUNTRY_NAMES: Record<
  Language,
  Partial<Record<CountryCode, string | string[]>>
> = {
  en: englishNames,
  de: germanNames.countries,
  fr: frenchNames.countries,
  es: spanishNames.countries,
};

const listNames = (countryCode: CountryCode, language: Language) =>
  [COUNTRY_NAMES[language][countryCode] ?? []].flat();

export interface Country {
  readonly countryCode: CountryCode;
  readonly name: string;
  /** With its `+`. */
  readonly callingCode: string;
}

export function getCountry(
  countryCode: CountryCode,
  language: Language,
): Country {
  return {
    countryCode,
    name: listNames(countryCode, language)[0] ?? englishNames[countryCode],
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

/** Matches names, aliases, ISO codes and calling codes. A calling code's main country comes first, then exact matches, then prefixes. */
export function searchCountries(query: string, language: Language): Country[] {
  const term = normalizeDigits(foldSearchText(query))
    .trim()
    .replace(/^(00)?(?=\d)/, '+');
  const [mainCountryCode] = metadata.country_calling_codes[Number(term)] ?? [];
  return getCountries()
    .map(countryCode => {
      const country = getCountry(countryCode, language);
      const name = foldSearchText(country.name);
      const terms = [
        ...[...listNames(countryCode, language), englishNames[countryCode]].map(
          foldSearchText,
        ),
        country.callingCode,
        ...(ALIASES[countryCode] ?? []),
      ];
      const rank = [
        countryCode === mainCountryCode,
        [countryCode.toLowerCase(), ...terms].includes(term),
        terms.some(countryTerm => countryTerm.startsWith(term)),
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
