import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Calls `fsync`, which react-native-fs lacks, on each file in `path` and then on the directory itself. */
  flushDirectory(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileSync');
