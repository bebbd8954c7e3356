import { byteLength } from 'base64-js';
import { z } from 'zod';
import { countCodePoints } from './encoding';
import { trimBlankLines } from './userText';

/** Lower case only, because ids are signed as text and PostgreSQL returns them in lower case. */
export const idSchema = z
  .string()
  .regex(
    /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    'expected a lower-case UUID',
  );

/** Fits a PostgreSQL `integer`. */
export const countSchema = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

/** Milliseconds since the Unix epoch, before the year 10000. */
export const timestampSchema = z.int().min(0).max(253_402_300_799_999);

export const phoneSchema = z
  .string()
  .regex(/^\+[1-9]\d{6,14}$/, 'expected an E.164 phone number');

/** A failed check aborts, so that a later refinement can decode the text. */
export function createBase64Schema(
  minByteCount: number,
  maxByteCount = minByteCount,
) {
  return z
    .string()
    .regex(/^[A-Za-z0-9+/]*={0,2}$/, { error: 'expected base64', abort: true })
    .refine(
      text =>
        text.length % 4 === 0 &&
        byteLength(text) >= minByteCount &&
        byteLength(text) <= maxByteCount,
      {
        error: `expected padded base64 of ${minByteCount} to ${maxByteCount} bytes`,
        abort: true,
      },
    );
}

export function createTextSchema(
  minLength: 0 | 1,
  maxLength: number,
  { isMultiline = false } = {},
) {
  return z
    .string()
    .overwrite(text => (isMultiline ? trimBlankLines(text) : text.trim()))
    .min(minLength)
    .refine(
      text => text.length <= maxLength || countCodePoints(text) <= maxLength,
      `expected at most ${maxLength} code points`,
    );
}

export const hashSchema = createBase64Schema(32);
export const signatureSchema = createBase64Schema(64);
