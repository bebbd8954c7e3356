import {
  type CaseDetails,
  caseDetailsSchema,
  foldSearchText,
  trimInput,
} from '@wardline/protocol';

export const SBAR_FIELDS = [
  'situation',
  'background',
  'assessment',
  'recommendation',
] as const;

export type CaseField = keyof CaseDetails;
/** The text of each field as it was typed. */
export type CaseFormValues = Readonly<Record<CaseField, string>>;
export type CaseFieldError = 'required' | 'too_long' | 'too_many';

export const EMPTY_CASE_FORM: CaseFormValues = {
  title: '',
  question: '',
  situation: '',
  background: '',
  assessment: '',
  recommendation: '',
  patientReference: '',
  tags: '',
};

/** Splits at commas of any script, semicolons, line breaks and hashtags, and drops repeats. A comma between digits is part of a number. */
function parseTags(text: string): string[] {
  const tags = new Map<string, string>();
  for (const part of text.split(/(?<!\d),|,(?!\d)|[;\n،，、]|(?:^|\s)#/)) {
    const tag = part.trim().replace(/^#/, '').replace(/\s+/g, ' ');
    if (trimInput(tag) && !tags.has(foldSearchText(tag))) {
      tags.set(foldSearchText(tag), tag);
    }
  }
  return [...tags.values()];
}

/** `details` is undefined when a field has an error. */
export function parseCaseForm(values: CaseFormValues) {
  const result = caseDetailsSchema.safeParse({
    ...Object.fromEntries(
      Object.entries(values).map(([field, text]) => [field, trimInput(text)]),
    ),
    tags: parseTags(values.tags),
  });
  const errors: Partial<Record<CaseField, CaseFieldError>> = {};
  for (const { path, code } of result.error?.issues ?? []) {
    errors[path[0] as CaseField] =
      code === 'too_small'
        ? 'required'
        : code === 'too_big'
          ? 'too_many'
          : 'too_long';
  }
  return { details: result.data, errors };
}
