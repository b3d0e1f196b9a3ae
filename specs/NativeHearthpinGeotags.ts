import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  findGeotaggedPaths(paths: string[]): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HearthpinGeotags');
