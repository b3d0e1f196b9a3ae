import {version} from '../../package.json';
import {createDocumentedBoilerHome} from '../support/boilerHome';
import {expect, test} from './support/fixtures';
import {openBoiler} from './support/objectSteps';

test('shows the version of the package', async ({app}) => {
  await app.openTab('Settings');
  await expect(app.getText(`Hearthpin ${version}`)).toBeVisible();
  await app.expectAccessible();
});

test('the units setting picks the suggested units after a relaunch', async ({
  app,
  page,
}) => {
  await app.openTab('Settings');
  await app.selectChoice('Metric');
  await openBoiler(app, createDocumentedBoilerHome());
  await app.pressButton('Add reading range');
  await expect(page.getByRole('radio')).toContainText(['bar', '°C']);
});

test('a permission that was never requested can be granted', async ({app}) => {
  await app.openTab('Settings');
  await app.pressButton(/^Notifications Not asked yet/);
  await expect(app.getButton('Notifications Allowed')).toBeVisible();
});

test('a denied permission opens the system settings', async ({app, page}) => {
  await app.setSwitch('cameraPermission', 'denied');
  await app.openTab('Settings');
  const logLines = [];
  page.on('console', message => logLines.push(message.text()));
  await app.pressButton(/^Camera Off/);
  await expect.poll(() => logLines).toContain('[device] open system settings');
});
