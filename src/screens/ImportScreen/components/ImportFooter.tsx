import {Button} from '@/components/Button';
import {
  TransferFooter,
  type TransferFooterProps,
} from '@/modals/handoff/TransferFooter';

import type {SourceFile} from '../useSourceFile';

interface ImportFooterProps extends TransferFooterProps {
  file: SourceFile;
}

export function ImportFooter({file, ...footerProps}: ImportFooterProps) {
  return (
    <>
      <TransferFooter {...footerProps} />
      {file.isIncoming && (
        <Button
          label="Save to Files"
          variant="plain"
          isCompact
          disabled={footerProps.transfer.isRunning}
          onPress={file.saveToFiles}
        />
      )}
    </>
  );
}
