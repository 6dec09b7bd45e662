import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import sharp from 'sharp';
import {ANDROID_RESOURCES, resolvePath} from './support/projectFiles.mjs';

const APP_STORE_ICON_PATH = resolvePath(
  'ios/Tilia/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

describe('the icons', () => {
  it('include an App Store icon of 1024 × 1024 pixels', async () => {
    const {width, height} = await sharp(APP_STORE_ICON_PATH).metadata();

    assert.equal(width, 1024);
    assert.equal(height, 1024);
  });

  it('include an App Store icon without an alpha channel', async () => {
    const {hasAlpha} = await sharp(APP_STORE_ICON_PATH).metadata();

    assert.equal(hasAlpha, false);
  });

  // Android draws only the alpha channel, so an opaque icon appears as a square.
  it('include a transparent ic_notification for every density', async () => {
    for (const density of ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi']) {
      const iconPath = resolvePath(
        ANDROID_RESOURCES,
        `drawable-${density}/ic_notification.png`,
      );

      const {isOpaque} = await sharp(iconPath).stats();

      assert.equal(isOpaque, false, `${iconPath} is opaque.`);
    }
  });
});
