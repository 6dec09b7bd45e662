import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {text} from 'node:stream/consumers';
import {fileTypeFromFile} from 'file-type';
import {InvalidMediaError} from './InvalidMediaError.js';
import {BYTES_PER_MEGABYTE, MAX_MEGABYTES_BY_KIND} from './limits.js';

// The keys are file-type's names for the formats that it detects.
const KINDS_BY_FORMAT = {
  jpg: 'image',
  png: 'image',
  apng: 'image',
  webp: 'image',
  mp4: 'video',
  m4v: 'video',
};

const REFUSALS_BY_FORMAT = {
  heic: 'HEIC photos are not supported. Export the photo as JPEG, or choose Settings > Camera > Formats > Most Compatible on the iPhone.',
  svg: 'SVG images are not supported. Export the drawing as PNG.',
  mov: 'QuickTime (MOV) videos are not supported. Export the video as MP4.',
};

const GENERAL_REFUSAL =
  'This kind of file is not supported. Upload a JPEG, PNG or WebP image, or an MP4 video.';

const detectFormat = async sourcePath => {
  const fileType = await fileTypeFromFile(sourcePath);
  if (fileType && fileType.ext !== 'xml') {
    return fileType.ext;
  }
  // file-type detects no text formats.
  const head = await text(createReadStream(sourcePath, {end: 4096}));
  return head.includes('<svg') ? 'svg' : undefined;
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
  const format = await detectFormat(sourcePath);
  const kind = KINDS_BY_FORMAT[format];
  if (!kind) {
    throw new InvalidMediaError(REFUSALS_BY_FORMAT[format] ?? GENERAL_REFUSAL);
  }
  if (size > MAX_MEGABYTES_BY_KIND[kind] * BYTES_PER_MEGABYTE) {
    throw new InvalidMediaError(
      `This ${kind} is larger than the limit of ${MAX_MEGABYTES_BY_KIND[kind]} MB.`,
    );
  }
  return kind;
};
