import { payloadTexts } from '../../../../dev/headless/payloadTexts';
import { formatPreviewWithSender, getMessagePreview } from '../messagePreview';

test.each([
  [{ kind: 'text', text: ' Bed 4\n\nK+ 6.1 ' }, 'Bed 4 K+ 6.1'],
  [{ kind: 'text', text: '🩺'.repeat(161) }, `${'🩺'.repeat(160)}…`],
  [
    { kind: 'text', text: `${'note '.repeat(30)}digoxin 250 micrograms` },
    `${'note '.repeat(30)}digoxin…`,
  ],
  [{ kind: 'conclusion', text: 'Admit' }, 'Conclusion: Admit'],
  [{ kind: 'photo', text: '', photos: [null] }, 'Photo'],
  [{ kind: 'photo', text: 'Day 2', photos: [null, null] }, '2 photos: Day 2'],
  [
    { kind: 'case', details: { title: 'Rash', patientReference: 'MRN 1' } },
    'Case: Rash',
  ],
  [{ kind: 'poll', question: 'Operate?' }, 'Poll: Operate?'],
  [{ kind: 'unsupported', json: '{}' }, 'Update Wardline to see this message'],
  [{ kind: 'undecryptable' }, 'This message couldn’t be decrypted'],
  [{ kind: 'deleted', reason: 'author' }, 'Message deleted'],
])('previews content %#', (content, expectedPreview) => {
  expect(getMessagePreview(payloadTexts, { content })).toBe(expectedPreview);
});

test('a right-to-left sender is isolated, unless the preview is right-to-left too', () => {
  expect(formatPreviewWithSender('ليلى', '5 mg')).toBe(
    '\u200eليلى\u200e: 5 mg',
  );
  expect(formatPreviewWithSender('ليلى', 'شكرا')).toBe('ليلى: شكرا');
});
