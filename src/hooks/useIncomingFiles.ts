export function useIncomingFiles() {
  // NOT_IMPLEMENTED
}
