import Share from 'react-native-share';

export const shareSheet = {
  /** `uri` must be in the cache, the only app directory that Android's share provider covers. Cancelling resolves. */
  async shareFile({uri, mimeType}) {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },
};
