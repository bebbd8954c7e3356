import {
  MAX_CODE_REQUESTS_PER_HOUR,
  MAX_PROFILE_FIELD_LENGTH,
} from '@wardline/protocol';
import type { WipeReason } from '../redux/features/sessionSlice';
import type { ProfileFieldError } from '../services/account/auth/profileDraft';
import { MAX_PIN_ATTEMPT_COUNT } from '../services/account/lock/pinVerifier';
import type { PhoneInputError } from '../services/account/phoneNumbers/phoneNumber';
import { formatCount } from './common';

function formatCountdown(secondCount: number): string {
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}

export const welcomeText = {
  tagline:
    'Discuss patients and difficult cases with colleagues, wherever they are.',
  encryptionFeature: 'End-to-end encrypted chats and groups',
  vaultFeature: 'Clinical photos kept out of your gallery',
  lockFeature: 'Locked with a PIN that only you know',
  start: 'Get started',
  wipeTitle: 'Wardline’s data was erased from this phone',
  wipeExplanations: {
    pin_attempts: `The wrong PIN was entered ${MAX_PIN_ATTEMPT_COUNT} times. Register again with your number to reconnect with your colleagues.`,
    forgot_pin: 'Register again with your number and choose a new PIN.',
    revoked:
      'This phone’s access was withdrawn, or the account was deleted. Contact your administrator if you didn’t expect this.',
    signed_out: 'You’ve signed out. Register again whenever you’re ready.',
    account_deleted:
      'Your account and the data linked to it were deleted from the server too.',
    registration_replaced:
      'Your number was registered on another phone before setup finished here.',
    registration_cancelled: null,
  } satisfies Record<WipeReason, string | null>,
};

export const phoneEntryText = {
  title: 'Your phone number',
  description:
    'We’ll text you a 6-digit code. Only colleagues you connect with can see your number.',
  country: 'Country',
  searchCountries: 'Search by name or code',
  noCountryTitle: 'No country found',
  noCountryBody: 'Check the spelling, or search by calling code, such as +44.',
  phoneNumber: 'Phone number',
  sendCode: 'Send code',
  enterExistingCode: 'I already have a code',
  errors: {
    empty: 'Enter your phone number.',
    too_short: 'That number is too short. Check it and the country.',
    too_long: 'That number is too long. Check it and the country.',
    unknown_calling_code: 'No country has that calling code.',
    invalid: 'That doesn’t look like a phone number. Check it and the country.',
  } satisfies Record<PhoneInputError, string>,
  formatRequestLimit: (minuteCount: number) =>
    `A number can get ${MAX_CODE_REQUESTS_PER_HOUR} codes an hour. You can ask again in ${formatCount(minuteCount, 'minute')}.`,
};

export const codeEntryText = {
  title: 'Enter the code',
  code: '6-digit code',
  verify: 'Verify',
  resend: 'Resend code',
  call: 'Call me instead',
  sentNotices: {
    sms: 'A new code is on its way.',
    voice: 'Answer the call to hear your code.',
  },
  failureTitles: {
    sms: 'The text couldn’t be sent',
    voice: 'The call couldn’t be made',
  },
  failureAdvice: `A failed attempt doesn’t count towards your ${MAX_CODE_REQUESTS_PER_HOUR} codes an hour. Check the number and try again. If it keeps happening, tell your administrator.`,
  descriptions: {
    pending: (phone: string) => `We’re sending a code to ${phone}.`,
    sms: (phone: string) => `We’ve texted a code to ${phone}.`,
    voice: (phone: string) => `We’re calling ${phone}.`,
    failed: (phone: string) => `We couldn’t reach ${phone}.`,
    unknown: (phone: string) => `Use the code you received on ${phone}.`,
  },
  formatResendDelay: (secondCount: number) =>
    `No code? Ask for a new text or a call in ${formatCountdown(secondCount)}`,
  formatLockout: (minuteCount: number) =>
    `Too many wrong codes. Try again in ${formatCount(minuteCount, 'minute')}.`,
};

export const profileFormText = {
  title: 'Your profile',
  description: 'This is how colleagues will recognise you.',
  fullName: 'Full name',
  profession: 'Profession',
  specialisation: 'Specialisation (optional)',
  organisation: 'Organisation (optional)',
  isListed: 'List me in the directory',
  listedDescription:
    'Other professionals can find your profile and ask to connect. Results never show your number.',
  checkFields: 'Check the marked fields above.',
  professionRequired: 'Choose your profession.',
  errors: {
    required: 'Enter your full name.',
    too_long: `Use ${MAX_PROFILE_FIELD_LENGTH} characters or fewer.`,
    invalid: 'This has a character that can’t be saved. Type it again.',
  } satisfies Record<ProfileFieldError, string>,
};

export const pinSetupText = {
  chooseTitle: 'Choose a PIN',
  chooseHint: `These 6 digits open Wardline. Nobody can reset them, and ${MAX_PIN_ATTEMPT_COUNT} wrong tries erase your messages.`,
  confirmTitle: 'Confirm your PIN',
  confirmHint: 'Enter the same 6 digits again.',
  mismatch: 'The PINs didn’t match. Choose your PIN again.',
  chooseAgain: 'Choose a different PIN',
  creatingKeys: 'Creating your encryption keys',
  failureTitle: 'Setup didn’t finish',
};

export const cancelRegistrationText = {
  title: 'Start again?',
  body: 'What you’ve entered will be removed from this phone, and you’ll need a new code.',
  confirmLabel: 'Start again',
  cancelLabel: 'Continue setup',
};
