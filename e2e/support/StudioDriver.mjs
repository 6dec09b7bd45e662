import {readFile} from 'node:fs/promises';

const FORMAT_LABEL_KEYS = {square: 'squarePost', portrait: 'portraitStory'};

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
    phone,
    email,
    eventIndex,
    message,
    products,
    language,
    style,
    format,
  }) {
    await this.selectOption('type', type);
    await this.fillField(this.strings.memberId.title, memberId);
    await this.fillField(this.strings.subdomain.title, subdomain);
    await this.fillField(this.strings.contact.phone, phone);
    await this.fillField(this.strings.contact.email, email);
    if (eventIndex !== undefined) {
      await this.openRow('event');
      await this.getSheetOptions()
        .filter({hasNotText: this.strings.event.noneDetail})
        .nth(eventIndex)
        .click();
      await this.waitForSheetRemoval();
    }
    await this.fillField(this.strings.message.title, message);
    if (products) {
      await this.checkProducts(products);
      await this.page.getByRole('dialog').getByRole('button').last().click();
      await this.waitForSheetRemoval();
    }
    if (language) {
      await this.openRow('language');
      await this.getSheetOptions().filter({hasText: language}).click();
      await this.waitForSheetRemoval();
    }
    await this.selectOption('style', style);
    await this.selectOption('format', FORMAT_LABEL_KEYS[format]);
  }

  async selectOption(step, value) {
    if (value) {
      await this.page
        .getByRole('radio', {name: this.strings[step][value], exact: true})
        .click();
    }
  }

  async fillField(name, text) {
    if (text) {
      const field = this.page.getByRole('textbox', {name});
      await field.fill(text);
      await field.blur();
    }
  }

  openRow(step) {
    return this.page
      .getByRole('button')
      .getByText(this.strings[step].title, {exact: true})
      .click();
  }

  getSheetOptions() {
    return this.page.getByRole('dialog').getByRole('radio');
  }

  /** A closed sheet returns the focus to its row, and that scroll would cancel a click. */
  waitForSheetRemoval() {
    return this.page.locator('[aria-modal]').waitFor({state: 'detached'});
  }

  openAdjustPhoto() {
    return this.app.pressRow(this.strings.photo.adjust);
  }

  verifySubdomain() {
    return this.app.pressButton(this.strings.subdomain.verify);
  }

  /** Opens the picker and selects products, without confirming them. */
  async checkProducts(names) {
    await this.openRow('products');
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

  /** Saves the card and returns to the editor. Resolves to the PNG. */
  async keepCard() {
    const png = await this.exportCard();
    await this.page
      .getByRole('button', {
        name: this.strings.export.save,
        exact: true,
        disabled: false,
      })
      .waitFor();
    await this.app.pressButton(this.app.strings.common.close);
    return png;
  }

  openMyCards() {
    return this.app.openTab(this.app.strings.tabs.myCards);
  }

  async openKeptCard(type) {
    await this.openMyCards();
    await this.app.pressRow(`${this.strings.type[type]}, `);
  }
}
