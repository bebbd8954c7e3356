import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { getFictionalPhone } from '../fictionalPhone';

test('every fictional number is distinct and valid', () => {
  const phones = Array.from({ length: 10_000 }, (_, index) =>
    getFictionalPhone(index),
  );
  expect(new Set(phones).size).toBe(phones.length);
  expect(phones.filter(phone => !isValidPhoneNumber(phone))).toEqual([]);
});
