import FileX from 'lucide-react-native/icons/file-x';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {describeFailure} from '@/models/errors';
import {DamagedPackageError} from '@/models/handoff/DamagedPackageError';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import type {SourceFile} from '../useSourceFile';

interface ImportRefusalProps {
  file: SourceFile;
  error: unknown;
  onRetry(): unknown;
}

export function ImportRefusal({file, error, onRetry}: ImportRefusalProps) {
  const navigation = useAppNavigation();
  const isDamaged = error instanceof DamagedPackageError;
  const title = isDamaged ? error.message : 'This file could not be imported';
  const reason = isDamaged ? error.reason : describeFailure(error);
  useAnnouncement(`${title} ${reason}`);
  const advice = [
    'Your homes have not changed.',
    isDamaged && 'If the file is damaged, ask the sender for another.',
    file.isIncoming && 'Save this one in case it is the only copy.',
  ];
  return (
    <Screen
      title="Import"
      exitButton="close"
      footer={
        <>
          {file.isIncoming && (
            <Button label="Save to Files" onPress={file.saveToFiles} />
          )}
          <Button
            label={isDamaged ? 'Done' : 'Try again'}
            variant="secondary"
            onPress={isDamaged ? navigation.goBack : onRetry}
          />
        </>
      }>
      <EmptyState icon={FileX} title={title} message={reason} />
      <Notice className="mx-5" message={advice.filter(Boolean).join(' ')} />
    </Screen>
  );
}
