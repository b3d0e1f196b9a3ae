import {ScrollView, View} from 'react-native';

import {Button, type ButtonProps} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ProgressBar} from '@/components/ProgressBar';
import {describeFailure} from '@/models/errors';

import type {Transfer} from './useTransfer';

export interface TransferFooterProps extends ButtonProps {
  transfer: Transfer;
  progressLabel: string;
}

/** The start button keeps its position while the transfer runs, so that a double tap cannot hit Cancel. */
export function TransferFooter({
  transfer,
  progressLabel,
  disabled,
  ...buttonProps
}: TransferFooterProps) {
  return (
    <>
      {transfer.error !== null && (
        <ScrollView
          tabIndex={0}
          className="max-h-60"
          alwaysBounceVertical={false}>
          <Notice tone="danger" message={describeFailure(transfer.error)} />
        </ScrollView>
      )}
      {transfer.fraction !== null && (
        <View className="flex-row items-center gap-4 pb-1">
          <View className="flex-1">
            <ProgressBar label={progressLabel} fraction={transfer.fraction} />
          </View>
          <Button
            label="Cancel"
            variant="secondary"
            isCompact
            onPress={transfer.cancelTransfer}
          />
        </View>
      )}
      <Button disabled={disabled || transfer.isRunning} {...buttonProps} />
    </>
  );
}
