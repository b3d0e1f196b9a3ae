export interface CameraController {
  /** Resolves with the path of a temporary file, which the caller removes. */
  capturePhoto(): Promise<string>;
}

/** The live preview. It fills its parent and is mounted only with permission granted. */
export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  onReady(controller: CameraController): void;
  onError(error: Error): void;
}
