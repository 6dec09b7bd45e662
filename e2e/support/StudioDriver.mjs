import {readFile} from 'node:fs/promises';

/** Operates Studio through an AppDriver, in the browser's language. */
export class StudioDriver {
  constructor(app) {
    this.app = app;
    this.page = app.page;
    this.strings = app.strings.studio;
  }

  /** Launches the app, opens Studio and fills in the given steps. */
  async open(steps = {}) {
    await this.app.launch();
    await this.app.openTab(this.app.strings.tabs.studio);
    await this.fillSteps(steps);
  }

  async fillSteps({
    type,
    memberId,
    subdomain,
    message,
    products,
    style,
    format,
  }) {
    await this.selectOption('type', type);
    await this.fillField('memberId', memberId);
    await this.fillField('subdomain', subdomain);
    await this.fillField('message', message);
    if (products) {
      await this.checkProducts(products);
      await this.page.getByRole('dialog').getByRole('button').last().click();
    }
    await this.selectOption('style', style);
    await this.selectOption('format', format);
  }

  async selectOption(step, value) {
    if (value) {
      await this.page
        .getByRole('radio', {name: this.strings[step][value], exact: true})
        .click();
    }
  }

  getField(step) {
    return this.page.getByRole('textbox', {name: this.strings[step].title});
  }

  async fillField(step, text) {
    if (text) {
      await this.getField(step).fill(text);
      await this.getField(step).blur();
    }
  }

  verifySubdomain() {
    return this.app.pressButton(this.strings.subdomain.verify);
  }

  /** Opens the picker and selects products, without confirming them. */
  async checkProducts(names) {
    await this.app.pressButton(this.strings.products.add);
    for (const name of names) {
      await this.page.getByRole('checkbox', {name}).click();
    }
  }

  openExport() {
    return this.app.pressButton(this.strings.preview.openAndShare);
  }

  /** Saves the card on the export screen, and resolves to the PNG. */
  async saveCard() {
    const download = this.page.waitForEvent('download');
    await this.app.pressButton(this.strings.export.save);
    return readFile(await (await download).path());
  }

  async exportCard() {
    await this.openExport();
    return this.saveCard();
  }
}
