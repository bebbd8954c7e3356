import { z } from 'zod';
import { createTextSchema } from '../primitives';
import { defineConversationAction } from './payloadKind';

export const MAX_GROUP_DESCRIPTION_LENGTH = 500;

export const groupDescriptionSchema = createTextSchema(
  0,
  MAX_GROUP_DESCRIPTION_LENGTH,
  { isMultiline: true },
);

export const groupSettingKinds = [
  defineConversationAction('set_description', {
    description: groupDescriptionSchema,
  }),
  defineConversationAction('restrict_posting', {
    isAnnouncementOnly: z.boolean(),
  }),
];
