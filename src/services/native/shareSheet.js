import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// Android's share provider reads neither Documents nor the external cache.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

const openSheet = options => Share.open({...options, failOnCancel: false});

/** The file stays until the next one is shared, since the receiving app may read it late. */
const shareFile = async ({fileName, type}, writeToPath) => {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
  await mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  await writeToPath(path);
  // With accompanying text, some apps drop the file.
  return openSheet({url: `file://${path}`, type});
};

/** Each function resolves also when the user cancels. */
export const shareSheet = {
  shareLink: ({title, url}) =>
    openSheet({title, subject: title, message: title, url}),

  shareText: ({title, text}) =>
    openSheet({title, subject: title, message: text}),

  shareImage: uri =>
    // Receiving apps cache by URI, so each image needs a new name.
    shareFile(
      {fileName: `tilia-card-${Date.now()}.png`, type: 'image/png'},
      path => copyFile(uri.replace('file://', ''), path),
    ),

  shareContact: vCard =>
    shareFile({fileName: 'tilia-contact.vcf', type: 'text/x-vcard'}, path =>
      writeFile(path, vCard, 'utf8'),
    ),
};
