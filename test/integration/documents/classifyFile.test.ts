import { MAX_DOCUMENT_BYTES } from '@wardline/protocol';
import { createReportPdf } from '../../../dev/headless/documents';
import { createPickedFile } from '../../../dev/standIns/documentPicker';
import { classifyFile } from '../../../src/services/features/documents/classifyFile';

const classifyBytes = (bytes, type = 'application/pdf') =>
  classifyFile(createPickedFile(new File([bytes], 'file', { type })));

test('the content decides the type, and each fault has its own cause', async () => {
  const pdf = await createReportPdf();
  expect(await classifyBytes(pdf, 'application/octet-stream')).toBe('pdf');
  expect(await classifyBytes('')).toBe('empty');
  expect(await classifyBytes(pdf.slice(0, -40))).toBe('corrupted');
  expect(await classifyBytes('<html>Sign in</html>')).toBe('corrupted');
  expect(await classifyBytes('K,6.8', 'text/csv')).toBe('not_pdf');
  expect(await classifyBytes('pixels', 'image/png')).toBe('image');
  const file = createPickedFile(new File([pdf], 'file'));
  expect(
    await classifyFile({ ...file, byteCount: MAX_DOCUMENT_BYTES + 1 }),
  ).toBe('oversized');
});

test.each([false, true])(
  'only a PDF that needs a password to open is rejected, useObjectStreams=%s',
  async useObjectStreams => {
    const classifyEncrypted = async security =>
      classifyBytes(
        await createReportPdf({
          security,
          useObjectStreams,
          paddingByteCount: 100_000,
        }),
      );
    expect(await classifyEncrypted({ ownerPassword: 'laboratory' })).toBe(
      'pdf',
    );
    expect(
      await classifyEncrypted({
        ownerPassword: 'laboratory',
        userPassword: 'ward',
      }),
    ).toBe('password_protected');
  },
);
