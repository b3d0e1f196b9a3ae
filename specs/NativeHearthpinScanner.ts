import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with false, and writes nothing, if the user cancels. */
  scanToPdf(targetPath: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HearthpinScanner');
