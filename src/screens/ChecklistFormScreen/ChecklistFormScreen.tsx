import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findChecklistContents} from '@/database/checklists';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useDefaultHomeId} from '@/hooks/useHomeNames';
import {createItemDraft} from '@/models/checklists/checklistForm';
import type {RouteProps} from '@/navigation/routes';

import {ChecklistForm} from './sections/ChecklistForm';

function NewChecklist() {
  const homeId = useDefaultHomeId();
  if (typeof homeId !== 'string') {
    return <UnavailableScreen data={homeId} noun="home" />;
  }
  return (
    <ChecklistForm
      initialValues={{title: '', homeId, items: [createItemDraft()]}}
    />
  );
}

function StoredChecklist({checklistId}: {checklistId: string}) {
  const contents = useDatabaseQuery(['checklistContents', checklistId], db =>
    findChecklistContents(db, checklistId),
  );
  if (!contents) {
    return <UnavailableScreen data={contents} noun="checklist" />;
  }
  const {title, homeId} = contents.checklist;
  const drafts = contents.items.map(({id, text, object}) => ({
    itemId: id,
    text,
    object,
  }));
  return (
    <ChecklistForm
      checklistId={checklistId}
      initialValues={{
        title,
        homeId,
        items: drafts.length > 0 ? drafts : [createItemDraft()],
      }}
    />
  );
}

export function ChecklistFormScreen({route}: RouteProps<'ChecklistForm'>) {
  const {checklistId} = route.params;
  return checklistId === undefined ? (
    <NewChecklist />
  ) : (
    <StoredChecklist checklistId={checklistId} />
  );
}
