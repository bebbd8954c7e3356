import fc from 'fast-check';
import { truncateText } from '../truncation';

test.each([
  '250 micrograms',
  '2.5mg',
  '.25\u00a0mg',
  '10 000 units',
  '2.4 million units',
  '5-10 mg/kg/day',
  '5 – 10 mg per kg',
  '5 TO 10 MG PER KG',
  '2 x 500 mg',
  '1 in 1000 adrenaline',
  '1½ tablets',
  '120/80 mmHg',
  '< 0.5 ml / h',
  '−4 mmol/L',
  'A12 bay',
  '943 476 5919,',
  '٢٫٥ ملغ',
])('%j is kept whole or dropped at every length', quantity => {
  const text = `Give ${quantity} immediately`;
  for (let maxLength = 4; maxLength < text.length; maxLength++) {
    expect(truncateText(text, maxLength)).toBe(
      maxLength < 5 + quantity.length ? 'Give…' : `Give ${quantity}…`,
    );
  }
});

test.each([
  ['Give 5 mg', 9, 'Give 5 mg'],
  ['Stop hydroxyzine', 12, 'Stop…'],
  ['Hyperkalaemia 6.2', 5, 'Hyper…'],
  ['5550123', 5, '…'],
  ['ジゴキシン250マイクログラム、投与', 10, 'ジゴキシン…'],
  ['患者は肺炎です', 5, '患者は肺炎…'],
  ['🇬🇧🇩🇪', 3, '🇬🇧…'],
  ['Hi 👩🏽\u200d⚕\ufe0f', 6, 'Hi…'],
])('%j cut to %i code points is %j', (text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength)).toBe(expectedText);
});

test('a cut is a marked prefix within the limit, and splits no run of digits', async () => {
  const unit = fc.constantFrom(...'0179.,-/ \nmg薬🩺');
  await fc.assert(
    fc.property(
      fc.string({ unit, minLength: 61, maxLength: 120 }),
      fc.nat(60),
      (text, maxLength) => {
        const result = truncateText(text, maxLength);
        const prefix = text.slice(0, result.length - 1);
        expect(result).toBe(`${prefix}…`);
        expect([...prefix].length).toBeLessThanOrEqual(maxLength);
        expect(result + text.slice(prefix.length)).not.toMatch(
          /\d[.,]?…[.,]?\d|\d…\s*mg|\p{Cs}/u,
        );
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});
