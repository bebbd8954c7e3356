import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * iOS keeps `text` on this device and removes it after `lifetimeMs`. Android has neither option, and marks it as
   * sensitive, which hides it from the clipboard preview and from keyboards that respect the flag.
   */
  copyText(text: string, lifetimeMs: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SensitiveClipboard');
