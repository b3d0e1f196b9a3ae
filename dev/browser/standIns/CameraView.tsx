export function CameraView() {
  // NOT_IMPLEMENTED
  return null;
}
