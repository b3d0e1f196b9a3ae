import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** View commands cannot return a value, so calls reach a view through its `sessionId` prop. */
export interface Spec extends TurboModule {
  isWorldTrackingSupported(): boolean;
  /** Resolves with 16 numbers, or with none if the ray hits no surface. */
  raycastSurface(sessionId: string, x: number, y: number): Promise<number[]>;
  /** Resolves with false if the session has mapped too little to produce a map. */
  saveWorldMap(sessionId: string, targetPath: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HearthpinAr');
