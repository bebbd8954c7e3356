import { PAYLOAD_KINDS } from '@wardline/protocol';
import type { ScheduleEntry } from '../schedule/simulation';
import { attachments } from './attachments';
import { cases } from './cases';
import { communities } from './communities';
import type { Feature } from './feature';
import { groupSettings } from './groupSettings';
import { messages } from './messages';
import { polls } from './polls';
import { sharedState } from './sharedState';
import { tasks } from './tasks';
import { teachingLibrary } from './teachingLibrary';
import { urgency } from './urgency';

export const FEATURES: readonly Feature[] = [
  attachments,
  cases,
  communities,
  groupSettings,
  messages,
  polls,
  sharedState,
  tasks,
  teachingLibrary,
  urgency,
];

export function findGenerator(kind: string) {
  return FEATURES.map(
    ({ generators }) => generators[kind as keyof typeof generators],
  ).find(Boolean);
}

/** One operation for each registered payload kind that users send, under the kind's name, and the features' others. */
export function listFeatureOperations(): Record<string, ScheduleEntry> {
  return Object.fromEntries([
    ...PAYLOAD_KINDS.keys()
      .map(kind => [kind, findGenerator(kind)])
      .filter(([, generator]) => Array.isArray(generator)),
    ...FEATURES.flatMap(({ operations = {} }) => Object.entries(operations)),
  ]);
}
