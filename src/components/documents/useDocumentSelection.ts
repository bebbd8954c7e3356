import {
  MAX_DOCUMENT_BYTES,
  MAX_FILE_NAME_LENGTH,
  trimInput,
} from '@wardline/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { PickedFile } from '../../platform';
import {
  classifyFile,
  type FileFault,
  MAX_PICKED_IMAGE_BYTES,
} from '../../services/features/documents/classifyFile';
import {
  ImageDecodeError,
  type PhotoDraft,
} from '../../services/features/photos/photoRenderer';
import { truncateText } from '../../text/truncation';

/** Recipients see it, so it is in no language. */
const DEFAULT_FILE_NAME = 'Wardline.pdf';

function getDisplayName({ name }: PickedFile): string {
  return (
    truncateText(
      trimInput(name.replace(/\p{Cc}/gu, ' ')).trim(),
      MAX_FILE_NAME_LENGTH - 1,
    ) || DEFAULT_FILE_NAME
  );
}

function describeFault(fault: FileFault, file: PickedFile): string {
  return t(`documents.form.faults.${fault}`, {
    fileName: getDisplayName(file),
    limit: formatFileSize(
      fault === 'oversized_image' ? MAX_PICKED_IMAGE_BYTES : MAX_DOCUMENT_BYTES,
    ),
  });
}

/** Opens the system picker on mount. A PDF becomes `selection`, an image goes to `onImage`, and any other file sets `errorText`. */
export function useDocumentSelection(onImage: (draft: PhotoDraft) => void) {
  const { media, platform, scheduler } = useSession();
  const navigation = useMainNavigation();
  const [selection, setSelection] = useState<{
    file: PickedFile;
    fileName: string;
  } | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const pendingRead = useRef<Promise<unknown>>(null);

  async function importImage(file: PickedFile): Promise<void> {
    try {
      const draft = await media.renderDraft(
        await file.readBytes(0, file.byteCount),
      );
      if (navigation.isFocused()) {
        onImage(draft);
      }
    } catch (error) {
      if (!(error instanceof ImageDecodeError)) {
        throw error;
      }
      setErrorText(
        t('documents.form.faults.undecodable_image', {
          fileName: getDisplayName(file),
        }),
      );
    }
  }

  async function importFile(file: PickedFile): Promise<void> {
    let isSelected = false;
    try {
      const result = await classifyFile(file);
      if (result === 'pdf') {
        isSelected = true;
        setSelection({ file, fileName: getDisplayName(file) });
      } else if (result === 'image') {
        await importImage(file);
      } else {
        setErrorText(describeFault(result, file));
      }
    } finally {
      if (!isSelected) {
        await file.releaseFile();
      }
    }
  }

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    setErrorText(null);
    try {
      const file = await platform.documentPicker.pickFile();
      if (file) {
        // The user meant to replace the selection, so it must not be sent if `file` is rejected.
        setSelection(null);
        await importFile(file);
      }
    } catch {
      // Not reported, because a native error's message contains the file name.
      setErrorText(t('documents.form.faults.unreadable'));
    } finally {
      setIsPicking(false);
    }
  }

  const pickFirstFile = useEffectEvent(() => void pickFile());
  useEffect(() => pickFirstFile(), []);
  useEffect(
    () => () =>
      scheduler.runInBackground(async () => {
        await Promise.allSettled([pendingRead.current]);
        await selection?.file.releaseFile();
      }),
    [scheduler, selection],
  );

  return {
    selection,
    errorText,
    isPicking,
    pickFile,
    /** Keeps the file readable until `task` settles, even if the user leaves the form. */
    retainFile: <Result>(task: Promise<Result>) => (pendingRead.current = task),
  };
}
