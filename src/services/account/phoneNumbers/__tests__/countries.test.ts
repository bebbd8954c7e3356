import { getCountries } from 'libphonenumber-js';
import { getLocaleCountryCode, searchCountries } from '../countries';

test.each([
  ['en-GB', 'GB'],
  ['zh-Hant-TW', 'TW'],
  ['de-CH-u-nu-latn', 'CH'],
  ['es-419', 'US'],
  ['fr', 'US'],
])('locale %s defaults to %s', (locale, expectedCountryCode) => {
  expect(getLocaleCountryCode(locale)).toBe(expectedCountryCode);
});

test.each([
  [' germ', 'DE'],
  ['Deutschland', 'DE'],
  ['turkiye', 'TR'],
  ['UK', 'GB'],
  ['england', 'GB'],
  ['scot', 'GB'],
  ['Wales', 'GB'],
  ['northern ireland', 'GB'],
  ['britain', 'GB'],
  ['ireland', 'IE'],
  ['holland', 'NL'],
  ['america', 'US'],
  ['44', 'GB'],
  ['1', 'US'],
  ['+7', 'RU'],
  ['358', 'FI'],
  ['+49', 'DE'],
  ['0049', 'DE'],
  ['٤٩', 'DE'],
])('the best match for %j is %s', (query, expectedCountryCode) => {
  expect(searchCountries(query, 'en')[0].countryCode).toBe(expectedCountryCode);
});

test.each([
  ['de', 'oster', 'Österreich'],
  ['de', 'Großbritannien', 'Vereinigtes Königreich'],
  ['fr', 'germany', 'Allemagne'],
  ['es', '+41', 'Suiza'],
])('language=%s query=%j finds %s', (language, query, expectedName) => {
  expect(searchCountries(query, language)[0].name).toBe(expectedName);
});

test('an empty query lists every country by name', () => {
  const names = searchCountries('', 'en').map(country => country.name);
  expect(names).toHaveLength(getCountries().length);
  expect([names[0], names.at(-1)]).toEqual(['Afghanistan', 'Zimbabwe']);
});
