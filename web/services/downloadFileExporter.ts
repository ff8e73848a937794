import type { FileExporter } from '../../src/services/types';

/** The browser reads the object URL asynchronously, and no event reports that it has finished. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const downloadFileExporter: FileExporter = {
  async exportFile({ name, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
