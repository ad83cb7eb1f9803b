import type { FilePicker } from '../../../apps/mobile/src/services/file-services';

export const filePicker: FilePicker = {
  async pickFiles({ contentTypes, allowsMultiple = false }) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: contentTypes.join(','),
      multiple: allowsMultiple,
      hidden: true,
    });
    document.body.append(input);
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    input.remove();
    return [...(input.files ?? [])].map((file) => ({
      uri: URL.createObjectURL(file),
      fileName: file.name,
      contentType: file.type,
      sizeBytes: file.size,
    }));
  },
};
