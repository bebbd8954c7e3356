import { createInstance } from 'i18next';
import { isolateName } from '../text/textDirection';
import * as en from './en';
import { policy } from './en/policy';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
    defaultVariables: { administrator: string };
  }
}

const i18next = createInstance();
const defaultVariables: { administrator: string } = {
  administrator: policy.administrator,
};

// With inline `resources`, `init` completes synchronously.
void i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  // No text is rendered as HTML.
  interpolation: { escapeValue: false, defaultVariables },
});
i18next.services.formatter?.add('isolate', isolateName);

/** Looks up user text in the current language, so its result must not be stored at module level. */
export const { t } = i18next;

/** Sets the `administrator` placeholder, which every text can use without passing a value. */
export function setSupportContact(supportContact: string | null): void {
  defaultVariables.administrator = supportContact
    ? t('policy.administratorWithContact', { supportContact })
    : t('policy.administrator');
}
