/** For the file chooser, and for the extension that file-type derives from the content. */
export const EXTENSIONS_BY_KIND = {
  image: [
    '.avif',
    '.gif',
    '.heic',
    '.heif',
    '.jfif',
    '.jpeg',
    '.jpg',
    '.png',
    '.tif',
    '.tiff',
    '.webp',
  ],
  video: ['.m4v', '.mov', '.mp4'],
};

export const VIDEO_EXPORT_HINT =
  'Export it as MP4, with H.264 video (8-bit, 4:2:0) and AAC audio.';

export const ANIMATION_MESSAGE = `Animated images do not play in the app. ${VIDEO_EXPORT_HINT}`;
