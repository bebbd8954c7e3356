import { t } from '..';
import { formatNameList } from '../formatNameList';

describe('t', () => {
  test.each([
    '<b>K+ > 6 & "rising"</b> 1/2 O\'Neil',
    '{{snippet}}',
    '{{- snippet}} {{author, number}}',
    '{{',
    '$t(common.back)',
    '$t(common.back',
    '$t(common.back, {"lng": "cimode"})',
    "$& $1 $$ $` $'",
    'common.back',
    '10000 units, 1,000.50 mg, ५ ml',
    'line 1\n{{snippet}}',
    '',
  ])('inserts %j unchanged', text => {
    expect(t('message.quoteLabel', { author: text, snippet: '5 mg)' })).toBe(
      `Quote from ${text}: 5 mg)`,
    );
    expect(t('message.quoteLabel', { author: 'Ana', snippet: text })).toBe(
      `Quote from Ana: ${text}`,
    );
    expect(t('caseSummary.quote', { author: text, snippet: text })).toBe(
      `In reply to ${text}: “${text}”`,
    );
    expect(
      t('members.removeConfirmation', {
        people: formatNameList([text, 'Ben']),
        returnObjects: true,
      }).title,
    ).toBe(`Remove ${text} and Ben?`);
  });

  test.each([
    [0, '0 replies', 'Add'],
    [1, '1 reply', 'Add 1 member'],
    [2, '2 replies', 'Add 2 members'],
    [12000, '12000 replies', 'Add 12000 members'],
  ])(
    'selects the plural form for count=%d',
    (count, expectedText, expectedLabel) => {
      expect(t('cases.replyCount', { count })).toBe(expectedText);
      expect(t('members.addSelected', { count })).toBe(expectedLabel);
    },
  );

  test('the isolate format marks a right-to-left name only', () => {
    expect(t('cases.byline', { name: 'ليلى', time: '14:05' })).toBe(
      '\u200eليلى\u200e · 14:05',
    );
    expect(t('cases.byline', { name: 'Ana', time: '14:05' })).toBe(
      'Ana · 14:05',
    );
  });
});
