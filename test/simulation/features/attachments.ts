import { randomBytes } from 'node:crypto';
import { createUniquePhoto } from '../environment/photos';
import { createLabel } from '../model/history';
import { defineUserOperation } from '../schedule/simulation';
import { listTimelineChoices } from './choices';
import type { Feature } from './feature';
import { requestPayload } from './requests';

const MAX_FILE_BYTES = 20_000;

const sendPhotos = defineUserOperation(
  listTimelineChoices,
  (context, timeline) => {
    const { session, random } = context;
    const label = createLabel();
    const photos = Array.from({ length: random.getInteger(1, 2) }, () =>
      createUniquePhoto(random.getInteger(100, MAX_FILE_BYTES)),
    );
    const files = photos.map(photo => photo.jpeg);
    return requestPayload(
      context,
      { ...timeline, kind: 'photo', label, files },
      () =>
        session.media.sendContentWithPhotos(
          timeline,
          { kind: 'photo', text: label },
          photos,
        ),
    );
  },
);

const sendDocument = defineUserOperation(
  listTimelineChoices,
  (context, timeline) => {
    const label = createLabel();
    const file = randomBytes(context.random.getInteger(1, MAX_FILE_BYTES));
    return requestPayload(
      context,
      { ...timeline, kind: 'document', label, files: [file] },
      () =>
        context.session.documents.sendDocument(
          timeline,
          {
            byteCount: file.length,
            readBytes: async (offset, length) =>
              file.subarray(offset, offset + length),
          },
          { fileName: 'report.pdf', text: label },
        ),
    );
  },
);

const sendVoiceNote = defineUserOperation(
  listTimelineChoices,
  (context, timeline) => {
    const file = randomBytes(context.random.getInteger(1, MAX_FILE_BYTES));
    return requestPayload(
      context,
      { ...timeline, kind: 'voice', files: [file] },
      () =>
        context.session.sendWithAttachments(timeline, { kind: 'voice' }, [
          { plaintext: file, metadata: { durationMs: 1000, waveform: [50] } },
        ]),
    );
  },
);

export const attachments: Feature = {
  generators: {
    photo: [10, sendPhotos],
    document: [5, sendDocument],
    voice: [5, sendVoiceNote],
  },
};
