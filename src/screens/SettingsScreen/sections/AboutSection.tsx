import {useAtomValue} from 'jotai';

import {deviceBackupChoiceAtom} from '@/atoms/settings';
import {AppText} from '@/components/AppText';
import {SectionHeader} from '@/components/SectionHeader';

import appConfig from '../../../../app.json';

export function AboutSection() {
  const isBackedUp = useAtomValue(deviceBackupChoiceAtom) === 'included';
  const storageLocation = isBackedUp
    ? 'on this iPhone and in its own backup'
    : 'only on this iPhone, so deleting the app deletes them';
  return (
    <>
      <SectionHeader
        title="Your data"
        hint={`Your homes, photos and documents are stored ${storageLocation}. Hearthpin has no account or server, and sends nothing unless you export or share it.`}
      />
      <AppText className="px-5 pt-4 text-center text-caption text-muted">
        {`Hearthpin ${appConfig.version}`}
      </AppText>
    </>
  );
}
