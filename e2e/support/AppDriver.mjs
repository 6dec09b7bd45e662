import {existsSync, readFileSync} from 'node:fs';

const readStrings = language => {
  const filePath = `src/i18n/locales/${language}.json`;
  return existsSync(filePath)
    ? JSON.parse(readFileSync(filePath))
    : readStrings('en');
};

/** Operates the app in the preview as a user would, in the browser's language. */
export class AppDriver {
  constructor(page, locale) {
    const [language] = locale.split('-');
    this.page = page;
    this.language = language;
    this.strings = readStrings(language);
  }

  /** Opens a fresh install and passes its first-launch screens. */
  async launch() {
    await this.page.goto('/');
    await this.pressButton(this.strings.disclaimer.accept);
    await this.pressButton(this.strings.notifications.consent.decline);
  }

  /** Finds `text` on the current screen; the screens below it stay in the document. */
  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  pressButton(name) {
    return this.page.getByRole('button', {name, exact: true}).click();
  }

  /** Presses the row or card whose text contains `text`. */
  pressRow(text) {
    return this.page.getByRole('button', {name: text}).click();
  }

  async openListItem(index) {
    await this.page
      .getByTestId('content-list')
      .getByRole('button')
      .nth(index)
      .click();
  }

  openTab(name) {
    return this.page.getByRole('tab', {name, exact: true}).last().click();
  }

  async openMoreEntry(label) {
    await this.pressButton(this.strings.more.title);
    await this.pressRow(label);
  }

  goBack() {
    return this.pressButton(this.strings.common.back);
  }

  /** The user taps a link to the server's `path` in another app. */
  receiveLink(path) {
    return this.page.evaluate(
      url => window.phone.incomingLinks.emit(url),
      new URL(path, this.page.url()).href,
    );
  }

  setAirplaneMode(isEnabled) {
    return this.page.context().setOffline(isEnabled);
  }

  returnToForeground() {
    return this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }
}
