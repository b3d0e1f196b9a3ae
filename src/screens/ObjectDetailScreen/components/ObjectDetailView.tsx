import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import type {ObjectDetail} from '@/database/objects/objectDetail';
import type {ServiceEntry} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {ConnectionsSection} from '../sections/ConnectionsSection';
import {DocumentsSection} from '../sections/DocumentsSection';
import {ModelSection} from '../sections/ModelSection';
import {ReadingsSection} from '../sections/ReadingsSection';
import {ServiceEntryRow, ServiceLogHeader} from '../sections/ServiceLogSection';
import {SummarySection} from '../sections/SummarySection';
import {TasksSection} from '../sections/TasksSection';
import {ObjectHeaderActions} from './ObjectHeaderActions';

/** The scroll offset at which the header takes over the object's name. */
const NAME_SCROLL_OFFSET = 80;

function renderServiceEntry({item}: {item: ServiceEntry}) {
  return <ServiceEntryRow entry={item} />;
}

/** The service log can be long, so it comes last and the other sections are its list header. */
export function ObjectDetailView({detail}: {detail: ObjectDetail}) {
  const navigation = useAppNavigation();
  const [isNameInHeader, setIsNameInHeader] = useState(false);
  const {object} = detail;
  const objectId = object.id;
  return (
    <Screen
      title={isNameInHeader ? object.name : ''}
      isScrollable={false}
      headerActions={<ObjectHeaderActions object={object} />}
      footer={
        <Button
          label="Show path"
          onPress={() => navigation.push('Path', {objectId})}
        />
      }>
      <FlashList
        drawDistance={LIST_DRAW_DISTANCE}
        data={detail.serviceEntries}
        renderItem={renderServiceEntry}
        keyExtractor={entry => entry.id}
        // Anchoring to a row would scroll the screen whenever a section above it grows.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingBottom: 16}}
        onScroll={({nativeEvent}) =>
          setIsNameInHeader(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
        ListHeaderComponent={
          <>
            <SummarySection detail={detail} />
            <ReadingsSection objectId={objectId} readings={detail.readings} />
            <ConnectionsSection detail={detail} />
            <ModelSection object={object} />
            <DocumentsSection
              objectId={objectId}
              documents={detail.documents}
            />
            <TasksSection objectId={objectId} tasks={detail.openTasks} />
            <ServiceLogHeader objectId={objectId} />
          </>
        }
      />
    </Screen>
  );
}
