import Share from 'react-native-share';

export const shareSheet = {
  /** Resolves also when the user cancels. */
  shareLink: ({title, url}) =>
    Share.open({
      title,
      subject: title,
      message: title,
      url,
      failOnCancel: false,
    }),
};
