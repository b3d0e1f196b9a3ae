import {createHomeBuilder} from '../../dev/sample/homeBuilder';

/** A home with one zone and two objects that have no records. */
export function createBoilerHome() {
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Cellar', null, {type: 'water'});
  const boiler = builder.addObject(zone, 'Gas boiler', {kind: 'boiler'});
  const valve = builder.addObject(zone, 'Main valve', {
    kind: 'valve',
    physicalLabel: 'V1',
  });
  return {...builder, zone, boiler, valve};
}

/** The same home, with one row that references the boiler in every table that can. */
export function createDocumentedBoilerHome() {
  const home = createBoilerHome();
  const {addRow, zone, boiler, valve} = home;
  const objectId = boiler.id;
  home.addPin(home.addPhoto(zone), boiler);
  addRow('arAnchors', {
    zoneId: zone.id,
    objectId,
    transform: Array(16).fill(0),
  });
  addRow('readings', {objectId, name: 'Pressure', unit: 'bar', min: 1.125});
  addRow('connections', {fromObjectId: valve.id, toObjectId: objectId});
  addRow('documents', {
    objectId,
    title: 'Manual',
    filePath: 'media/manual.pdf',
    mime: 'application/pdf',
    addedAt: '2026-05-01T12:00:00Z',
  });
  addRow('serviceEntries', {
    objectId,
    date: '2026-05-01',
    description: 'Annual service',
    cost: '1.125',
  });
  home.addTask('Bleed radiators', '2027-02-01', {objectId});
  const checklist = addRow('checklists', {title: 'Leaving home'});
  addRow('checklistItems', {
    checklistId: checklist.id,
    text: 'Turn off',
    objectId,
  });
  return home;
}
