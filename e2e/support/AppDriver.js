import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { settle } from './inspect';

/** Uses the app as a person does: by what is on the screen and what it is called. */
export class AppDriver {
  /** A pattern for console errors that the test provokes. */
  expectedErrors = undefined;

  constructor(page) {
    this.page = page;
    this.sheet = page.getByRole('dialog');
    /** What can be touched: the sheet while one is open, and otherwise the screen. */
    this.front = page.locator('#app, [aria-modal]').last();
  }

  /** A fresh install, past the disclaimer. */
  async start({ premium = false } = {}) {
    await this.page.goto('/');
    await this.tap('Continue');
    if (!premium) return expect(this.button('Overdue: 0')).toBeVisible();
    await this.goTo('Settings');
    await this.tap('Unlock Premium');
    await expect(this.text('Premium is active')).toBeVisible();
    await this.goTo('Dashboard');
  }

  /** Premium, with the dev panel's sample data or that many generated records. */
  async startWithSample(sample = 'story') {
    await this.page.goto(`/?sample=${sample}&seed=1`);
    await expect(this.button(/^Overdue:/)).toBeVisible({ timeout: 60_000 });
  }

  role(role, name) {
    return this.front.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  /** A string must match a whole element's text. */
  text(text) {
    return this.front
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  field(label) {
    return this.front.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  chip(name) {
    return this.role('radio', name).or(this.role('checkbox', name));
  }

  /** Presses buttons, one after the other. */
  async tap(...names) {
    for (const name of names) await this.button(name).first().click();
  }

  async choose(...names) {
    for (const name of names) await this.chip(name).click();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).last().fill(value);
  }

  async openTab(name) {
    await this.role('tab', name).click();
  }

  /** Backs out of any stacked screens and opens a bottom tab. */
  async goTo(name) {
    const tab = this.role('tab', name);
    await expect(async () => {
      if (await this.button('Back').isVisible()) await this.button('Back').click({ timeout: 2000 });
      await expect(tab).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50], timeout: 30_000 });
    await tab.click();
  }

  async expectToast(message) {
    await expect(this.page.getByRole('status')).toHaveText(message);
  }

  /** Ends on the new property's screen. */
  async addProperty(name = 'Sample house') {
    await this.goTo('Properties');
    await this.tap('Add property');
    await this.fill({ Name: name });
    await this.save();
  }

  async openProperty(name = 'Sample house') {
    await this.goTo('Properties');
    await this.text(name).click();
  }

  /** From a property's screen: opens the form of `kind` and fills it in. */
  async fillRecord(kind, chips, fields = {}) {
    await this.tap('Add record', kind, 'More details');
    await this.choose(...chips);
    await this.fill(fields);
  }

  /** Presses Save, gives `answers` to its questions, and waits for the form to close. */
  async save(...answers) {
    await this.tap('Save', ...answers);
    await expect(this.page.getByRole('button', { name: 'Save', exact: true })).toBeHidden();
    await settle(this.page);
  }

  async addRecord(kind, chips, fields) {
    await this.fillRecord(kind, chips, fields);
    await this.save();
  }

  /** Presses a button that opens a picker, and picks `{ name, mimeType, buffer }` files. */
  async pick(button, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(files);
  }

  /** Presses a button that shares or saves a file, and gives that file. */
  async receive(button) {
    const started = this.page.waitForEvent('download');
    await this.tap(button);
    const download = await started;
    const buffer = await readFile(await download.path());
    return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
  }

  /** Changes what the dev panel would. */
  setControls(changes) {
    return this.page.evaluate(values => void Object.assign(window.dev.controls, values), changes);
  }

  pendingAlerts() {
    return this.page.evaluate(() => window.dev.platform.notifications.pending());
  }

  photoFiles() {
    return this.page.evaluate(() => window.dev.platform.files.list('data/photos'));
  }
}
