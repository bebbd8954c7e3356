import type { createRecordingShareSheet } from '../../standIns/recorders';

type RecordingShareSheet = ReturnType<typeof createRecordingShareSheet>;

/** Also saves each shared PDF as a browser download, so that a developer can open it. */
export function createDownloadingShareSheet(
  shareSheet: RecordingShareSheet,
): RecordingShareSheet {
  return {
    ...shareSheet,
    async sharePdf(path) {
      const outcome = await shareSheet.sharePdf(path);
      const pdf = shareSheet.sharedPdfs.at(-1);
      if (outcome === 'shared' && pdf) {
        const href = URL.createObjectURL(
          new Blob([pdf.slice()], { type: 'application/pdf' }),
        );
        Object.assign(document.createElement('a'), {
          href,
          download: 'record.pdf',
        }).click();
        URL.revokeObjectURL(href);
      }
      return outcome;
    },
  };
}
