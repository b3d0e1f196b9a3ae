export interface Device {
  getDecimalMark(): '.' | ',';
  usesMetricSystem(): boolean;
  openSystemSettings(): Promise<void>;
  triggerHapticPulse(): void;
}
