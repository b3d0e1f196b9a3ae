import type {CodegenTypes, HostComponent, ViewProps} from 'react-native';
import {codegenNativeComponent} from 'react-native';

// Codegen cannot follow imports, so these repeat the types in src/models/ar/types.ts.
type StatusEvent = {
  tracking:
    | 'initializing'
    | 'relocalizing'
    | 'excessiveMotion'
    | 'insufficientFeatures'
    | 'normal';
  mapping: 'unavailable' | 'limited' | 'extending' | 'mapped';
};

type PoseEvent = {
  viewMatrix: CodegenTypes.Double[];
  projectionMatrix: CodegenTypes.Double[];
};

type FailureEvent = {
  failure: 'mapUnreadable' | 'sessionFailed';
};

export interface NativeProps extends ViewProps {
  /** Identifies this view in calls to the HearthpinAr module. */
  sessionId: string;
  isActive: boolean;
  /** Empty for a new map. */
  worldMapPath: string;
  onSessionStatusChange: CodegenTypes.DirectEventHandler<StatusEvent>;
  onCameraPoseChange: CodegenTypes.DirectEventHandler<PoseEvent>;
  onSessionFailure: CodegenTypes.DirectEventHandler<FailureEvent>;
}

export default codegenNativeComponent<NativeProps>(
  'HearthpinArView',
) as HostComponent<NativeProps>;
