import { containsPatientReference } from '../patientReference';

test.each([
  ['MRN 4471902', 'see mrn-447 1902', true],
  ['MRN 4471902', 'Hospital no. 4471902.', true],
  ['NHS 943 476 5919', 'number 9434765919', true],
  ['Mrs Núñez, bed 12', 'NUNEZ’s daughter rang', true],
  ['Ann Lee', 'Mrs Lee is febrile', true],
  ['Mr Li, bed 3', 'Li is febrile', true],
  ['Bed 12', 'Moved from bed12', true],
  ['王小明', '患者王小明发热', true],
  ['JS', 'JS is febrile', true],
  ['J.S.', 'J.S. is febrile', true],
  ['JS', 'J. S. is febrile', true],
  ['4B', 'The man in 4b is febrile', true],
  ['LEE, Margaret', 'Mrs Lee is febrile', true],
  ['ann lee', 'Mrs Lee is febrile', true],
  ['JS, bed 4', 'JS is febrile', true],
  ['Mrs Núñez, bed 12', 'Bed 12 is febrile', true],
  ['NHS 943 476 5919, DOB 1/2/60', 'NHS guidance, DOB unknown', false],
  ['The man in bed 4', 'The rash is in one dermatome', false],
  ['Mrs Núñez, bed 12', 'In bed for 12 days', false],
  ['Mr Li, bed 3', 'Mr Osei will review the line', false],
  ['Ann Lee', 'Cannula sited, no bleeding', false],
  ['Ward 7 bed 4', 'Seen on the ward round', false],
  ['', '', false],
  ['-', 'Any text - at all', false],
])('reference %j in %j: %s', (reference, text, expected) => {
  expect(containsPatientReference(text, reference)).toBe(expected);
});
