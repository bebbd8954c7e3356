import { toggleVote } from '../../src/services/features/polls/polls';
import { setHelpfulMark } from '../../src/services/features/communities/helpfulMarks';
import { queueCase } from '../headless/clinical';
import {
  createCommunity,
  joinCommunity,
  submitTeachingCase,
} from '../headless/communities';
import { syncDevices } from '../headless/scenarios';
import type { DemoDevices } from './clinicians';
import { createEcgPhoto, ECG_LABEL_COVERS } from './ecgPhoto';
import { sendReply } from './sendReply';

/** Amara is not a member, so she can find it in Discover and read a teaching case from before she joined. */
export async function createEcgCommunity({
  tomas,
  mei,
  callum,
}: Pick<DemoDevices, 'tomas' | 'mei' | 'callum'>): Promise<string> {
  const conversationId = await createCommunity(tomas, {
    name: 'ECG Club',
    specialty: 'Cardiology',
    description:
      'Tracings that made you look twice. For GPs, paramedics, nurses and anyone else who reads ECGs.',
  });
  const syncMembers = () => syncDevices(conversationId, [tomas, mei, callum]);
  await joinCommunity(tomas, conversationId, [mei, callum]);
  const { photo } = await tomas.session.media.renderDraft(
    await createEcgPhoto(),
    ECG_LABEL_COVERS,
  );
  const caseRef = await queueCase(
    tomas,
    conversationId,
    {
      title: 'Lateral T-wave inversion: strain or ischaemia?',
      question:
        'A man in his seventies, breathless on hills. Ejection systolic murmur, troponin flat. What next?',
      tags: ['ECG', 'valves'],
    },
    [{ ...photo, hasConsent: true }],
  );
  const poll = await sendReply(tomas, caseRef, {
    kind: 'poll',
    question: 'Which test first?',
    options: ['Echocardiogram', 'Exercise test'],
    isMultipleChoice: false,
  });
  const reply = await sendReply(
    callum,
    caseRef,
    'Tall R waves with asymmetric inversion look like strain. With that murmur I would not put him on a treadmill.',
  );
  await syncMembers();
  [mei, callum].forEach(({ session }) => toggleVote(session, poll, 0));
  setHelpfulMark(tomas.session, reply, true);
  await syncMembers();
  await sendReply(tomas, caseRef, {
    kind: 'conclusion',
    text: 'Severe aortic stenosis on echo. LVH with strain and a murmur needs an echo before any exercise test.',
  });
  await submitTeachingCase(tomas, caseRef);
  await syncMembers();
  return conversationId;
}
