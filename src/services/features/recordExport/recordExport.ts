import type { Platform } from '../../../platform';
import {
  canWriteInConversation,
  type RestrictionServices,
} from '../../messaging/conversations/sendRestriction';
import type { TimelineRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { CaseRef } from '../cases/caseStore';
import { buildCaseSummary, type CaseSummary } from '../cases/caseSummary';
import {
  buildSelectionSummary,
  type SelectionSummary,
} from '../cases/selectionSummary';
import type { SummaryDependencies } from '../cases/summaryBase';
import type { createMedia } from '../photos/media';
import type { RecordContent, RecordPdf } from './renderRecordPdf';

/** The PDF is built in memory, where each photo exists twice. */
const MAX_RECORD_PHOTO_BYTES = 50_000_000;
const WRITE_CHUNK_BYTES = 1_000_000;

/** A whole case, or selected messages of one timeline. */
export type RecordScope =
  | (CaseRef & { readonly messageIds?: undefined })
  | (TimelineRef & { readonly messageIds: readonly string[] });

export class RecordTooLargeError extends Error {
  override readonly name = 'RecordTooLargeError';

  constructor(byteCount: number) {
    super(
      `photos exceed the export limit: byteCount=${byteCount} limit=${MAX_RECORD_PHOTO_BYTES}`,
    );
  }
}

export function buildSummary(
  services: SummaryDependencies & Pick<MessagingServices, 'scheduler'>,
  scope: RecordScope,
) {
  return services.scheduler.runInTimeSlices<CaseSummary | SelectionSummary>(
    scope.messageIds
      ? buildSelectionSummary(services, scope, scope.messageIds)
      : buildCaseSummary(services, scope),
  );
}

/** The result exists only in memory. Rejects with a `RecordTooLargeError`. */
export async function createRecordPdf(
  {
    scheduler,
    media,
  }: Pick<MessagingServices, 'scheduler'> & {
    readonly media: Pick<ReturnType<typeof createMedia>, 'readPhoto'>;
  },
  content: RecordContent,
): Promise<RecordPdf> {
  const { renderRecordPdf } = await import('./renderRecordPdf');
  let byteCount = 0;
  return renderRecordPdf(scheduler, content, async ref => {
    const photo = await media.readPhoto(ref).catch(() => null);
    byteCount += photo?.jpeg.length ?? 0;
    if (byteCount > MAX_RECORD_PHOTO_BYTES) {
      throw new RecordTooLargeError(byteCount);
    }
    return photo && photo.jpeg;
  });
}

type SharingDependencies = RestrictionServices &
  Pick<
    MessagingServices,
    'composer' | 'plaintextFiles' | 'scheduler' | 'serverClock' | 'timelines'
  > & {
    readonly platform: Pick<Platform, 'shareSheet'>;
  };

/** `unannounced`: the file was shared, but the other members get no notice of it. */
type ShareOutcome = 'shared' | 'unannounced' | 'cancelled';

function announceExport(
  services: SharingDependencies,
  { conversationId, caseId, messageIds }: RecordScope,
  pdf: RecordPdf,
): ShareOutcome {
  const { composer, scheduler, serverClock, timelines, userId } = services;
  const details = {
    messageCount: messageIds?.length ?? null,
    hasPhotos: pdf.photoCount > 0,
  };
  try {
    if (canWriteInConversation(services, conversationId)) {
      composer.sendAction(conversationId, {
        kind: 'announce_export',
        caseId,
        ...details,
      });
      return 'shared';
    }
    timelines.appendNotice(
      { conversationId, caseId },
      serverClock.getEstimateMs(),
      {
        kind: 'record_exported',
        actorId: userId,
        ...details,
      },
    );
  } catch (error) {
    // The file has left the app, so the export must not be reported as failed.
    scheduler.reportUnexpectedError(error);
  }
  return 'unannounced';
}

/**
 * Opens the share sheet, unless `isAuthorized` has become false, and announces the export only once a destination is
 * chosen. No file remains when it settles.
 */
export async function shareRecordPdf(
  services: SharingDependencies,
  scope: RecordScope,
  pdf: RecordPdf,
  isAuthorized: () => boolean,
): Promise<ShareOutcome> {
  const file = await services.plaintextFiles.createFile({ extension: 'pdf' });
  try {
    for (
      let offset = 0;
      offset < pdf.bytes.length && isAuthorized();
      offset += WRITE_CHUNK_BYTES
    ) {
      await file.appendBytes(
        pdf.bytes.slice(offset, offset + WRITE_CHUNK_BYTES),
      );
    }
    if (!isAuthorized()) {
      return 'cancelled';
    }
    return await file.runWithSystemUi(async () =>
      (await services.platform.shareSheet.sharePdf(file.path)) === 'shared'
        ? announceExport(services, scope, pdf)
        : 'cancelled',
    );
  } finally {
    await file.closeFile();
  }
}
