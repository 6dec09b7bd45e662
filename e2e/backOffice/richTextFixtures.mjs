import {test as baseTest, expect} from './fixtures.mjs';

export {expect};

/** Operates the rich text editor of the open language tab. */
export class RichTextDriver {
  constructor(backOffice) {
    const {page} = backOffice;
    const field = page.locator('[data-rich-text]:visible');
    this.page = page;
    this.text = field.getByRole('textbox', {name: 'Text', exact: true});
    this.notice = field.getByRole('status');
    /** Its value is what a save sends. */
    this.markdown = field.locator('textarea');
  }

  /** Types each of `inputs`, or presses it if it is in braces, such as "{Enter}". */
  async typeKeys(...inputs) {
    for (const input of inputs) {
      const key = /^\{(.+)\}$/.exec(input)?.[1];
      await (key
        ? this.page.keyboard.press(key)
        : this.page.keyboard.type(input));
      // The editor learns of a moved cursor from a later "selectionchange" event.
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
  }

  /** Pastes through the browser's clipboard. `contents` are strings or byte arrays by type. */
  async paste(contents) {
    await this.page
      .context()
      .grantPermissions(['clipboard-read', 'clipboard-write']);
    await this.text.focus();
    await this.page.evaluate(async entries => {
      const blobs = entries.map(([type, content]) => [
        type,
        new Blob([Array.isArray(content) ? new Uint8Array(content) : content], {
          type,
        }),
      ]);
      await navigator.clipboard.write([
        new ClipboardItem(Object.fromEntries(blobs)),
      ]);
    }, Object.entries(contents));
    await this.page.keyboard.press('ControlOrMeta+v');
  }

  pasteHtml(html) {
    return this.paste({'text/html': html});
  }

  async dropFile({name, mimeType, buffer}) {
    const dataTransfer = await this.page.evaluateHandle(
      file => {
        const transfer = new DataTransfer();
        transfer.items.add(
          new File([new Uint8Array(file.bytes)], file.name, {
            type: file.mimeType,
          }),
        );
        return transfer;
      },
      {name, mimeType, bytes: [...buffer]},
    );
    const {x, y} = await this.text.boundingBox();
    await this.text.dispatchEvent('drop', {
      dataTransfer,
      clientX: x + 300,
      clientY: y + 30,
    });
  }
}

export const test = baseTest.extend({
  /** The focused editor of a new newsletter. */
  editor: async ({backOffice}, use) => {
    await backOffice.openPage('newsletters/new');
    await backOffice.fillFields({Title: 'Autumn'});
    const editor = new RichTextDriver(backOffice);
    await editor.text.click();
    await use(editor);
  },
});
