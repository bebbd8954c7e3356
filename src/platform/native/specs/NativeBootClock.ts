import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot, including device sleep, during which `performance.now` pauses. */
  getElapsedTimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BootClock');
