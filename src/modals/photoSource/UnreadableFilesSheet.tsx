import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Sheet} from '@/components/Sheet';
import {formatCount} from '@/models/displayText';

interface UnreadableFilesSheetProps {
  fileNames: readonly string[];
  addedCount: number;
  onClose(): void;
}

export function UnreadableFilesSheet({
  fileNames,
  addedCount,
  onClose,
}: UnreadableFilesSheetProps) {
  return (
    <Sheet
      title={
        addedCount > 0
          ? `${formatCount(addedCount, 'photo')} added, ${fileNames.length} skipped`
          : 'No photo was added'
      }
      onDismiss={onClose}
      footer={<Button label="OK" onPress={onClose} />}>
      <View className="gap-3 px-5">
        <Notice
          tone="danger"
          message={fileNames
            .map(name => `“${name}” could not be read as a picture.`)
            .join('\n')}
        />
        <AppText className="text-muted">
          A picture that is damaged, or still downloading from iCloud, cannot be
          added. Open it in Photos, then try again.
        </AppText>
      </View>
    </Sheet>
  );
}
