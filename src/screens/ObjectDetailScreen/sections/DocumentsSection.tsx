import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {SectionHeader} from '@/components/SectionHeader';
import {viewDocument} from '@/features/documents/viewDocument';
import {useServices} from '@/hooks/useServices';
import {formatCalendarDay, getCalendarDay} from '@/models/calendarDay';
import type {ObjectDocument} from '@/models/rows';

import {RecordMenuButton} from '../components/RecordMenuButton';
import {useAddDocument} from '../useAddDocument';
import {useRenameDocument} from '../useRenameDocument';

function DocumentRow({document}: {document: ObjectDocument}) {
  const services = useServices();
  const renameDocument = useRenameDocument();
  // An imported document may have no title.
  const title = document.title || 'Document';
  return (
    <ListRow
      title={title}
      subtitle={`Added ${formatCalendarDay(getCalendarDay(document.addedAt))}`}
      leading={
        <IconTile
          icon={document.mime.startsWith('image/') ? Image : FileText}
        />
      }
      onPress={() => viewDocument(services, {...document, title})}
      accessory={
        <RecordMenuButton
          table="documents"
          rowId={document.id}
          title={title}
          onEdit={() => renameDocument(document)}
        />
      }
    />
  );
}

interface DocumentsSectionProps {
  objectId: string;
  documents: readonly ObjectDocument[];
}

export function DocumentsSection({objectId, documents}: DocumentsSectionProps) {
  const addDocument = useAddDocument(objectId);
  return (
    <>
      <SectionHeader
        title="Documents"
        action={{label: 'Add document', onPress: addDocument}}
      />
      {documents.map(document => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </>
  );
}
