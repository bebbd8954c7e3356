import fc from 'fast-check';
import { createExcerpt, matchesTerms, parseSearchTerms } from '../textMatching';

const markMatches = (text: string, query: string) =>
  createExcerpt(text, parseSearchTerms(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');

test.each([
  ['Ménière’s disease', "MENIERE'S", '[Ménière’s] disease'],
  ['Cafe\u0301 au lait', 'café', '[Cafe\u0301] au lait'],
  ['Große Œdeme am Fuß', 'fuss oedeme', 'Große [Œdeme] am [Fuß]'],
  ['Atrial ﬁbrillation', 'fib', 'Atrial [ﬁb]rillation'],
  ['İlaç dozu', 'ilac', '[İlaç] dozu'],
  ['ΠΥΡΕΤΌΣ 39', 'πυρετος', '[ΠΥΡΕΤΌΣ] 39'],
  ['Отёк лёгких', 'отек', '[Отёк] лёгких'],
  ['جرعة الدَّوَاء', 'دواء', 'جرعة ال[دَّوَاء]'],
  ['患者は肺炎です', '肺炎', '患者は[肺炎]です'],
  ['ｶﾞｰｾﾞ交換', 'ガーゼ', '[ｶﾞｰｾﾞ]交換'],
  ['환자 폐렴 의심', '폐렴', '환자 [폐렴] 의심'],
  ['तेज़ बुखार है', 'बुखार', 'तेज़ [बुखार] है'],
  ['🩺🩺 K+ (5.9)', '\u200e k+  (5.9) ', '🩺🩺 [K+] [(5.9)]'],
  ['heparin\n\nHeparin', 'hep epa', '[hepa]rin [Hepa]rin'],
  ['Says “chest pain”', '"chest pain"', 'Says “[chest] [pain]”'],
  ['New chest\u00a0pain', '“chest\u00a0 pain”', 'New [chest] [pain]'],
  ['Crohn’s flare', 'crohns', '[Crohn’s] flare'],
  ['Mr O´Brien', 'oʼbrien', 'Mr [O´Brien]'],
  [
    'Co\u2011amoxiclav 5–7 days',
    'co-amox 5-7',
    '[Co\u2011amox]iclav [5–7] days',
  ],
  ['Base excess −4', '-4', 'Base excess [−4]'],
  ['Anti\u00adcoagu\u200blant', 'anticoagulant', '[Anti\u00adcoagu\u200blant]'],
  ['Give 5\u202fmg', '5mg', 'Give [5 mg]'],
  ['Give 5mg', '5 mg', 'Give [5mg]'],
  ['NHS 943 476  5919', '9434765919', 'NHS [943 476 5919]'],
  ['سرير ١٢', '12', 'سرير [١٢]'],
  ['کلیه ۴', 'كليه ٤', '[کلیه] [۴]'],
  ['MRN 999-123-4567', '9991234567', 'MRN [999-123-4567]'],
  ['MRN 9991234567', '999-123-4567', 'MRN [9991234567]'],
  ['Page 9991234567', '(999) 123 4567', 'Page [9991234567]'],
  ['Chest X-ray', 'xray', 'Chest [X-ray]'],
  ['Xray or x ray', 'x-ray', '[Xray] or [x ray]'],
  ['COVID-19', 'covid19', '[COVID-19]'],
  ['Bed 12, then bed 2.', '2', 'Bed 12, then bed [2].'],
  ['Bed 4 1g', 'bed 4 1g', '[Bed] [4] [1g]'],
])('%j matches %j at its original characters', (text, query, expected) => {
  expect(matchesTerms(text, parseSearchTerms(query))).toBe(true);
  expect(markMatches(text, query)).toBe(expected);
});

test('every term must match, and none is a pattern', () => {
  expect(matchesTerms('warfarin 5 mg', parseSearchTerms('warfarin 6'))).toBe(
    false,
  );
  expect(matchesTerms('warfarin 5 mg', parseSearchTerms('w.*n'))).toBe(false);
});

test.each([
  ['Bed 4 1g', 'bed 41'],
  ['Bed 12', 'bed 2'],
  ['Bed 21', 'bed 2'],
  ['Bed A41', 'a4'],
  ['Give 2.5 mg', '5mg'],
  ['Give 2,5 mg', '2'],
  ['Give 25 mg', '5 mg'],
  ['For 5-7 days', '57'],
  ['Aged 57', '5-7'],
  ['MRN 55501234', '5550123'],
])('%j does not match the different number in %j', (text, query) => {
  expect(matchesTerms(text, parseSearchTerms(query))).toBe(false);
});

test('neither end of an excerpt splits a quantity', () => {
  for (let length = 0; length < 170; length++) {
    const padding = '安'.repeat(length);
    for (const text of [`肺炎${padding}、12.5 mg`, `12.5 mg、${padding}肺炎`]) {
      expect(markMatches(text, '肺炎')).toMatch(/12\.5 mg|^[^\dmg]*…[^\dmg]*$/);
    }
  }
});

test('the excerpt of a long text starts at a word shortly before the match', () => {
  const excerpt = markMatches(
    `${'stable '.repeat(400)}sepsis ${'again '.repeat(100)}`,
    'sepsis',
  );
  expect(excerpt).toMatch(/^…(stable ){3}\[sepsis\] again .*…$/);
  expect(excerpt.length).toBeLessThan(170);
});

test('any text that matches has a highlight', async () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 12 });
  await fc.assert(
    fc.property(
      textArbitrary,
      textArbitrary,
      textArbitrary,
      (prefix, query, suffix) => {
        const terms = parseSearchTerms(query);
        const text = prefix + query + suffix;
        fc.pre(terms.length > 0 && matchesTerms(text, terms));
        expect(
          createExcerpt(text, terms).some(segment => segment.isMatch),
        ).toBe(true);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
