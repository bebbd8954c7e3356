import {
  decodePayload,
  encodePayload,
  errorResponseSchema,
  parseJson,
  PAYLOAD_KINDS,
  routes,
  serverFrameSchema,
} from '@wardline/protocol';
import fc from 'fast-check';
import {
  createNearValidValues,
  encodeWithCorruption,
  RUN_COUNT,
  SEED,
} from './arbitraries';

async function sampleTexts(values) {
  const samples = await fc.sample(encodeWithCorruption(values), {
    seed: SEED,
    numRuns: 5 * RUN_COUNT,
  });
  return samples.map(String);
}

test.each(
  Array.from(PAYLOAD_KINDS, ([kind, { wireSchema }]) => [kind, wireSchema]),
)(
  'a corrupted %s payload is rejected, kept as unsupported, or decoded to a stable value',
  async (kind, schema) => {
    const texts = await sampleTexts(
      createNearValidValues(schema).map(value => ({ version: 1, ...value })),
    );
    const payloads = texts.map(decodePayload);
    const validPayloads = payloads.filter(payload => payload?.kind === kind);
    expect(payloads).toContain(null);
    expect(validPayloads).not.toEqual([]);
    expect(validPayloads.map(encodePayload).map(decodePayload)).toEqual(
      validPayloads,
    );
  },
);

test.each([
  ...serverFrameSchema.options.map(schema => [
    `${schema.shape.type.value} frame`,
    schema,
  ]),
  ...Object.entries(routes).map(([name, { output }]) => [
    `${name} response`,
    output,
  ]),
  ['error response', errorResponseSchema],
])(
  'a corrupted %s is accepted or rejected without an exception',
  async (_, schema) => {
    const texts = await sampleTexts(createNearValidValues(schema));
    const outcomes = texts.map(
      text => schema.safeParse(parseJson(text)).success,
    );
    expect(new Set(outcomes)).toEqual(new Set([true, false]));
  },
);
