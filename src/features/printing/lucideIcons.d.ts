// The package declares no types for its per-icon modules.
declare module '@lucide/icons/icons/*' {
  import type {LucideIconData} from '@lucide/icons';

  const icon: LucideIconData;
  export default icon;
}
