import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAPER } from '../../config/paper';
import type { Documents, PageFile } from '../../types/device';
import { FONT_FILES } from '../fonts';
import { toUtf8 } from './utf8';

const SHARED_FOLDER = 'Documents';
/** Where expo-print writes. A PDF stays there if the app is closed before it is moved. */
const PRINT_FOLDER = 'Print';

const PAGE_SETUP = {
  width: PAPER.width,
  height: PAPER.height,
  // eslint-disable-next-line no-restricted-syntax -- iOS ignores `@page`, and takes margins only by physical side.
  margins: { top: PAPER.margin, right: PAPER.margin, bottom: PAPER.margin, left: PAPER.margin },
  // Android would otherwise scale the page's text by the phone's font size.
  textZoom: 100,
};

export const documents: Documents = {
  async loadFonts() {
    const [regular, bold] = await Promise.all([readAsset(FONT_FILES.regular), readAsset(FONT_FILES.bold)]);
    return { regular, bold };
  },

  async print(page) {
    // Given HTML, Android's print dialog ignores the paper size, and neither platform names the job.
    const { uri } = await renderPdf(page);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintCancelled(error)) throw error;
    }
  },

  async sharePdf(page) {
    const { uri } = await renderPdf(page);
    await shareAsync(uri, { mimeType: 'application/pdf' });
  },

  async shareCsv({ text, fileName }) {
    const file = sharedFile(fileName);
    // As bytes, so that no native string conversion can drop the byte-order mark.
    file.write(toUtf8(text));
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },

  async clear() {
    for (const name of [SHARED_FOLDER, PRINT_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};

/** In an Android release an asset is a resource with no path, until `downloadAsync` copies it to a file. */
async function readAsset(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`The asset ${name} has no file.`);
  return new File(localUri).base64();
}

async function renderPdf({ html, fileName }: PageFile): Promise<File> {
  const rendered = await printToFileAsync({ html, ...PAGE_SETUP });
  const file = sharedFile(fileName);
  await new File(rendered.uri).move(file, { overwrite: true });
  return file;
}

/** It outlives the share sheet, because the app that receives it on Android may read it later. */
function sharedFile(fileName: string): File {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, fileName);
}

/** iOS rejects when its print sheet is closed without printing. */
function isPrintCancelled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
