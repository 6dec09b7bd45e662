import Share from 'react-native-share';

/** Each function resolves also when the user cancels. */
export const shareSheet = {
  shareLink: ({title, url}) =>
    Share.open({
      title,
      subject: title,
      message: title,
      url,
      failOnCancel: false,
    }),

  /** Sends the PNG at `uri` alone: with accompanying text, some apps drop it. */
  shareImage: uri =>
    Share.open({url: uri, type: 'image/png', failOnCancel: false}),
};
