import {
  type ListingInput,
  listingInputSchema,
  normalizeProfileText,
} from '@wardline/protocol';
import { getGroupTitleError } from '../../infrastructure/e2ee/groupTitle';

export type ListingTextField = 'name' | 'specialty' | 'description';

/** `normalizeProfileText` for each line. */
export function normalizePublicText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(line => normalizeProfileText(line) ?? '')
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** `listing` is undefined when a field has an error. The name is also a new community's title. */
export function parseListingForm(values: ListingInput) {
  const input = {
    ...values,
    name: normalizeProfileText(values.name) ?? '',
    specialty: normalizeProfileText(values.specialty) ?? '',
    description: normalizePublicText(values.description),
  };
  const { data, error } = listingInputSchema.safeParse(input);
  const invalidFields = [
    ...(error?.issues.map(issue => issue.path[0] as ListingTextField) ?? []),
    ...(getGroupTitleError(input.name) ? ['name' as const] : []),
  ];
  const errors: Partial<Record<ListingTextField, 'required' | 'too_long'>> =
    Object.fromEntries(
      invalidFields.map(field => [
        field,
        input[field] ? 'too_long' : 'required',
      ]),
    );
  return { listing: invalidFields.length === 0 ? data : undefined, errors };
}
