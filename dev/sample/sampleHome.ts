import type {Point, Size} from '@/models/geometry';
import type {HomeObject, Photo, Zone} from '@/models/rows';

import {createHomeBuilder, type HomeBuilder} from './homeBuilder';
import {
  BASEMENT_POSITIONS,
  BASEMENT_REGIONS,
  BASEMENT_SIZE,
  drawBasement,
} from './pictures/basement';
import {
  drawManifold,
  getLoopValvePosition,
  MANIFOLD_GAUGE_POSITION,
  MANIFOLD_SIZE,
} from './pictures/manifold';
import {
  drawPanel,
  getBreakerPosition,
  MAIN_BREAKER_POSITION,
  PANEL_SIZE,
} from './pictures/panel';
import {
  drawWaterEntry,
  WATER_ENTRY_POSITIONS,
  WATER_ENTRY_SIZE,
} from './pictures/waterEntry';
import {addMaintenance} from './sampleMaintenance';

const CIRCUIT_PURPOSES = {
  'Kitchen sockets': 'Fridge, microwave and counter sockets',
  'Living room': 'Wall sockets and television',
  Dishwasher: 'Dishwasher and waste disposal',
  'Dining room': 'Sockets and pendant light',
  Oven: 'Built-in oven',
  'Hall and stairs': 'Lights and doorbell',
  Hob: 'Induction hob',
  'Main bedroom': 'Sockets and lights',
  'Kitchen lights': 'Ceiling and under-cabinet lights',
  'Second bedroom': 'Sockets and lights',
  'Washing machine': 'Laundry socket',
  Bathroom: 'Lights, fan and shaver socket',
  Dryer: 'Tumble dryer',
  Study: 'Desk sockets and router',
  'Boiler supply': 'Boiler and manifold actuators',
  'Smoke alarms': 'All linked alarms',
  'Sump pump supply': 'Socket above the sump',
  Garage: 'Door opener and bench sockets',
  'Basement lights': 'Ceiling lights',
  Garden: 'Patio socket and path lights',
  Freezer: 'Chest freezer in the garage',
  Loft: 'Light and ventilation unit',
  'Car charger': 'Driveway charger',
  Spare: null,
};
const HEATED_ROOMS = [
  'Kitchen',
  'Living room',
  'Hall',
  'Bathroom',
  'Bedroom',
  'Study',
];

/** `position` is in pixels of `photo`. */
function addPinnedObject(
  builder: HomeBuilder,
  photo: Photo,
  position: Point,
  fields: Partial<HomeObject>,
): HomeObject {
  const object = builder.addRow('objects', {zoneId: photo.zoneId, ...fields});
  builder.addPin(photo, object, {
    x: position.x / photo.width,
    y: position.y / photo.height,
  });
  return object;
}

function addBreakers(builder: HomeBuilder, photo: Photo) {
  addPinnedObject(builder, photo, MAIN_BREAKER_POSITION, {
    name: 'Main breaker',
    physicalLabel: 'MAIN',
    kind: 'breaker',
    emergency: true,
    purpose: 'Cuts power to the whole house',
    locationNote: 'Top of the panel. Push it firmly to the left.',
  });
  Object.entries(CIRCUIT_PURPOSES).forEach(([name, purpose], index) =>
    addPinnedObject(builder, photo, getBreakerPosition(index), {
      name,
      purpose,
      physicalLabel: `B${index + 1}`,
      kind: 'breaker',
    }),
  );
}

function addHeatingLoops(builder: HomeBuilder, photo: Photo) {
  HEATED_ROOMS.forEach((room, index) =>
    addPinnedObject(builder, photo, getLoopValvePosition(index), {
      name: `${room} loop`,
      physicalLabel: `H${index + 1}`,
      kind: 'valve',
      purpose: 'Underfloor heating',
    }),
  );
  addPinnedObject(builder, photo, MANIFOLD_GAUGE_POSITION, {
    name: 'Flow thermometer',
    kind: 'sensor',
  });
}

function addWaterFittings(builder: HomeBuilder, photo: Photo) {
  const {mainValve, gardenValve, meter, filter} = WATER_ENTRY_POSITIONS;
  addPinnedObject(builder, photo, mainValve, {
    name: 'Main water shutoff',
    physicalLabel: 'V1',
    kind: 'valve',
    emergency: true,
    purpose: 'Stops all water to the house',
    locationNote:
      'Red lever below the meter. Turn it a quarter turn, across the pipe.',
  });
  addPinnedObject(builder, photo, gardenValve, {
    name: 'Garden tap valve',
    physicalLabel: 'V2',
    kind: 'valve',
    purpose: 'Isolates the outside tap',
  });
  addPinnedObject(builder, photo, meter, {name: 'Water meter', kind: 'sensor'});
  addPinnedObject(builder, photo, filter, {
    name: 'Sediment filter',
    physicalLabel: 'F1',
    kind: 'filter',
    model: '10-inch, 20 micron',
  });
}

function addBasementEquipment(builder: HomeBuilder, photo: Photo) {
  const {boiler, gasValve, sumpPump} = BASEMENT_POSITIONS;
  addPinnedObject(builder, photo, boiler, {
    name: 'Boiler',
    kind: 'boiler',
    purpose: 'Heating and hot water',
    manufacturer: 'Example Heating',
    model: 'Combi 28',
    serial: '0042-7781',
    installedOn: '2022-09-14',
  });
  addPinnedObject(builder, photo, gasValve, {
    name: 'Gas shutoff',
    physicalLabel: 'G1',
    kind: 'valve',
    emergency: true,
    purpose: 'Stops gas to the boiler',
    locationNote: 'Yellow lever under the boiler.',
  });
  addPinnedObject(builder, photo, sumpPump, {
    name: 'Sump pump',
    kind: 'pump',
    locationNote: 'Under the round lid in the floor.',
  });
}

export function createSampleHome(now: Date) {
  const builder = createHomeBuilder('Sample house', {
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
  const svgByPhotoId: Record<string, string> = {};

  function addDrawnPhoto(zone: Zone, size: Size, svg: string): Photo {
    const photo = builder.addPhoto(zone, size);
    svgByPhotoId[photo.id] = svg;
    return photo;
  }

  const basement = builder.addZone('Basement', null, {type: 'utility_room'});
  const panel = builder.addZone('Main panel', basement, {
    type: 'electrical_panel',
  });
  const manifold = builder.addZone('Heating manifold', basement, {
    type: 'cabinet',
  });
  const waterEntry = builder.addZone('Water entry', basement, {type: 'water'});

  const basementPhoto = addDrawnPhoto(basement, BASEMENT_SIZE, drawBasement());
  builder.addRegion(basementPhoto, panel, BASEMENT_REGIONS.panel);
  builder.addRegion(basementPhoto, manifold, BASEMENT_REGIONS.manifold);
  builder.addRegion(basementPhoto, waterEntry, BASEMENT_REGIONS.waterEntry);

  addBasementEquipment(builder, basementPhoto);
  addBreakers(builder, addDrawnPhoto(panel, PANEL_SIZE, drawPanel()));
  addHeatingLoops(
    builder,
    addDrawnPhoto(manifold, MANIFOLD_SIZE, drawManifold()),
  );
  addWaterFittings(
    builder,
    addDrawnPhoto(waterEntry, WATER_ENTRY_SIZE, drawWaterEntry()),
  );
  addMaintenance(builder, now);
  return {record: builder.record, svgByPhotoId};
}
