export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Text lengths count Unicode code points.
export const MAX_TEXT_LENGTH = 4000;
export const MAX_QUOTE_SNIPPET_LENGTH = 140;
export const MAX_GROUP_TITLE_LENGTH = 60;
export const MAX_PROFILE_FIELD_LENGTH = 100;
export const MAX_CASE_TITLE_LENGTH = 120;
export const MAX_CASE_FIELD_LENGTH = 1500;
export const MAX_PATIENT_REFERENCE_LENGTH = 80;
export const MAX_TAG_LENGTH = 30;

export const MAX_GROUP_MEMBER_COUNT = 500;
export const MAX_TAG_COUNT = 10;
export const MAX_PINNED_MESSAGE_COUNT = 5;
export const MAX_RECEIPT_RANGE_COUNT = 256;

export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_EDGE = 2048;
export const MAX_PHOTO_PREVIEW_BYTES = 3072;
export const MAX_DOCUMENT_BYTES = 100_000_000;
export const MAX_FILE_NAME_LENGTH = 255;
/** An encrypted object, which is a photo or one part of a file, is smaller than 10 MB. */
export const MAX_MEDIA_BYTES = 10_000_000 - 1;

/** Fits the largest payload: five pinned messages of 4,000 six-byte JSON escapes. */
export const MAX_CIPHERTEXT_BYTES = 192 * 1024;
export const MAX_CLIENT_FRAME_BYTES = 272 * 1024;
export const MAX_CONTROL_BODY_LENGTH = 128 * 1024;

export const REGISTRATION_CODE_LENGTH = 6;
export const REGISTRATION_CODE_LIFETIME_MS = 15 * MINUTE_MS;
export const CODE_RESEND_DELAY_MS = 60 * SECOND_MS;
export const CODE_LOCK_DURATION_MS = 15 * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const MAX_CODE_REQUESTS_PER_HOUR = 3;
export const PROVISIONAL_SESSION_LIFETIME_MS = 2 * DAY_MS;
/** How long a device that no earlier connection has confirmed cannot delete the account. */
export const DELETION_HOLD_MS = 30 * DAY_MS;

export const INVITE_CODE_LENGTH = 8;
/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LIFETIME_MS = 7 * DAY_MS;

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_EPOCH_AGE_MS = 7 * DAY_MS;
export const MAX_PREKEY_AGE_MS = 7 * DAY_MS;
