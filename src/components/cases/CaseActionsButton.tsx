import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileOutput from 'lucide-react-native/icons/file-output';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { showErrorToast } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { takeCase } from '../../services/features/cases/caseOwner';
import { shareCaseAgain } from '../../services/features/cases/caseSharing';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { buildCaseSummary } from '../../services/features/cases/caseSummary';
import {
  type CaseAction,
  listCaseActions,
} from '../../services/features/cases/caseView';
import {
  ActionSheet,
  IconButton,
  type SheetAction,
  showToast,
  useConfirmation,
} from '../../ui';
import { listFormTiles } from '../payloads/contentForm';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { formatCaseSummary } from './formatCaseSummary';

/** `addContent` expands to one row for each registered form. */
type SingleAction = Exclude<CaseAction, 'addContent'>;

const ACTION_ICONS: Record<
  SingleAction,
  Pick<SheetAction, 'icon' | 'iconColor'>
> = {
  resolve: { icon: CircleCheck, iconColor: 'green' },
  reopen: { icon: RotateCcw, iconColor: 'amber' },
  correct: { icon: Pencil, iconColor: 'teal' },
  take: { icon: UserRoundCheck, iconColor: 'blue' },
  copySummary: { icon: Copy, iconColor: 'darkGrey' },
  exportRecord: { icon: FileOutput, iconColor: 'darkGrey' },
  secondOpinion: { icon: MessageSquareShare, iconColor: 'violet' },
  addToLibrary: { icon: GraduationCap, iconColor: 'indigo' },
  shareAgain: { icon: UsersRound, iconColor: 'blue' },
};

export function CaseActionsButton({ conversationId, caseId }: CaseRef) {
  const session = useSession();
  const navigation = useMainNavigation();
  const views = usePayloadViews();
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useLiveQuery(
    services => listCaseActions(services, { conversationId, caseId }),
    [caseId, conversationId],
  );

  async function runAction(action: SingleAction): Promise<void> {
    const ref = { conversationId, caseId };
    switch (action) {
      case 'resolve':
        return navigation.navigate('ContentForm', {
          kind: 'conclusion',
          timeline: ref,
        });
      case 'correct':
        return navigation.navigate('CaseCorrection', ref);
      case 'take':
        return takeCase(session, ref);
      case 'exportRecord':
        return navigation.navigate('RecordExport', ref);
      case 'addToLibrary':
        return navigation.navigate('TeachingCaseReview', ref);
      case 'secondOpinion':
        return navigation.navigate('SecondOpinionRecipient', ref);
      case 'reopen': {
        const messageId = session.composer.sendAction(conversationId, {
          kind: 'reopen_case',
          caseId,
        });
        return showToast(
          session.outbox.getItem({ conversationId, messageId }) &&
            !session.connection.isConnected()
            ? { tone: 'warning', text: t('cases.reopeningQueued') }
            : { tone: 'success', text: t('cases.reopened') },
        );
      }
      case 'copySummary': {
        const summary = await session.scheduler.runInTimeSlices(
          buildCaseSummary(session, ref),
        );
        session.platform.clipboard.copyText(
          formatCaseSummary(views, summary, session.getLocalTime().calendar),
        );
        return showToast(
          summary.syncStatus && summary.syncStatus.state !== 'synced'
            ? { tone: 'warning', text: t('cases.outdatedSummaryCopied') }
            : { tone: 'success', text: t('cases.summaryCopied') },
        );
      }
      case 'shareAgain':
        if (
          await requestConfirmation(
            t('cases.shareAgainConfirmation', { returnObjects: true }),
          )
        ) {
          const { missingCount } = await shareCaseAgain(session, ref);
          showToast({
            tone: missingCount > 0 ? 'warning' : 'success',
            text:
              missingCount > 0
                ? t('cases.sharedWithoutPhotos', { count: missingCount })
                : t('cases.sharedAgain'),
          });
        }
    }
  }

  function listRows(action: CaseAction): SheetAction[] {
    if (action !== 'addContent') {
      return [
        {
          ...ACTION_ICONS[action],
          label: t(`cases.actions.${action}`),
          onPress: () => runAction(action).catch(showErrorToast),
        },
      ];
    }
    const timeline = { conversationId, caseId };
    return listFormTiles(views).flatMap(
      ({ kind, icon, color, getCaseActionLabel, isAvailable }) =>
        getCaseActionLabel && isAvailable(timeline, session)
          ? {
              icon,
              iconColor: color,
              label: getCaseActionLabel(),
              onPress: () =>
                navigation.navigate('ContentForm', { kind, timeline }),
            }
          : [],
    );
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="filled"
        label={t('cases.actionsLabel')}
        isDisabled={actions.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={t('cases.actionsLabel')}
        actions={actions.flatMap(listRows)}
      />
    </>
  );
}
