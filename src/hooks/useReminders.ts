export function useReminders() {
  // NOT_IMPLEMENTED
}
