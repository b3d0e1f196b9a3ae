import {
  TransferFooter,
  type TransferFooterProps,
} from '@/modals/handoff/TransferFooter';
import type {RouteParams} from '@/navigation/routes';

import {SaveToFilesButton} from './SaveToFilesButton';

interface ImportFooterProps extends TransferFooterProps {
  file: RouteParams['Import'];
}

export function ImportFooter({file, ...footerProps}: ImportFooterProps) {
  return (
    <>
      <TransferFooter {...footerProps} />
      {file.isIncoming && (
        <SaveToFilesButton
          path={file.path}
          variant="plain"
          isCompact
          disabled={footerProps.transfer.isRunning}
        />
      )}
    </>
  );
}
