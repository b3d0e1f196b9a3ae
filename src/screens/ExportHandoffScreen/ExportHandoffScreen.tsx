import {useAtom} from 'jotai';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {View} from 'react-native';

import {preparedByAtom} from '@/atoms/preparedBy';
import {Field} from '@/components/form/Field';
import {Input} from '@/components/form/Input';
import {HomeHeading} from '@/components/handoff/HomeHeading';
import {LargeFileNotice} from '@/components/handoff/LargeFileNotice';
import {RecordCounts} from '@/components/handoff/RecordCounts';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {exportPackage} from '@/features/handoff/exportHomes';
import {useServices} from '@/hooks/useServices';
import {TransferFooter} from '@/modals/handoff/TransferFooter';
import {useExport} from '@/modals/handoff/useExport';
import {optionalTextSchema} from '@/models/fields';
import {formatByteCount} from '@/models/handoff/limits';
import type {RouteProps} from '@/navigation/routes';

export function ExportHandoffScreen({route}: RouteProps<'ExportHandoff'>) {
  const services = useServices();
  const {snapshots, transfer, startExport} = useExport(
    'Handoff exported',
    route.params.homeId,
  );
  const [lastPreparedBy, setLastPreparedBy] = useAtom(preparedByAtom);
  const [typedText, setTypedText] = useState<string | null>(null);
  const snapshot = snapshots && (snapshots[0] ?? null);
  if (!snapshot) {
    return <UnavailableScreen data={snapshot} noun="home" />;
  }
  const {record, byteCount} = snapshot;
  const preparedByText =
    typedText ?? lastPreparedBy ?? record.home.preparedBy ?? '';

  const exportHome = () =>
    startExport(async ([currentSnapshot = snapshot], options) => {
      const preparedBy = optionalTextSchema.parse(preparedByText);
      if (typedText !== null) {
        setLastPreparedBy(preparedBy);
      }
      return exportPackage(services, currentSnapshot, preparedBy, options);
    });

  return (
    <Screen
      title="Export handoff"
      exitButton="close"
      footer={
        <TransferFooter
          transfer={transfer}
          label="Export"
          icon={Share}
          progressLabel="Packing and checking…"
          onPress={exportHome}
        />
      }>
      <View className="gap-4 px-5 pt-2">
        <HomeHeading
          name={record.home.name}
          detail={`One file of about ${formatByteCount(byteCount)}`}
        />
        <LargeFileNotice byteCount={byteCount} direction="export" />
        <Field label="Prepared by" hint="Optional. The recipient sees it.">
          <Input
            aria-label="Prepared by"
            placeholder="Your name or company"
            autoCapitalize="words"
            returnKeyType="done"
            readOnly={transfer.isRunning}
            value={preparedByText}
            onChangeText={setTypedText}
          />
        </Field>
        <Notice message="The file includes costs and serial numbers. It holds no other home, and its photos have no GPS position." />
        <RecordCounts record={record} />
      </View>
    </Screen>
  );
}
