import { listPossibleIdentifiers } from '../possibleIdentifiers';

test.each([
  ['Mrs O’Neill, born 03/04/1951', ['03/04/1951', 'Mrs O’Neill']],
  ['DOB 3rd April 1951, seen 2026-01-05', ['2026-01-05', '3rd April 1951']],
  ['NHS 943 476 5919 in bed 12', ['NHS 943 476 5919', 'bed 12']],
  ['record RX1234567, 943 476 5919', ['RX1234567', '943 476 5919']],
  ['call +44 7700 900123', ['+44 7700 900123']],
  ['jo.bloggs@example.org, LS1 4AP', ['jo.bloggs@example.org', 'LS1 4AP']],
  ['رقم ١٢٣٤٥٦٧', ['1234567']],
])('finds the identifiers in %j', (text, expectedIdentifiers) => {
  expect(listPossibleIdentifiers(text)).toEqual(expectedIdentifiers);
});

test.each([
  '68, AF at 130 since 06:00. BP 118/74, K 5.9, GCS 4/5/6',
  'Nystatin 100000 units qds for 2/52; platelets 150000/µL',
  'Co-amoxiclav 500/125 mg, then 250-500 mg. MR angiogram; MS in 2019',
])('finds none in %j', text => {
  expect(listPossibleIdentifiers(text)).toEqual([]);
});
