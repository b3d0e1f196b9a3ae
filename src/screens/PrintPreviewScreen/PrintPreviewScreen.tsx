import Printer from 'lucide-react-native/icons/printer';

import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {readPrintContent} from '@/database/printContent';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import type {RouteProps} from '@/navigation/routes';

import {DocumentPreview} from './sections/DocumentPreview';

export function PrintPreviewScreen({
  route: {params},
}: RouteProps<'PrintPreview'>) {
  const content = useDatabaseQuery(['printContent', params], db =>
    readPrintContent(db, params),
  );
  if (!content) {
    const noun = 'objectId' in params ? 'object' : 'zone';
    return <UnavailableScreen data={content} noun={noun} />;
  }
  if (content.sections.length === 0) {
    return (
      <Screen title="Print preview">
        <EmptyState
          icon={Printer}
          title="Nothing to print yet"
          message="Add objects to this zone, then print their labels or a register of them."
        />
      </Screen>
    );
  }
  return <DocumentPreview content={content} layout={params.layout} />;
}
