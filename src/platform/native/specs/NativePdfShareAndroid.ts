import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Resolves to whether the user chose a target. react-native-share never receives the chooser's callback
   * (TargetChosenReceiver.java), so it reports a cancellation for every target that sets no activity result.
   */
  sharePdf(path: string): Promise<boolean>;
}

/** Null on iOS, for which codegen omits a module whose name ends in `Android`. */
export default TurboModuleRegistry.get<Spec>('PdfShareAndroid');
