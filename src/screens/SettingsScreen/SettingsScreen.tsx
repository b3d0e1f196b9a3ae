import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {BackupSettings} from '@/modals/handoff/BackupSettings';

import {AboutSection} from './sections/AboutSection';
import {PermissionsSection} from './sections/PermissionsSection';
import {ProSection} from './sections/ProSection';
import {UnitsSection} from './sections/UnitsSection';

export function SettingsScreen() {
  return (
    <Screen title="Settings" exitButton="none">
      <ProSection />
      <SectionHeader title="Backup" />
      <BackupSettings />
      <UnitsSection />
      <PermissionsSection />
      <AboutSection />
    </Screen>
  );
}
