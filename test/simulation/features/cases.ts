import type { Session } from '../../../src/bootstrap/session';
import { EMPTY_CASE_FORM } from '../../../src/services/features/cases/caseForm';
import { shareCaseAgain } from '../../../src/services/features/cases/caseSharing';
import type { CaseRef } from '../../../src/services/features/cases/caseStore';
import {
  type CaseAction,
  getCaseView,
} from '../../../src/services/features/cases/caseView';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import type { MessageEntry } from '../../../src/services/messaging/model/types';
import { createUniquePhoto } from '../environment/photos';
import { createLabel } from '../model/history';
import type { DisplayedState } from '../model/observation';
import {
  type ActionContext,
  defineUserOperation,
} from '../schedule/simulation';
import {
  canPostContent,
  listCaseChoices,
  listConversationChoices,
} from './choices';
import type { Feature } from './feature';
import {
  defineMessageAction,
  requestAction,
  requestContent,
  requestPayload,
} from './requests';

export const createDetails = (title: string) => ({
  ...EMPTY_CASE_FORM,
  tags: [],
  title,
});

const defineCaseOperation = (
  action: CaseAction,
  runAction: (context: ActionContext, ref: CaseRef) => unknown,
) =>
  defineUserOperation(context => listCaseChoices(context, action), runAction);

const postCase = defineUserOperation(
  context =>
    listConversationChoices(context).filter(conversationId =>
      canPostContent(context, conversationId),
    ),
  (context, conversationId) => {
    const label = createLabel();
    const photos = context.random.getBoolean() ? [createUniquePhoto(100)] : [];
    const files = photos.map(photo => photo.jpeg);
    return requestPayload(
      context,
      { conversationId, kind: 'case', label, files },
      () =>
        context.session.media.sendContentWithPhotos(
          getMainTimeline(conversationId),
          { kind: 'case', details: createDetails(label) },
          photos,
        ),
    );
  },
);

const correctCase = defineMessageAction('edit', ['case'], () => {
  const text = createLabel();
  return { text, details: createDetails(text) };
});

const resolveCase = defineCaseOperation('resolve', (context, ref) =>
  requestContent(context, ref, text => ({ kind: 'conclusion', text })),
);

const reopenCase = defineCaseOperation(
  'reopen',
  (context, { conversationId, caseId }) =>
    requestAction(context, conversationId, { kind: 'reopen_case', caseId }),
);

const shareCase = defineCaseOperation('shareAgain', (context, ref) =>
  requestPayload(context, { ...ref, kind: 'case', files: null }, () =>
    shareCaseAgain(context.session, ref),
  ),
);

const announceExport = defineCaseOperation(
  'exportRecord',
  (context, { conversationId, caseId }) =>
    requestAction(context, conversationId, {
      kind: 'announce_export',
      caseId,
      messageCount: null,
      hasPhotos: false,
    }),
);

function listCaseStates(session: Session, ref: CaseRef): DisplayedState[] {
  const { cases, gaps, timelines } = session;
  const { status, caseMessage, conclusion } = getCaseView(session, ref);
  if (status !== 'open' && status !== 'resolved') {
    return [];
  }
  const createState = (
    values: DisplayedState['values'],
    message?: MessageEntry,
  ) => ({
    subjectType: 'case',
    subjectId: ref.caseId,
    values,
    isMarked:
      gaps.isStateOutOfDate(ref) ||
      (!!message && gaps.isEntryOutOfDate(message)),
  });
  return [
    createState({ status }),
    caseMessage &&
      createState({ title: caseMessage.content.details.title }, caseMessage),
    conclusion &&
      createState(
        { conclusionText: conclusion.text },
        timelines.findMessage(
          ref.conversationId,
          cases.getCase(ref)!.conclusionMessageId!,
        ),
      ),
  ].filter(state => state !== null);
}

export const cases: Feature = {
  generators: {
    case: [7, postCase, [0, 0.7]],
    conclusion: [9, resolveCase],
    reopen_case: [5, reopenCase],
    announce_export: [4, announceExport],
  },
  operations: { correct_case: [3, correctCase], share_case: [5, shareCase] },

  listStates: (session, conversationId) =>
    session.cases
      .listCases(conversationId)
      .flatMap(ref => listCaseStates(session, ref)),
};
