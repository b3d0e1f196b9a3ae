import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import {View} from 'react-native';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {formatInstant} from '@/models/calendarDay';
import {formatRunProgress, type RunItem} from '@/models/checklists/runs';

interface RunRecordProps {
  title: string;
  finishedAt: string;
  runItems: readonly RunItem[];
}

/** The read-only view of a finished run. */
export function RunRecord({title, finishedAt, runItems}: RunRecordProps) {
  return (
    <Screen title={title}>
      <SectionHeader
        isFirst
        title={`Finished ${formatInstant(finishedAt)}`}
        hint={formatRunProgress(runItems)}
      />
      {runItems.map(({text, checked}, index) => (
        <View key={index} accessible testID="run-record-item">
          <ListRow
            title={text}
            subtitle={checked ? 'Ticked' : 'Not ticked'}
            leading={
              checked ? (
                <IconTile icon={Check} color="success" />
              ) : (
                <IconTile icon={Minus} />
              )
            }
          />
        </View>
      ))}
    </Screen>
  );
}
