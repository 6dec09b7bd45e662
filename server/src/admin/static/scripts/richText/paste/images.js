import {createUpload} from '../mediaUploads.js';

const EMBEDDED_IMAGE_PATTERN =
  /^data:(image\/(png|jpeg|gif|webp));base64,([\w+/\s]*={0,2})$/;

// Icons, spacers and tracking pixels are at most this wide.
const MAX_DECORATION_WIDTH = 32;

const readEmbeddedImage = url => {
  const [, type, extension, base64] = EMBEDDED_IMAGE_PATTERN.exec(url) ?? [];
  if (!base64) {
    return undefined;
  }
  const bytes = Uint8Array.from(atob(base64), character =>
    character.charCodeAt(0),
  );
  return new File([bytes], `Pasted picture.${extension}`, {type});
};

/** Writes the element as the schema reads a figure, with the caption that it had. */
const replaceWithFigure = (element, data) => {
  const caption = element
    .closest('figure, .figure')
    ?.querySelector('figcaption, .caption');
  const figure = element.ownerDocument.createElement('figure');
  Object.assign(figure.dataset, data);
  figure.textContent = caption?.textContent.replace(/\s+/g, ' ').trim() ?? '';
  caption?.remove();
  element.replaceWith(figure);

  // A paragraph cannot hold a figure.
  const paragraph = figure.closest('p');
  if (paragraph) {
    const rest = element.ownerDocument.createRange();
    rest.selectNodeContents(paragraph);
    rest.setStartAfter(figure);
    const nextParagraph = paragraph.cloneNode();
    nextParagraph.append(rest.extractContents());
    paragraph.after(figure, nextParagraph);
  }
};

/**
 * Keeps the images of our own library, and those whose bytes are in the HTML.
 * The browser cannot read the others: they are on a disk or another site.
 */
export const normalizeImages = (body, {canUpload}) => {
  const uploads = [];
  let missingImageCount = 0;
  for (const element of body.querySelectorAll('img, video')) {
    const url = element.getAttribute('src')?.replace(location.origin, '') ?? '';
    const file = canUpload && readEmbeddedImage(url);
    if (/^\p{Extended_Pictographic}\P{L}*$/u.test(element.alt)) {
      element.replaceWith(element.alt);
    } else if (
      parseInt(element.getAttribute('width'), 10) <= MAX_DECORATION_WIDTH
    ) {
      element.remove();
    } else if (url.startsWith('/media/')) {
      replaceWithFigure(element, {mediaPath: url});
    } else if (file) {
      uploads.push(createUpload(file));
      replaceWithFigure(element, {uploadId: uploads.at(-1).uploadId});
    } else {
      missingImageCount++;
      element.remove();
    }
  }
  return {uploads, missingImageCount};
};
