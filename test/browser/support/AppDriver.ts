import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Locators and set-up steps that every browser test shares. String names match exactly. */
export class AppDriver {
  /** Console errors that the test causes on purpose. */
  readonly allowedErrors: RegExp[] = [];

  constructor(readonly page: Page) {}

  /** Also relaunches: stored data is kept. */
  async launchApp() {
    await this.page.goto('/');
    await this.page.getByRole('main').getByRole('button').first().waitFor();
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  getHeading(name) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  /** Ignores screens that are covered by another screen or a sheet. */
  getText(text) {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async selectChoice(name) {
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Presses a button that opens the file chooser, and chooses `files`. */
  async chooseFiles(buttonName, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooser).setFiles(files);
  }

  /** Stores `record`, then relaunches on the Homes list, or on `zone` and `photo` if given. */
  async seedHome(record, {zone = null, photo = null} = {}) {
    await this.page.evaluate(
      json => window.hearthpinDev.seedHome(JSON.parse(json)),
      JSON.stringify(record),
    );
    if (zone) {
      await this.setStoredValue('navState', {
        homeId: record.home.id,
        zoneIds: [zone.id],
        photoId: photo?.id ?? null,
      });
    }
    await this.launchApp();
  }

  async loadSampleHome() {
    await this.page.evaluate(() => window.hearthpinDev.loadSampleHome());
    await this.launchApp();
  }

  /** Takes effect at the next launch, so call it before `seedHome`. */
  async grantPro() {
    const entitlement = {
      isPro: true,
      expiresAt: null,
      checkedAt: new Date().toISOString(),
    };
    await this.setStoredValue('localBilling.entitlement', entitlement);
    await this.setStoredValue('entitlement', entitlement);
  }

  async setStoredValue(key, value) {
    await this.page.evaluate(
      entry => localStorage.setItem(entry.key, JSON.stringify(entry.value)),
      {key, value},
    );
  }

  async setSwitch(name, value) {
    await this.page.evaluate(
      entry => window.hearthpinDev.setSwitch(entry.name, entry.value),
      {name, value},
    );
  }

  executeSql(sql, parameters = []) {
    return this.page.evaluate(
      query => window.hearthpinDev.executeSql(query.sql, query.parameters),
      {sql, parameters},
    );
  }

  listFilePaths() {
    return this.page.evaluate(() => window.hearthpinDev.listFilePaths());
  }

  async expectAccessible() {
    const {violations} = await new AxeBuilder({page: this.page}).analyze();
    const seriousViolations = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => ({
        id,
        nodes: nodes.map(node => node.html.slice(0, 300)),
      }));
    expect(seriousViolations).toEqual([]);
  }
}
