// Renders the launcher and notification icons of both platforms from assets/.
import sharp from 'sharp';

const BACKGROUND_PATH = 'assets/icon-background.svg';
const FOREGROUND_PATH = 'assets/icon-foreground.svg';
const LOGO_PATH = 'assets/logo.svg';
const IOS_ICON_PATH =
  'ios/Tilia/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const PIXELS_PER_DP = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const ROUNDED_MASK = Buffer.from(
  '<svg width="1024" height="1024"><rect width="1024" height="1024" rx="200"/></svg>',
);

const squareIcon = await sharp(BACKGROUND_PATH)
  .composite([{input: FOREGROUND_PATH}])
  .toBuffer();
const roundedIcon = await sharp(squareIcon)
  .composite([{input: ROUNDED_MASK, blend: 'dest-in'}])
  .toBuffer();
const whiteLogo = await sharp(LOGO_PATH).linear(0, 255).toBuffer();

// An adaptive icon's layers are 108 dp wide, and launchers show the middle 72 dp.
const ANDROID_ICONS = {
  'mipmap/ic_launcher': {input: roundedIcon, sizeDp: 44, marginDp: 2},
  'mipmap/ic_launcher_background': {
    input: BACKGROUND_PATH,
    sizeDp: 72,
    marginDp: 18,
    extendWith: 'copy',
  },
  'mipmap/ic_launcher_foreground': {
    input: FOREGROUND_PATH,
    sizeDp: 72,
    marginDp: 18,
  },
  'mipmap/ic_launcher_monochrome': {input: whiteLogo, sizeDp: 48, marginDp: 30},
  'drawable/ic_notification': {input: whiteLogo, sizeDp: 24, marginDp: 0},
};

const renderIcon = ({input, sizeDp, marginDp, extendWith}, pixelsPerDp) => {
  const margin = marginDp * pixelsPerDp;
  return sharp(input)
    .resize(sizeDp * pixelsPerDp)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
      extendWith,
    });
};

for (const [resource, icon] of Object.entries(ANDROID_ICONS)) {
  const [type, name] = resource.split('/');
  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    await renderIcon(icon, pixelsPerDp).toFile(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
    );
  }
}

// The App Store rejects an icon that has an alpha channel.
await sharp(squareIcon).removeAlpha().toFile(IOS_ICON_PATH);
await sharp(squareIcon).resize(512).toFile('assets/play-store-icon.png');
