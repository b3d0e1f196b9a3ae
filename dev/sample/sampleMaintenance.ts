import dayjs from 'dayjs';

import {getCalendarDay} from '@/models/calendarDay';

import type {HomeBuilder} from './homeBuilder';

/** Item text and the name of its linked object, by checklist title. */
const CHECKLISTS = {
  'Leaving home': {
    'Close the main water valve': 'Main water shutoff',
    'Switch off the oven': 'Oven',
    'Lock the basement window': null,
  },
  'Winter preparation': {
    'Close and drain the garden tap': 'Garden tap valve',
    'Check the boiler pressure': 'Boiler',
  },
};

/** Adds readings, connections, service history, tasks and checklists to the sample home's objects. */
export function addMaintenance(
  {record, addRow, addTask}: HomeBuilder,
  now: Date,
) {
  function getObjectId(name: string): string {
    const object = record.objects.find(candidate => candidate.name === name);
    if (!object) {
      throw new Error(`The sample home has no object named "${name}"`);
    }
    return object.id;
  }
  const getRelativeDay = (dayCount: number) =>
    getCalendarDay(dayjs(now).add(dayCount, 'day').toDate());
  const boilerId = getObjectId('Boiler');

  addRow('readings', {
    objectId: boilerId,
    name: 'System pressure',
    unit: 'bar',
    min: 1,
    max: 1.5,
  });
  addRow('readings', {
    objectId: getObjectId('Flow thermometer'),
    name: 'Flow temperature',
    unit: '°C',
    min: 30,
    max: 45,
  });
  addRow('readings', {
    objectId: getObjectId('Main water shutoff'),
    name: 'Supply pressure',
    unit: 'bar',
    min: 2.5,
    max: 4,
  });

  addRow('connections', {
    fromObjectId: getObjectId('Boiler supply'),
    toObjectId: boilerId,
    note: 'Power',
  });
  addRow('connections', {
    fromObjectId: getObjectId('Gas shutoff'),
    toObjectId: boilerId,
    note: 'Gas',
  });
  addRow('connections', {
    fromObjectId: getObjectId('Main water shutoff'),
    toObjectId: boilerId,
    note: 'Switch the boiler off while the water is off',
  });

  addRow('serviceEntries', {
    objectId: boilerId,
    date: getRelativeDay(-300),
    description: 'Annual service',
    performedBy: 'Example Heating',
    cost: '140.00',
  });

  addTask('Change the filter cartridge', getRelativeDay(-4), {
    objectId: getObjectId('Sediment filter'),
    type: 'recurring',
    intervalValue: 3,
    intervalUnit: 'month',
  });
  addTask('Test the sump pump', getRelativeDay(3), {
    objectId: getObjectId('Sump pump'),
    notes: 'Pour in a bucket of water and listen for the pump.',
  });
  addTask('Service the boiler', getRelativeDay(65), {
    objectId: boilerId,
    type: 'recurring',
    intervalValue: 1,
    intervalUnit: 'year',
  });

  for (const [title, items] of Object.entries(CHECKLISTS)) {
    const checklistId = addRow('checklists', {title}).id;
    for (const [text, objectName] of Object.entries(items)) {
      addRow('checklistItems', {
        checklistId,
        text,
        objectId: objectName && getObjectId(objectName),
      });
    }
  }
}
