import { z } from 'zod';
import { MAX_PROFILE_FIELD_LENGTH } from './limits';
import {
  countSchema,
  createTextSchema,
  idSchema,
  phoneSchema,
  timestampSchema,
} from './primitives';
import { identityPublicKeySchema } from './signedEncodings';
import { trimInput } from './userText';

export const PROFESSIONS = [
  'doctor',
  'nurse',
  'pharmacist',
  'paramedic',
  'student',
  'other',
] as const;
export const professionSchema = z.enum(PROFESSIONS);
export type Profession = z.infer<typeof professionSchema>;

/** One line of text that the server stores: no control characters, bidirectional overrides or lone surrogates. */
export const profileTextSchema = createTextSchema(
  1,
  MAX_PROFILE_FIELD_LENGTH,
).refine(
  text => !/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u.test(text),
  'expected no control characters',
);

/** Removes what pasting adds: line breaks, repeated spaces and direction marks. Text with nothing visible becomes null. */
export function normalizeProfileText(text: string): string | null {
  const line = text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return trimInput(line) || null;
}

export const profileInputSchema = z.object({
  fullName: profileTextSchema,
  profession: professionSchema,
  specialisation: profileTextSchema.nullable().default(null),
  organisation: profileTextSchema.nullable().default(null),
  /** Whether users who are not connections can find this profile in the directory. */
  isListed: z.boolean().default(false),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const AVAILABILITY_STATUSES = [
  'available',
  'busy',
  'on_call',
  'off_duty',
] as const;
export const availabilityStatusSchema = z.enum(AVAILABILITY_STATUSES);
export type AvailabilityStatus = z.infer<typeof availabilityStatusSchema>;

/** Applies to the status `on_call`. The operator checks none of it. */
export const onCallDetailsSchema = z.object({
  role: profileTextSchema.nullable().default(null),
  /** A bleep or extension number. */
  bleep: profileTextSchema.nullable().default(null),
  /** Whether a verified account's connection request is accepted at once. */
  acceptsVerified: z.boolean().default(false),
});
export type OnCallDetails = z.infer<typeof onCallDetailsSchema>;

const availabilitySchema = z.object({
  status: availabilityStatusSchema,
  endsAt: timestampSchema,
  /** Null also while the cover is signed out, suspended or off duty, or either of the two has blocked the other. */
  cover: z.object({ userId: idSchema, fullName: z.string() }).nullable(),
  onCall: onCallDetailsSchema.optional(),
});
export type Availability = z.infer<typeof availabilitySchema>;

/** What other users may see. It never includes a phone number. */
export const profileSchema = z.object({
  userId: idSchema,
  fullName: z.string(),
  profession: professionSchema,
  specialisation: z.string().nullable(),
  organisation: z.string().nullable(),
  /** Set by the operator, and cleared when the name, profession or identity key changes. */
  isVerified: z.boolean(),
  /** Null when unset or ended, and for a viewer who is not verified, a connection, or in the same private group. */
  availability: availabilitySchema.nullable(),
  /** `signed_out` includes revocation and suspension. A device sets `left` on its copy of a deleted account's profile. */
  departure: z.enum(['signed_out', 'left']).optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export const accountSchema = z.object({
  userId: idSchema,
  phone: phoneSchema,
  /** Null until `PUT /me` on this device, also after re-registration. */
  profile: profileSchema.nullable(),
  /** The operator's roster entry, while `profile` is null on the number's first device. */
  suggestedProfile: profileSchema
    .pick({ fullName: true, profession: true, organisation: true })
    .optional(),
  isListed: z.boolean(),
  identityPublicKey: identityPublicKeySchema.nullable(),
  /** After re-registration: the colleagues and groups that have yet to confirm this device. */
  pendingConfirmations: z.object({
    colleagueCount: countSchema,
    groupCount: countSchema,
  }),
  /** Connections of an earlier device that rejected this one, or registered again before confirming it. Absent when 0. */
  lostConnectionCount: countSchema.optional(),
  /** Blocks of an earlier device that apply but are not in the contact list. Absent when 0. */
  concealedBlockCount: countSchema.optional(),
  /** The number has an identity, which stays in force until this session publishes one or completes a transfer. */
  isProvisional: z.boolean().optional(),
  /** While `isProvisional`: whether the device of that identity is still signed in. */
  hasOtherDevice: z.boolean().optional(),
});
export type Account = z.infer<typeof accountSchema>;

export const contactSchema = z.object({
  connectionId: idSchema,
  /**
   * The caller's view. `blocked` appears only to the blocker; the other side keeps seeing the earlier state.
   * `unconfirmed` is an accepted connection whose other side has registered again.
   */
  state: z.enum(['incoming', 'outgoing', 'accepted', 'blocked', 'unconfirmed']),
  /** While `unconfirmed`, the profile from before the re-registration. */
  profile: profileSchema,
  /** Set only when `accepted` or `unconfirmed`. */
  phone: phoneSchema.nullable(),
  /** The current device's key. Null while a new device has not published one. */
  identityPublicKey: identityPublicKeySchema.nullable(),
  /** False after a sign-out or a revocation, until a new device has published its keys. */
  hasDevice: z.boolean(),
  /** While `unconfirmed`, the name entered on the new device. */
  claimedFullName: z.string().nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

/** Case, spaces and hyphens do not matter in a typed or pasted invite code. */
export function normalizeInviteCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}
