import {buildImage} from '../../server/test/support/factories.js';
import {readSample} from '../../server/test/support/mediaSamples.js';
import {test as baseTest, expect} from '../support/fixtures.mjs';
import {BackOfficeDriver} from './BackOfficeDriver.mjs';

export {expect};

export const PHOTO_FILE = {
  name: 'meadow.jpg',
  mimeType: 'image/jpeg',
  buffer: await buildImage({width: 800, height: 450}).jpeg().toBuffer(),
};

export const buildSampleFile = name => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: readSample(name),
});

export const test = baseTest.extend({
  /** A signed-in editor at a desktop computer, beside the phone of `app`. */
  backOffice: async ({browser}, use) => {
    const context = await browser.newContext({
      viewport: {width: 1280, height: 832},
      isMobile: false,
      hasTouch: false,
    });
    const page = await context.newPage();
    const backOffice = new BackOfficeDriver(page);
    await backOffice.openPage('');
    await backOffice.submitSignIn();
    await page.waitForURL('/admin/newsletters');
    await use(backOffice);

    await context.close();
  },

  /** A German phone that has subscribed to every notification topic. */
  device: async ({request}, use) => {
    const url = '/devices/subscribed-phone';
    await request.put(`${url}/prefs`, {
      failOnStatusCode: true,
      data: {
        consent: true,
        topics: {news: true, events: true, advice: true},
        quietEnabled: false,
        quietStart: '22:00',
        quietEnd: '07:00',
        lang: 'de',
        timeZone: 'Europe/Berlin',
      },
    });
    await use({
      fetchNotificationTitles: async () => {
        const response = await request.get(`${url}/notifications`);
        return (await response.json()).items.map(({title}) => title);
      },
    });
  },
});
