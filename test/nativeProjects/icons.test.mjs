import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import sharp from 'sharp';
import {ANDROID_RESOURCES, resolvePath} from './support/projectFiles.mjs';

describe('the icons', () => {
  it('include an App Store icon of 1024 pixels without alpha', async () => {
    const iconPath = resolvePath(
      'ios/Tilia/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    const {width, height, hasAlpha} = await sharp(iconPath).metadata();

    assert.deepEqual(
      {width, height, hasAlpha},
      {width: 1024, height: 1024, hasAlpha: false},
    );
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
