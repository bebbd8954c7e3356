import { ProtocolError } from '@wardline/protocol';
import {
  describeCodeRejection,
  describeMalformedCode,
} from '../describeCodeErrors';

test.each([
  ['7K2M-3QZX-4BCD-9EFG-2H5J-6NPR-STV', 'This has 27.'],
  ['7K2M-3QZX-4B', 'This has 10.'],
  ['wardline://join#7K2M-3QZX-4B', 'no complete group code'],
  ['abcd 2345', 'colleague’s invite code'],
  ['My invite code is ABCD-2345. https://example.org', 'colleague’s invite'],
])('describes the malformed input %j', (text, expectedText) => {
  expect(describeMalformedCode(text)).toContain(expectedText);
});

test.each([
  ['group_code_unknown', 'doesn’t match'],
  ['group_code_expired', 'expired'],
  ['group_code_revoked', 'revoked'],
  ['group_code_used_up', 'limit of people'],
  ['group_full', 'Group is full'],
  ['already_member', 'already in every group'],
  ['conversation_closed', 'closed'],
] as const)('describes %s', (code, expectedText) => {
  expect(describeCodeRejection(new ProtocolError(code, ''))).toContain(
    expectedText,
  );
});
