import { parseRoster } from '../parseRoster';
import { parseRosterDate } from '../parseRosterDate';
import { parseRosterPhone } from '../parseRosterPhone';

const HEADER = 'phone,name,profession';

test.each([
  ['commas', `${HEADER}\n+447700900123,Zoë Ó Sé,nurse`],
  [
    'a byte order mark and CRLF',
    `\ufeff${HEADER}\r\n+447700900123,Zoë Ó Sé,nurse\r\n,,\r\n`,
  ],
  [
    'a title and semicolons',
    'sep=;\nStaff, by ward\n\nFull Name;Mobile No.;Profession\nZoë Ó Sé;07700 900123;Nurse',
  ],
  [
    'tabs and padding',
    'phone\tname\tprofession\t\n 7700900123 \tZoe\u0308\u00a0Ó  Sé\tNURSE\t',
  ],
  [
    'text markers and repeated rows',
    `${HEADER}\n"=""07700900123""",Zoë Ó Sé,nurse\n${HEADER}\n'+447700900123,Zoë Ó Sé,nurse`,
  ],
])('reads a file with %s', (_, text) => {
  expect(parseRoster(text, { country: 'GB' }).rows).toMatchObject([
    { phone: '+447700900123', fullName: 'Zoë Ó Sé', profession: 'nurse' },
  ]);
});

test('tells an empty cell from a missing column, and reports unknown columns', () => {
  expect(
    parseRoster(
      `${HEADER},organization,ends\n+447700900123,Al,nurse,,2027-01-01`,
      {},
    ),
  ).toMatchObject({
    rows: [{ rowNumber: 2, organisation: null, endDate: undefined }],
    ignoredHeadings: ['ends'],
  });
});

test.each([
  ['', 'no row has the headings'],
  [HEADER, 'no row follows the header'],
  [
    'phone,name\n+447700900123,Al',
    'row 1: no column has the heading profession',
  ],
  [`${HEADER},mobile`, 'row 1: several columns could be phone'],
  [`${HEADER}\n\n+447700900123,Al,porter`, 'row 3: profession="porter"'],
  [`${HEADER}\n+447700900123,Zo\ufffd,nurse`, 'CSV UTF-8'],
  [
    Buffer.from(`${HEADER}\n+447700900123,Al,nurse`, 'utf16le').toString(),
    'CSV UTF-8',
  ],
  [`${HEADER}\n+447700900123,#REF!,nurse`, 'spreadsheet error'],
  [
    `${HEADER}\n+447700900123,Okafor, Al,nurse`,
    'row 2: the row has more cells',
  ],
  [
    `${HEADER}\n+447700900123,"Al,nurse\n+447700900124,Bo,nurse`,
    'row 2: Quoted field',
  ],
  [
    `${HEADER}\n+447700900123,Al,nurse\n+44 7700 900123,Bo,nurse`,
    'row 3: row 2 has the same phone',
  ],
])('rejects %j', (text, message) => {
  expect(() => parseRoster(text, {})).toThrow(message);
});

describe('parseRosterPhone', () => {
  test.each([
    '+44 (0)7700 900123',
    '0044 7700 900123',
    '07700-900123',
    '7700900123',
    '7700900123.0',
    '447700900123',
    '447,700,900,123.00',
    '4.47700900123E+11',
  ])('reads %s', cell => {
    expect(parseRosterPhone(cell, 'GB')).toBe('+447700900123');
  });

  test.each([
    ['4.477E+11', 'GB', 'rounded'],
    ['4,47701E+11', 'GB', 'rounded'],
    ['447700900123', undefined, '--country'],
    ['353871234567', 'GB', 'expected one complete number'],
    ['+4477009001', 'GB', 'expected one complete number'],
    ['07700900123 / 07700900124', 'GB', 'expected one complete number'],
    ['41791234567', 'DE', 'ambiguous'],
  ] as const)('rejects %s for country=%s', (cell, country, message) => {
    expect(() => parseRosterPhone(cell, country)).toThrow(message);
  });
});

describe('parseRosterDate', () => {
  test.each([
    ['2027-03-04', undefined, '2027-03-04'],
    ['2027/3/4 00:00:00', undefined, '2027-03-04'],
    ['31.03.2027', undefined, '2027-03-31'],
    ['3/31/2027 12:00 AM', undefined, '2027-03-31'],
    ['Thursday, March 4th, 2027', undefined, '2027-03-04'],
    ['04-Mar-27', 'mdy', '2027-03-04'],
    ['04/03/2027', 'dmy', '2027-03-04'],
    ['04/03/27', 'mdy', '2027-04-03'],
  ] as const)('reads %s with dateOrder=%s', (cell, dateOrder, expected) => {
    expect(parseRosterDate(cell, dateOrder)).toBe(expected);
  });

  test.each([
    ['04/03/2027', undefined, 'ambiguous'],
    ['27-03-31', undefined, 'ambiguous'],
    ['03/31/2027', 'dmy', 'in the order dmy'],
    ['2027-02-29', undefined, 'expected a date'],
    ['1899-12-30', undefined, 'expected a date'],
    ['46477', undefined, 'expected a date'],
  ] as const)('rejects %s with dateOrder=%s', (cell, dateOrder, message) => {
    expect(() => parseRosterDate(cell, dateOrder)).toThrow(message);
  });
});
