import {expect} from '@playwright/test';
import {DEMO_EDITOR} from '../../dev/seed/seedEditor.mjs';

/** Operates the back office as an editor would. */
export class BackOfficeDriver {
  constructor(page) {
    this.page = page;
    this.dialog = page.getByRole('dialog').last();
    this.alert = page.getByRole('alert');
    this.toast = page.locator('.toast');
    this.preview = page.getByRole('group', {name: 'Phone screen'});
  }

  async openPage(path) {
    await this.page.goto(`/admin/${path}`);
  }

  async submitSignIn(password = DEMO_EDITOR.password) {
    await this.fillFields({Email: DEMO_EDITOR.email, Password: password});
    await this.pressButton('Sign in');
  }

  /** The field of the active language, where there is one per language. */
  getField(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  pressButton(name) {
    return this.page.getByRole('button', {name, exact: true}).click();
  }

  async followLink(name) {
    await this.page.getByRole('link', {name}).first().click();
    await this.page.waitForLoadState();
  }

  getLanguageTab(name) {
    return this.page.getByRole('tab', {name});
  }

  async openLanguageTab(name) {
    if (await this.getLanguageTab(name).isHidden()) {
      await this.page.getByRole('button', {name: /^\d+ more$/}).click();
    }
    await this.getLanguageTab(name).click();
  }

  openDropdown(name) {
    return this.page.getByRole('group', {name}).getByText('Change').click();
  }

  /** Opens the item of the list at `path` whose title contains `title`. */
  async openItem(path, title) {
    await this.openPage(`${path}?q=${title}`);
    await this.followLink(title);
    await this.page.waitForURL(`/admin/${path}/*`);
  }

  /** Presses `name`, and waits until the saved page has replaced the form. */
  async saveWith(name) {
    const form = await this.page.locator('.record-form').elementHandle();
    await this.pressButton(name);
    await form.waitForElementState('hidden');
  }

  /** Opens the current page in another tab of the same browser. */
  async openSecondTab() {
    const secondTab = new BackOfficeDriver(await this.page.context().newPage());
    await secondTab.page.goto(this.page.url());
    return secondTab;
  }

  /** Presses the page's button `name`, then that of the dialog that it opens. */
  async pressAndConfirm(name) {
    await this.pressButton(name);
    await this.dialog.getByRole('button', {name, exact: true}).click();
  }

  async publishItem() {
    await this.pressAndConfirm('Publish');
    await expect(this.toast).toHaveText('Published in the app');
  }

  /** Chooses `action` in the menu of the open record. */
  async chooseAction(action) {
    await this.page.getByLabel('More actions').click();
    await this.followLink(action);
    await this.dialog.waitFor();
  }

  async unpublishItem() {
    await this.chooseAction('Unpublish');
    await this.pressButton('Unpublish');
    await expect(this.toast).toHaveText('Moved to drafts');
  }

  /** Opens the media picker with the button `name`, and uploads `file` in it. */
  async uploadInPicker(name, file) {
    await this.pressButton(name);
    await this.dialog.locator('[type="file"]').setInputFiles(file);
    await this.dialog.waitFor({state: 'detached'});
  }

  async chooseInPicker(name, fileName) {
    await this.pressButton(name);
    await this.dialog.getByRole('button', {name: fileName}).click();
  }

  async importMembers(...lines) {
    await this.getField('CSV file').setInputFiles({
      name: 'members.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\r\n')),
    });
    await this.pressButton('Import');
  }
}
