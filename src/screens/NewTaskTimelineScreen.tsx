import { useState } from 'react';
import { ChatPicker } from '../components/chats/ChatPicker';
import { OpenCasePicker } from '../components/tasks/OpenCasePicker';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { getMainTimeline } from '../services/messaging/model/refs';
import type { TimelineRef } from '../services/messaging/model/types';
import { Chip, ChipRow, Screen, StackHeader } from '../ui';

/** Chooses the case or conversation of a new task. */
export function NewTaskTimelineScreen({
  navigation,
}: MainScreenProps<'NewTaskTimeline'>) {
  const { caseRefs, communityIds } = useLiveQuery(
    ({ composer, conversations, handovers }) => ({
      caseRefs: handovers
        .listOpenCases()
        .filter(ref => !composer.getContentRestriction(ref.conversationId))
        .reverse(),
      communityIds: conversations.conversationIds
        .get()
        .filter(conversations.isCommunity),
    }),
    [],
  );
  const [listKind, setListKind] = useState<'case' | 'chat'>('case');
  const openForm = (timeline: TimelineRef) =>
    navigation.replace('ContentForm', { kind: 'task', timeline });

  return (
    <Screen testID="new-task-timeline-screen">
      <StackHeader title={t('tasks.form.title')} onBack={navigation.goBack} />
      {caseRefs.length > 0 && (
        <ChipRow label={t('tasks.form.title')}>
          {(['case', 'chat'] as const).map(option => (
            <Chip
              key={option}
              label={t(`tasks.form.timelineKinds.${option}`)}
              isSelected={option === listKind}
              onPress={() => setListKind(option)}
            />
          ))}
        </ChipRow>
      )}
      {listKind === 'case' && caseRefs.length > 0 ? (
        <OpenCasePicker caseRefs={caseRefs} onSelect={openForm} />
      ) : (
        <ChatPicker
          excludedIds={communityIds}
          onSelect={id => openForm(getMainTimeline(id))}
        />
      )}
    </Screen>
  );
}
