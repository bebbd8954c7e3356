import fc from 'fast-check';
import { z } from 'zod';

export const SEED = Number(process.env.FUZZ_SEED ?? 20_270_108);
export const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 60);

const malformedValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    undefined,
    null,
    -1,
    1.5,
    2 ** 31,
    1e300,
    '',
    ' ',
    'a\u0000b',
    '\ud800',
    '====',
    'A===',
    "'; --",
    '%_\\',
    '../..',
    'x'.repeat(5000),
    [null],
    [[]],
    { toString: 0 },
    { length: 1 },
  ),
);

const BASE64_BYTE_COUNTS = [3, 32, 64, 65, 1168, 1216];

/** Candidates for every kind of leaf. A leaf's schema selects those that it accepts. */
const LEAF_CANDIDATES = [
  true,
  false,
  0,
  1,
  2,
  7,
  1_000_000,
  2 ** 31 - 1,
  253_402_300_799_999,
  '',
  'en',
  'text',
  "O'Brien %_\\",
  'نص 👍',
  'a\u0000b',
  '\ud800',
  '123456',
  'https://wardline.test/privacy',
  '+9990000001',
  '+999000000200003',
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
  ...BASE64_BYTE_COUNTS.map(byteCount =>
    Buffer.alloc(byteCount, 1).toString('base64'),
  ),
];

/**
 * Values of the shape of `schema` in which any part may be malformed, so that most of them pass the first checks.
 * `knownValues` gives real values by field name, which take a request past authorisation too.
 */
export function createNearValidValues(
  schema,
  knownValues = {},
  fieldName = '',
) {
  const createChild = (child, name = fieldName) =>
    createNearValidValues(child, knownValues, name);

  function createValid() {
    if (schema instanceof z.ZodObject) {
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.shape).map(([name, child]) => [
            name,
            createChild(child, name),
          ]),
        ),
      );
    }
    if (schema instanceof z.ZodArray) {
      return fc.array(createChild(schema.element), { maxLength: 3 });
    }
    if (schema instanceof z.ZodRecord) {
      return fc.dictionary(
        fc.constantFrom(
          ...LEAF_CANDIDATES.filter(
            key => schema.keyType.safeParse(key).success,
          ),
        ),
        createChild(schema.valueType),
        { maxKeys: 2 },
      );
    }
    if (schema instanceof z.ZodTuple) {
      return fc.tuple(...schema.def.items.map(item => createChild(item)));
    }
    if (schema instanceof z.ZodUnion) {
      return fc.oneof(...schema.options.map(option => createChild(option)));
    }
    if (schema.unwrap) {
      const emptyValues = [null, undefined].filter(
        value => schema.safeParse(value).success,
      );
      return fc.oneof(
        createChild(schema.unwrap()),
        ...emptyValues.map(fc.constant),
      );
    }
    const candidates = schema.options ?? schema.values ?? LEAF_CANDIDATES;
    return fc.constantFrom(
      ...[...candidates].filter(value => schema.safeParse(value).success),
    );
  }

  const isKnown = fieldName in knownValues && !(schema instanceof z.ZodArray);
  return fc.oneof(
    {
      weight: 20,
      arbitrary: isKnown
        ? fc.constantFrom(...knownValues[fieldName])
        : createValid(),
    },
    ...(isKnown ? [{ weight: 3, arbitrary: createValid() }] : []),
    { weight: 1, arbitrary: malformedValues },
  );
}

/** JSON of `values`, sometimes truncated or replaced by random bytes. */
export function encodeWithCorruption(values) {
  const encodedValues = values.map(value =>
    Buffer.from(JSON.stringify(value) ?? ''),
  );
  return fc.oneof(
    { weight: 10, arbitrary: encodedValues },
    fc
      .tuple(encodedValues, fc.nat(80))
      .map(([bytes, length]) => bytes.subarray(0, length)),
    fc.uint8Array().map(bytes => Buffer.from(bytes)),
  );
}
