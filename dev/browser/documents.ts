import { Asset } from 'expo-asset';
import { PAPER } from '../../src/config/paper';
import { FONT_FILES } from '../../src/lib/fonts';
import type { Documents, PageFile } from '../../src/types/device';

export const documents: Documents = {
  loadFonts: async () => ({ regular: await fetchAsset(FONT_FILES.regular), bold: await fetchAsset(FONT_FILES.bold) }),
  print: (page) => openPrintDialog(page, 'print'),
  sharePdf: (page) => openPrintDialog(page, 'pdf'),

  async shareCsv({ text, fileName }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  clear: async () => removePageFrame(),
};

async function fetchAsset(moduleId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}.`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** The frame stays until the next one, so that a browser test can read what was handed over. */
async function openPrintDialog({ html, fileName }: PageFile, action: 'print' | 'pdf'): Promise<void> {
  removePageFrame();
  const frame = document.createElement('iframe');
  Object.assign(frame, { srcdoc: html, title: fileName, inert: true });
  Object.assign(frame.dataset, { fileName, action });
  // With `display: none` the page would not be laid out, and so would load no font.
  frame.style.cssText = `position: fixed; top: 0; width: ${PAPER.width}pt; height: ${PAPER.height}pt; visibility: hidden`;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

function removePageFrame() {
  document.querySelector('iframe[data-file-name]')?.remove();
}
