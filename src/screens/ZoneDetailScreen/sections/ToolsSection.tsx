import {View} from 'react-native';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {SectionHeader} from '@/components/SectionHeader';
import {OpenArRow} from '@/modals/ar/OpenArRow';

import {usePrintActions} from '../hooks/usePrintActions';

export function ToolsSection({zoneId}: {zoneId: string}) {
  const printActions = usePrintActions(zoneId);
  return (
    <View className="pb-4">
      <SectionHeader title="Tools" />
      {printActions.map(action => (
        <ListRow
          key={action.label}
          aria-label={action.label}
          title={action.label}
          leading={<IconTile icon={action.icon} />}
          trailing={action.trailing}
          onPress={action.onSelect}
        />
      ))}
      <OpenArRow zoneId={zoneId} />
    </View>
  );
}
