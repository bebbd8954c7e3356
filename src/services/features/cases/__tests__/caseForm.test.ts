import { EMPTY_CASE_FORM, parseCaseForm } from '../caseForm';

const parseValues = values =>
  parseCaseForm({ ...EMPTY_CASE_FORM, title: 'Rash', ...values });

test.each([
  'ECG, heart failure',
  ' #ECG  #heart failure ',
  'ECG;heart   failure;\necg,',
  'ECG，heart failure',
])('reads the tags in %j', tags => {
  expect(parseValues({ tags }).details.tags).toEqual(['ECG', 'heart failure']);
});

test('counts code points', () => {
  expect(parseValues({ title: '🫀'.repeat(120) }).errors).toEqual({});
});

test.each([
  ['title', '  ', 'required'],
  ['title', 'x'.repeat(121), 'too_long'],
  ['background', 'x'.repeat(1501), 'too_long'],
  ['tags', 'x'.repeat(31), 'too_long'],
  ['tags', [...'abcdefghijk'].join(), 'too_many'],
])('reports an invalid %s (%#)', (field, text, expectedError) => {
  expect(parseValues({ [field]: text })).toEqual({
    details: undefined,
    errors: { [field]: expectedError },
  });
});
