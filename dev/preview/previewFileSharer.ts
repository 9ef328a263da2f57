import type { FileSharer } from '../../src/services/device';

export const previewFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, contents }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
