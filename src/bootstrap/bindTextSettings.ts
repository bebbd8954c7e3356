import isEqual from 'fast-deep-equal';
import { configureTexts } from '../i18n';
import { type AppStore, selectLanguage } from '../redux/store';

/** Must be the first subscriber of `appStore`, so that renders and live queries find `t` already configured. */
export function bindTextSettings(appStore: AppStore): void {
  let appliedSettings: unknown;
  function applySettings(): void {
    const state = appStore.getState();
    const settings = [
      selectLanguage(state),
      state.policy.supportContact,
    ] as const;
    if (!isEqual(settings, appliedSettings)) {
      appliedSettings = settings;
      configureTexts(...settings);
    }
  }
  applySettings();
  appStore.subscribe(applySettings);
}
