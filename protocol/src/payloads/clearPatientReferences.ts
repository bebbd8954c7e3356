import type { PayloadDraft } from './payloadTypes';

/** In a community, sender and receiver both empty every `patientReference` of a payload, whatever its kind and depth. */
export function clearPatientReferences<Value extends PayloadDraft>(
  payload: Value,
): Value {
  return JSON.parse(
    JSON.stringify(payload, (name, value: unknown) =>
      name === 'patientReference' && value ? '' : value,
    ),
  ) as Value;
}
