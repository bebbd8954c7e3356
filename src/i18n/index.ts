import type { Language } from '@wardline/protocol';
import { createInstance } from 'i18next';
import { isolateName } from '../text/textDirection';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
    strictKeyChecks: true;
    defaultVariables: { administrator: string };
  }
}

const i18next = createInstance();
const defaultVariables: { administrator: string } = {
  administrator: resources.en.translation.policy.administrator,
};

// With inline `resources`, `init` and `changeLanguage` complete synchronously.
void i18next.init({
  lng: 'en',
  fallbackLng: 'en',
  resources,
  // No text is rendered as HTML.
  interpolation: { escapeValue: false, defaultVariables },
});
i18next.services.formatter?.add('isolate', isolateName);

/** Looks up user text in the current language, so its result must not be stored at module level. */
export const { t } = i18next;

export const getTextLanguage = () => i18next.language as Language;

/** `supportContact` is part of the `administrator` placeholder, which every text can use without passing a value. */
export function configureTexts(
  language: Language,
  supportContact: string | null = null,
): void {
  void i18next.changeLanguage(language);
  defaultVariables.administrator = supportContact
    ? t('policy.administratorWithContact', { supportContact })
    : t('policy.administrator');
}
