export interface ArSupport {
  isWorldTrackingSupported(): boolean;
}

export interface ArViewProps {
  isActive: boolean;
}
