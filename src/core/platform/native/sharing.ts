import { Platform } from 'react-native';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';

import type { Sharing } from '../SharingServices';

export const sharing: Sharing = {
  async sharePng(pngBase64, fileName) {
    const { success } = await Share.open({
      url: `data:image/png;base64,${pngBase64}`,
      type: 'image/png',
      // Android appends the extension to `filename`. iOS prefers `filenames` and appends none.
      filename: fileName.replace(/\.png$/, ''),
      filenames: [fileName],
      // The library's Android file provider does not cover its default, the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
    return success;
  },

  async printHtml(html, jobName) {
    const printedJobName: unknown = await RNPrint.print({ html, jobName });
    // Android resolves with the job name even if the user canceled.
    return Platform.OS === 'ios' && typeof printedJobName === 'string';
  },
};
