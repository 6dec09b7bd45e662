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

  // Unlike navigator.clipboard, a "copy" handler writes HTML without parsing it.
  async pasteText(text, type = 'text/plain') {
    await this.page.evaluate(
      data => {
        const writeClipboard = event => {
          event.preventDefault();
          event.stopPropagation();
          event.clipboardData.setData(data.type, data.text);
        };
        document.addEventListener('copy', writeClipboard, {
          capture: true,
          once: true,
        });
        document.execCommand('copy');
      },
      {type, text},
    );
    await this.text.press('ControlOrMeta+v');
  }

  pasteHtml(html) {
    return this.pasteText(html, 'text/html');
  }

  async pastePng(buffer) {
    await this.page.context().grantPermissions(['clipboard-write']);
    await this.page.evaluate(
      bytes => {
        const blob = new Blob([new Uint8Array(bytes)], {type: 'image/png'});
        return navigator.clipboard.write([
          new ClipboardItem({[blob.type]: blob}),
        ]);
      },
      [...buffer],
    );
    await this.text.press('ControlOrMeta+v');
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
