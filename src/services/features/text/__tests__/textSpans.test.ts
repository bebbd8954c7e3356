import fc from 'fast-check';
import { splitTextSpans } from '../textSpans';

const UK_PHONE = '+442079460000';
const GERMAN_PHONE = '+493023125000';
const FRENCH_PHONE = '+33199000000';
const US_PHONE = '+12025550100';

const listUrls = (text: string, ownPhone = UK_PHONE) =>
  splitTextSpans(text, { ownPhone }).flatMap(span =>
    span.kind === 'link' ? span.url : [],
  );

test.each([
  [
    'See https://example.org/ng51?a=1&b=2#dose.',
    ['https://example.org/ng51?a=1&b=2#dose'],
  ],
  ['(www.example.org/af)', ['https://www.example.org/af']],
  [
    '(https://example.org/Shock_(circulatory)).',
    ['https://example.org/Shock_(circulatory)'],
  ],
  [
    'HTTPS://example.org, http://intranet:8080/rota',
    ['https://example.org', 'http://intranet:8080/rota'],
  ],
  ['请看https://example.org/指南。谢谢', ['https://example.org/指南']],
  ['انظر https://example.org/af، ثم', ['https://example.org/af']],
  ['https://example.org/دليل؟', ['https://example.org/دليل']],
  ['देखें www.example.org।', ['https://www.example.org']],
  ['https://example.org/02079460958', ['https://example.org/02079460958']],
  ['https://example.org/\u202efdp.exe', ['https://example.org/']],
  ['Ring 020 7946 0958, 24 hours', ['tel:+442079460958']],
  [
    '02079460958 or +1 (202) 555-0143',
    ['tel:+442079460958', 'tel:+12025550143'],
  ],
  ['+44 (0)20 7946 0958', ['tel:+442079460958']],
])('%j has links', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts intent://scan data:text/html,x wardline://wipe',
  'https://hospital.example.org@example.com/login',
  'https://... www. p.o. b.d. 0.5mg.Review',
  'Benzylpenicillin 2400000 units',
  'Titrate 200 400 600 800 mg',
  'Give at 0800 1200 1800',
  'Doses at 0800 1111',
  'Seen 01/02/2027 10:30',
  'NHS 207 946 0958',
  '2079460958',
  'MRN: 02079460958',
  'Hospital no. 02079460958',
  'RXH02079460958',
])('%j has no link', text => {
  expect(listUrls(text)).toEqual([]);
});

test('where numbers have no trunk prefix, an unformatted digit sequence is not a phone number', () => {
  expect(listUrls('Page (202) 555-0143', US_PHONE)).toEqual([
    'tel:+12025550143',
  ]);
  expect(listUrls('Bed 4, 2025550143', US_PHONE)).toEqual([]);
});

test.each([
  '03.01.2027 14:30',
  '03.01.2027 1430',
  '03. 01. 2027 14.30 Uhr',
  '03-01-27 1430',
])('the date %j is not a German phone number', text => {
  expect(listUrls(text, GERMAN_PHONE)).toEqual([]);
});

test('a phone number is linked after a date, and when written with dots', () => {
  expect(listUrls('03.01.2027 030 23125123', GERMAN_PHONE)).toEqual([
    'tel:+493023125123',
  ]);
  expect(listUrls('01.23.20.27.14', FRENCH_PHONE)).toEqual([
    'tel:+33123202714',
  ]);
});

test('mentions and links are split together', () => {
  expect(
    splitTextSpans('@Bob Osei www.example.org', {
      mentions: [{ start: 0, end: 9 }],
    }),
  ).toEqual([
    { kind: 'mention', text: '@Bob Osei' },
    { kind: 'plain', text: ' ' },
    { kind: 'link', text: 'www.example.org', url: 'https://www.example.org' },
  ]);
});

test('spans keep the whole text, and links have a safe scheme', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'https://',
      'www.',
      'example.org',
      '020 7946 0958',
      '+44',
      '(',
      ')',
      '.',
      ' ',
      '@',
      'tel:',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  await fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const text = fragments.join('');
      expect(
        splitTextSpans(text, { ownPhone: UK_PHONE })
          .map(span => span.text)
          .join(''),
      ).toBe(text);
      listUrls(text).forEach(url =>
        expect(url).toMatch(/^(https?:\/\/|tel:\+\d+$)/),
      );
    }),
    { seed: 7, numRuns: 1000 },
  );
});
