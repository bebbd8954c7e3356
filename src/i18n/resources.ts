import type { Language } from '@wardline/protocol';
import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';

export const resources = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  es: { translation: es },
} satisfies Record<Language, unknown>;
