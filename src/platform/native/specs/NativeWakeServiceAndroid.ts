import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  registerToken(wakeToken: string, socketUrl: string): Promise<void>;
  unregisterToken(): Promise<void>;
}

/** Null on iOS, for which codegen omits a module whose name ends in `Android`. */
export default TurboModuleRegistry.get<Spec>('WakeServiceAndroid');
