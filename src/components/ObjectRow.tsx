import {OBJECT_KIND_ICONS} from '@/constant/icons';
import type {HomeObject} from '@/models/rows';

import {IconTile} from './IconTile';
import {LabelChip} from './LabelChip';
import {ListRow, type ListRowProps} from './ListRow';

interface ObjectRowProps extends Partial<ListRowProps> {
  object: Pick<HomeObject, 'name' | 'physicalLabel' | 'kind' | 'emergency'>;
}

export function ObjectRow({object, ...props}: ObjectRowProps) {
  return (
    <ListRow
      title={object.name}
      leading={
        <IconTile
          icon={OBJECT_KIND_ICONS[object.kind]}
          color={object.emergency ? 'danger' : 'ink'}
        />
      }
      trailing={
        object.physicalLabel === null ? null : (
          <LabelChip label={object.physicalLabel} />
        )
      }
      {...props}
    />
  );
}
