export function useEntitlementRefresh() {
  // NOT_IMPLEMENTED
}
