import { MAX_TEXT_LENGTH } from '../limits';
import { createTextSchema } from '../primitives';
import { defineContent } from './payloadKind';

export const messageTextSchema = createTextSchema(1, MAX_TEXT_LENGTH, {
  isMultiline: true,
});

export const textKinds = [defineContent('text', { text: messageTextSchema })];
