import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@wardline/protocol';
import fc from 'fast-check';
import { inviteText } from '../../../i18n/invites';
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
  'MESSAGES at https://example.org/WXYZ-6789 with ABCD-2345',
])('extracts the code from %j', text => {
  expect(extractInviteCode(text)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD-23456', 'ABCD-2340', 'no messages here'])(
  'finds no code in %j',
  text => {
    expect(extractInviteCode(text)).toBeNull();
  },
);

test('extracts every code from its invitation, whatever pasting does to line breaks', () => {
  const codes = fc.string({
    unit: fc.constantFrom(...INVITE_CODE_ALPHABET),
    minLength: INVITE_CODE_LENGTH,
    maxLength: INVITE_CODE_LENGTH,
  });
  fc.assert(
    fc.property(
      codes,
      fc.constantFrom('\n', '\r\n', ' ', ''),
      (code, lineBreak) => {
        const invitation = inviteText.formatInvitation(
          formatInviteCode(code),
          '15 January at 09:00',
          'https://example.org/WARD-APPS',
        );
        expect(extractInviteCode(invitation.replaceAll('\n', lineBreak))).toBe(
          code,
        );
      },
    ),
    { seed: 1 },
  );
});
