import {useQuery} from '@tanstack/react-query';
import {ActivityIndicator, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Screen} from '@/components/Screen';
import {listHomes} from '@/database/homes';
import {inspectArchive} from '@/features/handoff/inspectArchive';
import {usePalette} from '@/hooks/usePalette';
import {useServices} from '@/hooks/useServices';
import {useTransfer} from '@/modals/handoff/useTransfer';
import {DamagedPackageError} from '@/models/handoff/DamagedPackageError';
import type {RouteProps} from '@/navigation/routes';

import {ImportRefusal} from './sections/ImportRefusal';
import {PackagePreview} from './sections/PackagePreview';
import {RestoreList} from './sections/RestoreList';
import {useSourceFile} from './useSourceFile';

export function ImportScreen({route: {params}}: RouteProps<'Import'>) {
  const {path} = params;
  const services = useServices();
  const palette = usePalette();
  const transfer = useTransfer();
  const file = useSourceFile(params, transfer);
  const {data, error, refetch} = useQuery({
    queryKey: ['inspectArchive', path],
    queryFn: async ({signal}) => ({
      content: await inspectArchive(services, path, signal),
      storedHomes: await listHomes(services.db),
    }),
    // A later file may arrive under the same path.
    gcTime: 0,
    refetchOnWindowFocus: false,
    structuralSharing: false,
  });

  // A failed media checksum shows only once the import is running.
  const refusal =
    transfer.error instanceof DamagedPackageError ? transfer.error : error;
  if (refusal) {
    return <ImportRefusal file={file} error={refusal} onRetry={refetch} />;
  }
  if (!data) {
    return (
      <Screen title="" exitButton="close">
        <View className="grow items-center justify-center gap-3">
          <ActivityIndicator aria-hidden color={palette.accent} />
          <AppText className="text-muted">Reading the file…</AppText>
        </View>
      </Screen>
    );
  }
  const sectionProps = {file, transfer, storedHomes: data.storedHomes};
  return data.content.kind === 'package' ? (
    <PackagePreview content={data.content} {...sectionProps} />
  ) : (
    <RestoreList content={data.content} {...sectionProps} />
  );
}
