import { listPossibleIdentifiers } from '../possibleIdentifiers';

test.each([
  ['Mrs O’Neill, born 03/04/1951', ['03/04/1951', 'Mrs O’Neill']],
  ['DOB 3rd April 1951, seen 2026-01-05', ['2026-01-05', '3rd April 1951']],
  ['NHS 943 476 5919 in bed 12', ['NHS 943 476 5919', 'bed 12']],
  ['record RX1234567, 943 476 5919', ['RX1234567', '943 476 5919']],
  ['call +44 7700 900123', ['+44 7700 900123']],
  ['jo.bloggs@example.org, LS1 4AP', ['jo.bloggs@example.org', 'LS1 4AP']],
  ['mrs patel, Mr.Jones, Ms\u00a0 Li', ['mrs patel', 'Mr.Jones', 'Ms Li']],
  [
    'Patient John O’Neill, dob 3 Apr 51',
    ['dob 3 Apr 51', 'Patient John O’Neill'],
  ],
  ['03-Apr-1951 or 3rd of April 1951', ['03-Apr-1951', '3rd of April 1951']],
  ['078-05-1120, (212) 555-0123', ['078-05-1120', '(212) 555-0123']],
  ['letter_RX1234567_03Apr51.pdf', ['03Apr51', 'RX1234567']],
  ['رقم ١٢٣٤٥٦٧', ['1234567']],
])('finds the identifiers in %j', (text, expectedIdentifiers) => {
  expect(listPossibleIdentifiers(text)).toEqual(expectedIdentifiers);
});

test.each([
  '68, AF at 130 since 06:00. BP 118/74, K 5.9, GCS 4/5/6',
  'Patient is NBM ECG done; pt GCS 14; mr angiogram; 2 may need 20 mg',
  'Nystatin 100000 units qds for 2/52; platelets 150000/µL',
  'Co-amoxiclav 500/125 mg, then 250-500 mg. MR angiogram; MS in 2019',
])('finds none in %j', text => {
  expect(listPossibleIdentifiers(text)).toEqual([]);
});
