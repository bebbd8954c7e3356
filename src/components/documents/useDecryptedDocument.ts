import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useServices';
import type { PdfFault } from '../../services/features/documents/inspectPdf';
import { PlaintextFileClosedError } from '../../services/infrastructure/plaintextFiles/plaintextFiles';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';

export type DocumentFault = PdfFault | 'not_stored' | 'write_failed';

/** Keeps a plaintext file of the stored document while the component is mounted. `onRevoke` reports its early deletion. */
export function useDecryptedDocument(ref: AttachmentRef, onRevoke: () => void) {
  const { documents, plaintextFiles, scheduler } = useSession();
  const [result, setResult] = useState<{
    path?: string;
    fault?: DocumentFault;
  }>({});

  useEffect(() => {
    const creation = plaintextFiles.createFile({ extension: 'pdf', onRevoke });
    creation
      .then(async file => {
        const fault = await documents.decryptDocument(ref, file);
        setResult(fault ? { fault } : { path: file.path });
      })
      .catch((error: unknown) => {
        if (!(error instanceof PlaintextFileClosedError)) {
          scheduler.reportUnexpectedError(error);
          setResult({ fault: 'write_failed' });
        }
      });
    // A rejection is handled above.
    return () =>
      void creation.then(
        file => file.closeFile(),
        () => {},
      );
  }, [documents, onRevoke, plaintextFiles, ref, scheduler]);

  return result;
}
