import {readFileSync} from 'node:fs';

import {HOME_TABLE_NAMES} from '@/models/homeRecord';

function createUpload(buffer, name = 'Flat.homesys') {
  return {name, mimeType: 'application/octet-stream', buffer};
}

/** Presses `buttonName` and returns the file that reaches the share sheet. */
export async function captureSharedFile(app, buttonName) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
  };
}

/** Starts on the Homes list, with Pro granted or the paywall next. */
export async function openExportSummary(app, homeName) {
  await app.getText(homeName).click();
  await app.pressButton('Export handoff');
}

export function pickZip(app, bytes, buttonName = 'Import handoff') {
  return app.chooseFiles(buttonName, createUpload(bytes));
}

/** Opens a file from another app. `appState` is `running` or `closed`. */
export function receiveZip(app, bytes, appState = 'running') {
  return app.page
    .getByLabel(`AirDrop to the ${appState} app`)
    .setInputFiles(createUpload(bytes));
}

export async function listHomeNames(app) {
  const homes = await app.executeSql('SELECT name FROM homes ORDER BY name');
  return homes.map(home => home.name);
}

/** Every table's rows, and under `files` every file's path. */
export async function readStoredData(app) {
  const data = {files: await app.listFilePaths()};
  for (const table of ['homes', ...HOME_TABLE_NAMES]) {
    data[table] = await app.executeSql(`SELECT * FROM ${table}`);
  }
  return data;
}

/** Holds every file write until the returned function is called. */
export async function pauseFileWrites(app) {
  const gate = await app.page.evaluateHandle(() => {
    const {promise, resolve} = Promise.withResolvers();
    const {createWritable} = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = function () {
      return promise.then(() => createWritable.call(this));
    };
    return {resolve};
  });
  return () => gate.evaluate(({resolve}) => resolve());
}
