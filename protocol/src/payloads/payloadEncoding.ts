import { z } from 'zod';
import { parseJson } from '../encoding';
import { parseInput } from '../errors';
import { idSchema } from '../primitives';
import { type Envelope, extractEnvelope } from './envelope';
import { type Payload, PAYLOAD_KINDS, type PayloadDraft } from './payloadTypes';

/** Release 1.0.0 would drop these unnoticed, or show them without their patient. It keeps version 2 until its update. */
const version2Schema = z.union([
  z.object({ kind: z.literal('edit'), details: z.object({}) }),
  z.object({ kind: z.literal('reopen_case'), isByMember: z.literal(true) }),
  z.object({ forwardedFrom: z.object({ caseName: z.object({}) }) }),
]);

const getPayloadVersion = (payload: object) =>
  version2Schema.safeParse(payload).success ? 2 : 1;

/** Each `default` spares the usual payload the cost of a caught issue. */
const headerSchema = z.looseObject({
  version: z.number(),
  kind: z.string(),
  /** Tells a receiver that does not know `kind` to add no bubble. */
  isAction: z.boolean().default(false).catch(false),
  /** A receiver that would ignore one of these fields must not apply the payload. */
  requiredFields: z.array(z.string()).default([]).catch([]),
});
type Header = z.infer<typeof headerSchema>;

/** A payload from a later release, kept verbatim. */
export type UnsupportedPayload = Readonly<
  { kind: 'unsupported'; json: string } & (
    | { isAction: false; envelope: Envelope }
    | { isAction: true; targetMessageId?: string; isKindKnown: boolean }
  )
>;

function createUnsupportedPayload(
  json: string,
  header: Header,
): UnsupportedPayload {
  const category = PAYLOAD_KINDS.get(header.kind)?.category;
  const targetMessageId = idSchema.safeParse(header.targetMessageId).data;
  const isAction = category
    ? category !== 'content'
    : header.isAction || !!targetMessageId;
  return isAction
    ? {
        kind: 'unsupported',
        json,
        isAction,
        targetMessageId,
        isKindKnown: !!category,
      }
    : {
        kind: 'unsupported',
        json,
        isAction,
        envelope: extractEnvelope(header),
      };
}

/** Throws a `ProtocolError` that names the invalid field. */
export function parsePayloadDraft(input: {
  readonly kind: string;
}): PayloadDraft {
  return parseInput(
    PAYLOAD_KINDS.get(input.kind)?.draftSchema ?? z.never(),
    input,
  );
}

export function encodePayload(payload: Payload): string {
  const category = PAYLOAD_KINDS.get(payload.kind)?.category;
  return JSON.stringify({
    version: getPayloadVersion(payload),
    ...(category === 'conversationAction' && { isAction: true }),
    ...payload,
  });
}

/** Returns null for a malformed payload. An unknown version, kind, enum value or required field is unsupported. */
export function decodePayload(
  json: string,
): Payload | UnsupportedPayload | null {
  const header = headerSchema.safeParse(parseJson(json)).data;
  if (!header) {
    return null;
  }
  const schema = PAYLOAD_KINDS.get(header.kind)?.wireSchema;
  if (
    schema &&
    (header.version === 1 || header.version === getPayloadVersion(header)) &&
    header.requiredFields.every(name =>
      Object.keys(schema.shape).includes(name),
    )
  ) {
    const { data, error } = schema.safeParse(header);
    if (!error?.issues.every(issue => issue.code === 'invalid_value')) {
      return data ?? null;
    }
  }
  return createUnsupportedPayload(json, header);
}
