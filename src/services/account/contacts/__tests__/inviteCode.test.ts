import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@wardline/protocol';
import fc from 'fast-check';
import { t } from '../../../../i18n';
import { extractInviteCode, formatInviteCode } from '../inviteCode';

test.each([
  'ABCD2345',
  ' abcd-2345\n',
  'ab cd 23 45',
  'ABCD–2345',
  'ＡＢＣＤ２３４５',
  '\u202aABCD-2345\u202c',
  'No messages yet? Use ABCD2345, thanks',
  'my code: abcd 2345',
  'MRN 23456789\nUse ABCD2345',
  'Ward phone 2345-6789\nUse ABCD-2345',
  'Door code: 23456789\nUse ABCD2345',
  'MESSAGES at https://example.org/WXYZ-6789 with ABCD-2345',
])('extracts the code from %j', text => {
  expect(extractInviteCode(text)).toBe('ABCD2345');
});

test.each([
  '',
  'ABCD234',
  'ABCD-23456',
  'ABCD-2340',
  'no messages here',
  'MRN 23456789',
])('finds no code in %j', text => {
  expect(extractInviteCode(text)).toBeNull();
});

test('extracts every code from its invitation, whatever pasting does to line breaks', async () => {
  const codes = fc.string({
    unit: fc.constantFrom(...INVITE_CODE_ALPHABET),
    minLength: INVITE_CODE_LENGTH,
    maxLength: INVITE_CODE_LENGTH,
  });
  await fc.assert(
    fc.property(
      codes,
      fc.constantFrom('\n', '\r\n', ' ', ''),
      fc.constantFrom(
        '',
        'MRN 23456789\n',
        'Call 2345-6789\n',
        'Door code is 23456789\n',
        'WARD-7WEST, BED2-CASE\n',
      ),
      (code, lineBreak, precedingLine) => {
        const invitation = t('invites.invitation', {
          code: formatInviteCode(code),
          expiry: '15 January at 09:00',
          downloadUrl: 'https://example.org/WARD-APPS',
        });
        expect(
          extractInviteCode(
            (precedingLine + invitation).replaceAll('\n', lineBreak),
          ),
        ).toBe(code);
      },
    ),
    { seed: 1, examples: [['98765432', '\n', 'Call 2345-6789\n']] },
  );
});
