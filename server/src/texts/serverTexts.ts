import type { Language } from '@wardline/protocol';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const SERVER_TEXTS: Record<Language, typeof en> = { en, de, fr, es };
