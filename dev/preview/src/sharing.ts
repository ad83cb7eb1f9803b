import type { SharedFile, Sharing } from '../../../apps/mobile/src/services/file-services';

function downloadFile({ uri, fileName }: SharedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const sharing: Sharing = {
  shareFile: async (file) => downloadFile(file),
  async saveFile(file) {
    downloadFile(file);
    return true;
  },
  shareText: async (text) =>
    void window.prompt('On a phone, this text goes to the share sheet.', text),
};
