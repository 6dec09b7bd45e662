import html2canvas from 'html2canvas-pro';

export {default as MultilineInput} from './MultilineInput';

const PHOTO_WIDTH = 1200;

const openInNewTab = async url => window.open(url, '_blank', 'noopener');

const createTextUrl = (text, type) =>
  URL.createObjectURL(new Blob([text], {type: `${type};charset=utf-8`}));

const downloadFile = (href, download) =>
  Object.assign(document.createElement('a'), {href, download}).click();

/** Resolves to null when the user cancels. */
const chooseImageFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

const convertToDataUrl = async file => {
  const bitmap = await createImageBitmap(file, {
    resizeWidth: PHOTO_WIDTH,
    resizeQuality: 'high',
  });
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.9);
};

export const shareSheet = {
  shareLink: ({url}) => openInNewTab(url),
  shareText: ({text}) => openInNewTab(createTextUrl(text, 'text/plain')),
  shareImage: openInNewTab,
  shareContact: async vCard =>
    downloadFile(createTextUrl(vCard, 'text/vcard'), 'tilia-contact.vcf'),
};

export const photoPicker = {
  pickPhoto: async () => {
    const file = await chooseImageFile();
    if (!file) {
      return null;
    }
    const fileName = `studio-photo-${Date.now()}.jpg`;
    localStorage.setItem(fileName, await convertToDataUrl(file));
    return fileName;
  },
  getPhotoUri: fileName => localStorage.getItem(fileName),
  removePhoto: async fileName => localStorage.removeItem(fileName),
};

/** Saving downloads the PNG. `localStorage.photoPermission = 'denied'` denies it. */
export const photoLibrary = {
  isSaveDenied: async () => localStorage.photoPermission === 'denied',
  saveImage: async uri => {
    if (await photoLibrary.isSaveDenied()) {
      return 'denied';
    }
    downloadFile(uri, 'tilia-card.png');
    return 'saved';
  },
};

/** html2canvas inlines computed styles into an SVG, which breaks the fills of `<use>`. */
const convertSvgToImage = svg => {
  const {width, height} = svg.getBoundingClientRect();
  svg.setAttribute('width', width);
  svg.setAttribute('height', height);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  image.style.width = `${width}px`;
  image.style.height = `${height}px`;
  svg.replaceWith(image);
};

/**
 * react-native-web draws an Image as a CSS background, which html2canvas blurs
 * at a pixel ratio above 1. The transparent `<img>` beside it stays sharp.
 */
const replaceBackgroundWithImage = image => {
  const background = image.previousElementSibling;
  image.style.objectFit = getComputedStyle(background).backgroundSize;
  image.style.opacity = 1;
  background.remove();
};

/** The transforms of a screen transition would distort a capture in place. */
const appendCopy = view => {
  const copy = view.cloneNode(true);
  Object.assign(copy.style, {position: 'fixed', top: 0, left: 0, zIndex: -1});
  document.body.append(copy);
  copy.querySelectorAll('img').forEach(replaceBackgroundWithImage);
  copy.querySelectorAll('svg').forEach(convertSvgToImage);
  return copy;
};

export const viewCapture = {
  captureView: async (view, {width, height}) => {
    await document.fonts.ready;
    const copy = appendCopy(view);
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    try {
      await html2canvas(copy, {
        canvas,
        logging: false,
        ignoreElements: element => element.id === 'root',
      });
    } finally {
      copy.remove();
    }
    return URL.createObjectURL(
      await new Promise(resolve => canvas.toBlob(resolve)),
    );
  },
  removeCapture: async uri => URL.revokeObjectURL(uri),
};
