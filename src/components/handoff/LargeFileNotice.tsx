import {formatByteCount, LARGE_PACKAGE_BYTES} from '@/models/handoff/limits';

import {Notice} from '../Notice';

const MESSAGES = {
  export:
    'It will take a while, and it is too large for most mail and messaging apps. Use AirDrop or Save to Files.',
  import:
    'It will take a while and use a lot of space. Keep Hearthpin open until it finishes.',
};

interface LargeFileNoticeProps {
  byteCount: number;
  direction: keyof typeof MESSAGES;
}

/** Renders nothing for a file of ordinary size. */
export function LargeFileNotice({byteCount, direction}: LargeFileNoticeProps) {
  return (
    byteCount > LARGE_PACKAGE_BYTES && (
      <Notice
        tone="warning"
        title={`This file is larger than ${formatByteCount(LARGE_PACKAGE_BYTES)}`}
        message={MESSAGES[direction]}
      />
    )
  );
}
