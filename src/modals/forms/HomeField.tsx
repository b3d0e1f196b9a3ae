import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import {useController} from 'react-hook-form';

import {PickerField} from '@/components/form/PickerField';
import {Icon} from '@/components/Icon';
import {getVisibleHomeName, useHomeNames} from '@/hooks/useHomeNames';
import {useActionMenu} from '@/modals/useActionMenu';

interface HomeFieldProps {
  hint?: string;
  /** Called after a different home is chosen. */
  onHomeChange(): void;
}

/** Edits the form's `homeId`. It is hidden when there is only one home. */
export function HomeField({hint, onHomeChange}: HomeFieldProps) {
  const {field} = useController<{homeId: string}>({name: 'homeId'});
  const homeNames = useHomeNames();
  const showMenu = useActionMenu();
  const homeName = getVisibleHomeName(homeNames, field.value);
  if (!homeNames || homeName === undefined) {
    return null;
  }

  const actions = [...homeNames].map(([homeId, name]) => ({
    label: name,
    icon: House,
    trailing: homeId === field.value && <Icon icon={Check} color="accent" />,
    onSelect() {
      if (homeId !== field.value) {
        field.onChange(homeId);
        onHomeChange();
      }
    },
  }));
  return (
    <PickerField
      label="Home"
      valueText={homeName}
      hint={hint}
      onPress={() => showMenu('Choose a home', actions)}
    />
  );
}
