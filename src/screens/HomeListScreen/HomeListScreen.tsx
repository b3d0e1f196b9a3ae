import {zodResolver} from '@hookform/resolvers/zod';
import House from 'lucide-react-native/icons/house';
import {useForm} from 'react-hook-form';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {TextField} from '@/components/form/TextField';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {createHome, listHomes} from '@/database/homes';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {type CloseSheet, usePresentSheet} from '@/hooks/usePresentSheet';
import {useSaveNavState} from '@/hooks/useSaveNavState';
import {FormSheet} from '@/modals/forms/FormSheet';
import {type Home, homeSchema} from '@/models/rows';
import type {RouteProps} from '@/navigation/routes';

function CreateHomeSheet({onClose}: {onClose: CloseSheet<Home>}) {
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(homeSchema.pick({name: true})),
    defaultValues: {name: ''},
  });
  return (
    <FormSheet
      title="New home"
      form={form}
      onClose={onClose}
      onSave={({name}) =>
        commitWrite(({db, clock}) => createHome(db, name, clock.getNow()))
      }>
      {submitForm => (
        <TextField
          name="name"
          label="Name"
          autoFocus
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}

// NOT_IMPLEMENTED: cards, counts, the long-press menu and import.
export function HomeListScreen({navigation}: RouteProps<'HomeList'>) {
  const homes = useDatabaseQuery(['homes'], listHomes);
  const presentSheet = usePresentSheet();
  useSaveNavState(null);
  return (
    <Screen
      title="Homes"
      exitButton="none"
      footer={
        <Button
          label="Create home"
          onPress={() =>
            presentSheet<Home>(closeSheet => (
              <CreateHomeSheet onClose={closeSheet} />
            ))
          }
        />
      }>
      {homes?.length === 0 && (
        <EmptyState
          icon={House}
          title="Map your first home"
          message="Photograph panels and valves, pin what matters, and find it again in seconds."
        />
      )}
      {homes?.map(home => (
        <ListRow
          key={home.id}
          title={home.name}
          onPress={() => navigation.push('HomeDetail', {homeId: home.id})}
        />
      ))}
    </Screen>
  );
}
