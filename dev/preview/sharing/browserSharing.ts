import type { Sharing } from '../../../src/core/platform/SharingServices';

export const browserSharing: Sharing = {
  async sharePng(pngBase64, fileName) {
    const link = document.createElement('a');
    link.href = `data:image/png;base64,${pngBase64}`;
    link.download = fileName;
    link.click();
    return true;
  },

  async printHtml(html, jobName) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.title = jobName;
    frame.srcdoc = html;
    await new Promise(resolve => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
    // Like Android, a browser does not report whether the user printed.
    return false;
  },
};
