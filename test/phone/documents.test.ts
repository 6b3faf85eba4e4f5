import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents } from '../../src/lib/phone/documents';

// Files live in the in-memory disk that expo-file-system ships for Jest.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../src/lib/fonts', () => ({ FONT_FILES: { regular: 1, bold: 2 } }));
jest.mock('expo-asset', () => ({
  Asset: {
    // As in an Android release: no file until it is asked for.
    fromModule: (id: number) => ({ localUri: null, downloadAsync: async () => ({ localUri: mockCopyFont(id) }) }),
  },
}));

const PAYSLIP = { html: '<h1>قسيمة الراتب</h1>', fileName: 'payslip-2026-12.pdf' };

function writeToCache(path: string, text: string): string {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(text);
  return file.uri;
}

const mockCopyFont = (id: number) => writeToCache(`font-${id}.ttf`, `font ${id}`);
const sharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
const nativeError = (code: string) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  for (const item of new Directory(Paths.cache).list()) item.delete();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writeToCache('Print/5f0c.pdf', `%PDF ${options?.html}`),
    numberOfPages: 1,
  }));
});

test('a payslip reaches the share sheet as a PDF of that name, on A4', async () => {
  await documents.sharePdf(PAYSLIP);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: PAYSLIP.html,
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:/), { mimeType: 'application/pdf' });
  expect(sharedFile().name).toBe('payslip-2026-12.pdf');
  expect(await sharedFile().text()).toBe(`%PDF ${PAYSLIP.html}`);
});

test('sharing the same name again hands over the newer page', async () => {
  await documents.sharePdf(PAYSLIP);
  await documents.sharePdf({ ...PAYSLIP, html: 'Payslip' });

  expect(await sharedFile().text()).toBe('%PDF Payslip');
});

test('printing hands over the named PDF', async () => {
  await documents.print(PAYSLIP);

  expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\/payslip-2026-12\.pdf$/) });
});

test('closing the print sheet is no error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(nativeError('ERR_PRINT_INCOMPLETE'));

  await expect(documents.print(PAYSLIP)).resolves.toBeUndefined();
});

test('a failed print or share is an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(nativeError('ERR_PRINTING_JOB_FAILED'));
  jest.mocked(shareAsync).mockRejectedValueOnce(nativeError('ERR_SHARING_FAILED'));

  await expect(documents.print(PAYSLIP)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  await expect(documents.sharePdf(PAYSLIP)).rejects.toThrow('ERR_SHARING_FAILED');
});

test('a CSV is shared as UTF-8 with its one byte-order mark, in place of an older one', async () => {
  await documents.shareCsv({ text: '\ufeffan older, longer text', fileName: 'ledger.csv' });
  await documents.shareCsv({ text: '\ufeff1,ص', fileName: 'ledger.csv' });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/ledger\.csv$/), { mimeType: 'text/csv' });
  expect([...(await sharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x31, 0x2c, 0xd8, 0xb5]);
});

test('clearing deletes what was shared and what expo-print left, and nothing else', async () => {
  await documents.sharePdf(PAYSLIP);
  writeToCache('Print/interrupted.pdf', '%PDF');
  writeToCache('font.ttf', 'font');

  await documents.clear();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});

test('clearing works before anything was shared', async () => {
  await expect(documents.clear()).resolves.toBeUndefined();
});

test('both fonts are read as base64', async () => {
  expect(await documents.loadFonts()).toEqual({ regular: btoa('font 1'), bold: btoa('font 2') });
});
