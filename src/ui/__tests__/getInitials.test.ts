import { getGroupInitials, getPersonInitials } from '../getInitials';

test.each([
  [' amara Okafor', 'AO'],
  ['Dr Amara N. Okafor', 'AO'],
  ['Prof. Dr. med. Jörg Ünal', 'JÜ'],
  ['Dra.Ana Núñez', 'AN'],
  ['Drew Medway, MD', 'DM'],
  ['Dr', 'D'],
  ['\u2068Dr Sam Lee\u2069 (Nurse)', 'SL'],
  ['e\u0301lodie', 'É'],
  ['ßeta', 'S'],
  ['𠮷田 花子', '𠮷'],
  ['\u200fليلى حداد', 'ل'],
  ['🫀', '🫀'],
  [' ', ''],
])('the initials of the person %j are %j', (name, expectedInitials) => {
  expect(getPersonInitials(name)).toBe(expectedInitials);
});

test.each([
  ['Acute Medical Unit', 'AM'],
  ['(ICU) nights', 'IN'],
  ['🫀 Cardiology', 'C'],
  ['Ward 7 nights', 'W7'],
  ['Ward 12', 'W12'],
  ['Ward 4b', 'W4B'],
  ['Ward 120', 'W'],
  ['2027 intake', 'I'],
  ['12', '12'],
  ['', ''],
])('the initials of the group %j are %j', (title, expectedInitials) => {
  expect(getGroupInitials(title)).toBe(expectedInitials);
});
