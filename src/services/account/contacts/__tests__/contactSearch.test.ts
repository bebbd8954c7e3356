import {
  compareByName,
  filterContacts,
  parsePhoneQuery,
} from '../contactSearch';

const OWN_PHONE = '+447700900001';

function createPerson(fullName, phone = null, details = {}) {
  return {
    phone,
    profile: {
      fullName,
      profession: 'doctor',
      specialisation: null,
      organisation: null,
      ...details,
    },
  };
}

const siobhan = createPerson('Siobhán O’Brien', '+447700900123', {
  specialisation: 'Cardiology',
});
const ivan = createPerson('Иван Петров', '+79123456789', {
  organisation: 'Clinic 55',
});
const anna = createPerson('Anna-Lena Weiß', null, { profession: 'nurse' });
const taro = createPerson('山田太郎');
const hanako = createPerson('佐藤 花子');
const people = [siobhan, ivan, anna, taro, hanako];

test.each([
  ['  ', people],
  ['SIOBHAN', [siobhan]],
  ["o'brien sio", [siobhan]],
  ['obrien', [siobhan]],
  ['Dr O’Brien', [siobhan]],
  ['Prof. Dr. med. Weiß', [anna]],
  ['太郎', [taro]],
  ['山田先生', [taro]],
  ['佐藤花子', [hanako]],
  ['花子 佐藤', [hanako]],
  ['cardio', [siobhan]],
  ['петров', [ivan]],
  ['55', [ivan]],
  ['Weiss, Anna Lena', [anna]],
  ['nurse', [anna]],
  ['07700 9', [siobhan]],
  ['900123', [siobhan]],
  ['+44 07700 900123', [siobhan]],
  ['+7 912', [ivan]],
  ['007 912', [ivan]],
  ['07700 900124', []],
  ['null', []],
  ['[a-z]*', []],
])('filters by %j', (query, expectedPeople) => {
  expect(filterContacts(people, query, OWN_PHONE)).toEqual(expectedPeople);
});

test.each([
  '07700 900123',
  '(07700) 900-123',
  '+44 (0)7700 900123',
  '0044 7700.900.123',
  '\u202a+44\u00a07700\u2011900123\u202c',
  '٠٧٧٠٠٩٠٠١٢٣',
])('reads %j as one E.164 number', query => {
  expect(parsePhoneQuery(query, OWN_PHONE)).toBe(siobhan.phone);
  expect(filterContacts(people, query, OWN_PHONE)).toEqual([siobhan]);
});

test('reads a national number in the country of ownPhone', () => {
  expect(parsePhoneQuery('8 912 345-67-89', '+79990000000')).toBe(ivan.phone);
  expect(parsePhoneQuery('(202) 555-0143', '+12025550100')).toBe(
    '+12025550143',
  );
});

test.each(['', '+', '077', 'Ward 7700900123'])(
  'does not read %j as a phone number',
  query => {
    expect(parsePhoneQuery(query, OWN_PHONE)).toBeNull();
  },
);

test('orders names without regard to case or accents', () => {
  const sortedPeople = ['Zoe', 'Émile', 'de Vries', 'Farah']
    .map(name => createPerson(name))
    .sort(compareByName);
  expect(sortedPeople.map(person => person.profile.fullName)).toEqual([
    'de Vries',
    'Émile',
    'Farah',
    'Zoe',
  ]);
});
