import Check from 'lucide-react-native/icons/check';
import {useController} from 'react-hook-form';

import {Field} from '@/components/form/Field';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {OBJECT_KIND_CHOICES} from '@/constant/choices';
import {OBJECT_KIND_ICONS} from '@/constant/icons';
import {useActionMenu} from '@/modals/useActionMenu';
import {OBJECT_KIND_NAMES} from '@/models/displayText';
import type {ObjectKind} from '@/models/rows';

/** The `kind` field of the enclosing form, collapsed into one button to leave room for the photo. */
export function KindButton({onMenuClosed}: {onMenuClosed(): void}) {
  const showActionMenu = useActionMenu();
  const {field} = useController<{kind: ObjectKind}>({name: 'kind'});

  async function chooseKind() {
    await showActionMenu(
      'Kind',
      OBJECT_KIND_CHOICES.map(({value, label, icon}) => ({
        label,
        icon,
        trailing: value === field.value && <Icon icon={Check} color="accent" />,
        onSelect: () => field.onChange(value),
      })),
    );
    onMenuClosed();
  }

  return (
    <Field label="Kind">
      <IconButton
        label={`Kind: ${OBJECT_KIND_NAMES[field.value]}`}
        icon={OBJECT_KIND_ICONS[field.value]}
        className="w-auto min-w-11 grow rounded-control border border-outline"
        onPress={chooseKind}
      />
    </Field>
  );
}
