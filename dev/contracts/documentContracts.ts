import { assertEqual, assertTrue } from './assertions';
import type { Contract } from './contract';

export const documentPickerContract: Contract = [
  {
    title: 'reports a cancelled selection',
    isInteractive: true,
    async run({ documentPicker, driver }) {
      await driver.preparePdfSelection(false);
      assertEqual(await documentPicker.pickFile(), null);
    },
  },
  {
    title: 'reads any range of the picked file, up to its end',
    isInteractive: true,
    async run({ documentPicker, driver }) {
      await driver.preparePdfSelection(true);
      const file = await documentPicker.pickFile();
      assertTrue(file !== null, 'a file is picked');
      assertEqual(file.mimeType, 'application/pdf', 'mimeType');
      assertEqual(
        String.fromCharCode(...(await file.readBytes(1, 4))),
        'PDF-',
        'header',
      );
      assertEqual(
        (await file.readBytes(file.byteCount - 3, 100)).length,
        3,
        'length of the last range',
      );
      await file.releaseFile();
    },
  },
];

export const pdfRendererContract: Contract = [
  {
    title: 'provides a component',
    run: ({ pdfRenderer }) =>
      assertEqual(typeof pdfRenderer.PdfView, 'function'),
  },
];
