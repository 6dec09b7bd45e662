import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {text} from 'node:stream/consumers';
import {fileTypeFromFile} from 'file-type';
import {
  ANIMATION_MESSAGE,
  EXTENSIONS_BY_KIND,
  VIDEO_EXPORT_HINT,
} from './formats.js';
import {InvalidMediaError} from './InvalidMediaError.js';
import {BYTES_PER_MEGABYTE, MAX_MEGABYTES_BY_KIND} from './limits.js';

const REJECTIONS_BY_MIME_TYPE = {
  'image/apng': ANIMATION_MESSAGE,
  'image/svg+xml': 'SVG images are not supported. Export the drawing as PNG.',
};

const describeRejection = (mimeType = '') =>
  REJECTIONS_BY_MIME_TYPE[mimeType] ??
  (mimeType.startsWith('video/')
    ? `Many phones cannot play this kind of video. ${VIDEO_EXPORT_HINT}`
    : 'This kind of file is not supported. Upload a JPEG, PNG, WebP, HEIC, AVIF, TIFF or GIF image, or an MP4 or MOV video.');

const detectFileType = async sourcePath => {
  const fileType = await fileTypeFromFile(sourcePath);
  if (fileType && fileType.ext !== 'xml') {
    return fileType;
  }
  // file-type detects no text formats.
  const head = await text(createReadStream(sourcePath, {end: 4096}));
  return head.includes('<svg') ? {mime: 'image/svg+xml'} : {};
};

/**
 * Checks the file's content and size. Throws an InvalidMediaError.
 *
 * @returns {Promise<'image' | 'video'>}
 */
export const detectMediaKind = async sourcePath => {
  const {size} = await stat(sourcePath);
  if (size === 0) {
    throw new InvalidMediaError('This file is empty.');
  }
  const {ext, mime} = await detectFileType(sourcePath);
  const kind = Object.keys(EXTENSIONS_BY_KIND).find(candidate =>
    EXTENSIONS_BY_KIND[candidate].includes(`.${ext}`),
  );
  if (!kind) {
    throw new InvalidMediaError(describeRejection(mime));
  }
  if (size > MAX_MEGABYTES_BY_KIND[kind] * BYTES_PER_MEGABYTE) {
    throw new InvalidMediaError(
      `This ${kind} is larger than the limit of ${MAX_MEGABYTES_BY_KIND[kind]} MB.`,
    );
  }
  return kind;
};
