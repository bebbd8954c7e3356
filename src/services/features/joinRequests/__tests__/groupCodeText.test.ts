import { t } from '../../../../i18n';
import {
  extractGroupCode,
  formatGroupCode,
  formatGroupLink,
} from '../groupCodeText';

const CODE = '7K1M0QZX4BCD9EFG2H1J0NPRSTVW';
const FORMATTED_CODE = '7K1M-0QZX-4BCD-9EFG-2H1J-0NPR-STVW';
const LINK = `https://chat.example.org/join#${FORMATTED_CODE}`;

test('formats a code and its link', () => {
  expect(formatGroupCode(CODE)).toBe(FORMATTED_CODE);
  expect(formatGroupLink('https://chat.example.org/', CODE)).toBe(LINK);
});

test.each([
  CODE,
  ` ${FORMATTED_CODE.toLowerCase()}\n`,
  FORMATTED_CODE.replaceAll('-', ' '),
  FORMATTED_CODE.replaceAll('-', ' – '),
  FORMATTED_CODE.replaceAll('-', '.'),
  FORMATTED_CODE.replaceAll('-', '\u200b\u2011'),
  '7K1 M0Q ZX4 BCD 9EF G2H 1J0 NPR STVW',
  '7KlM-oQZX-4BCD-9EFG-2HIJ-ONPR-STUW',
  '７Ｋ１Ｍ－０ＱＺＸ－４ＢＣＤ－９ＥＦＧ－２Ｈ１Ｊ－０ＮＰＲ－ＳＴＶＷ',
  '٧K١M-٠QZX-٤BCD-٩EFG-٢H١J-٠NPR-STVW',
  `\u2066“${FORMATTED_CODE}”.\u2069`,
  `Join with this: ${FORMATTED_CODE} when free`,
  `Ward code - ${FORMATTED_CODE} - join soon`,
  `Join with ${CODE} when free`,
  `The code is ${FORMATTED_CODE.replaceAll('-', ' ')} for this week`,
  'Please enter 7K1M-0QZX-4BCD-\n9EFG-2H1J-0NPR-STVW today',
  LINK,
  `(${LINK}).`,
  `wardline://join#${CODE}`,
  `https://filter.example.org/?url=${encodeURIComponent(LINK)}&data=1`,
  t('groupCodes.invitation', {
    link: LINK,
    code: FORMATTED_CODE,
    expiry: 'Monday at 08:00',
    downloadUrl: 'https://example.org/wardline',
  }),
])('extracts the code from %j', text => {
  expect(extractGroupCode(text)).toBe(CODE);
});

test.each([
  '',
  'ABCD-2345',
  FORMATTED_CODE.slice(0, -1),
  `${FORMATTED_CODE}X`,
  LINK.slice(0, -5),
])('finds no code in %j', text => {
  expect(extractGroupCode(text)).toBeNull();
});
