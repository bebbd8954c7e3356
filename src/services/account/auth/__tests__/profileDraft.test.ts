import { createProfileDraft, parseProfileDraft } from '../profileDraft';

const emptyDraft = createProfileDraft(null);

test('pasted text gives the same profile as clean text', () => {
  expect(
    parseProfileDraft({
      ...emptyDraft,
      fullName: '\u202a Zoe\u0308\t Okafor\n\u202c',
      profession: 'nurse',
      specialisation: '  ',
    }).input,
  ).toEqual({
    fullName: 'Zo\u00eb Okafor',
    profession: 'nurse',
    specialisation: null,
    organisation: null,
    isListed: false,
  });
});

test('every invalid field is reported at once', () => {
  expect(
    parseProfileDraft({
      ...emptyDraft,
      fullName: '\u200d ',
      specialisation: 'x'.repeat(101),
      organisation: 'St \ud83d',
    }),
  ).toEqual({
    input: null,
    errors: {
      fullName: 'required',
      profession: 'required',
      specialisation: 'too_long',
      organisation: 'invalid',
    },
  });
});
