import {SIMULATED_WORLD_MAP} from '../../../dev/browser/standIns/ar/worldMap';
import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {createTransform} from '../../support/arPoses';
import {openPath} from './pathSteps';

export const SAVED_MAP_FILE = 'media/basement.armap';

/** In the simulated room the breaker is 2 m ahead, the valve 2 m behind, and the pump has no anchor. */
export function createBasement({isScanned = true} = {}) {
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Basement', null, {
    arMapFile: isScanned ? SAVED_MAP_FILE : null,
  });
  const breaker = builder.addObject(zone, 'Kitchen breaker', {
    physicalLabel: 'B1',
  });
  const valve = builder.addObject(zone, 'Garden valve', {physicalLabel: 'V1'});
  builder.addObject(zone, 'Sump pump');
  if (isScanned) {
    builder.addRow('arAnchors', {
      zoneId: zone.id,
      objectId: breaker.id,
      transform: createTransform(0, 0, -2),
    });
    builder.addRow('arAnchors', {
      zoneId: zone.id,
      objectId: valve.id,
      transform: createTransform(0.3, 0, 2),
    });
  }
  return {builder, zone};
}

/** Relaunches on the zone, with Pro. */
export async function seedArZone(
  app,
  {builder, zone} = createBasement(),
  mapText = SIMULATED_WORLD_MAP,
) {
  await app.grantPro();
  if (builder.record.zones.some(({arMapFile}) => arMapFile)) {
    await app.page.evaluate(
      ({path, text}) => window.hearthpinDev.files.writeText(path, text),
      {path: `/data/${SAVED_MAP_FILE}`, text: mapText},
    );
  }
  await app.seedHome(builder.record, {zone});
}

export async function openArSearch(app, query) {
  await openPath(app, query);
  await app.pressButton('AR search');
}

/** Presses a control of the simulated room. A step is 0.25 m and a look is 15°. */
export async function moveCamera(app, controlName, pressCount = 1) {
  for (let index = 0; index < pressCount; index++) {
    await app.pressButton(controlName);
  }
}

export async function listAnchoredNames(app) {
  const rows = await app.executeSql(
    'SELECT name FROM arAnchors JOIN objects ON objects.id = objectId ORDER BY name',
  );
  return rows.map(({name}) => name);
}
