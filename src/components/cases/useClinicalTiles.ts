import ChartBar from 'lucide-react-native/icons/chart-bar';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Siren from 'lucide-react-native/icons/siren';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import type { TimelineRef } from '../../services/messaging/model/types';
import { showToast } from '../../ui';
import type { AttachmentTile } from '../composer/AttachmentSheet';

/** The attachment sheet's tiles other than photos. A thread holds no case, and "My notes" has nobody to ask. */
export function useClinicalTiles(
  { conversationId, caseId }: TimelineRef,
  markUrgent: () => void,
): AttachmentTile[] {
  const { urgency } = useSession();
  const navigation = useMainNavigation();
  const hasRecipients = conversationId !== NOTES_CONVERSATION_ID;
  const tiles: (AttachmentTile | false)[] = [
    !caseId && {
      label: t('cases.case'),
      icon: ClipboardPlus,
      color: 'accent',
      onPress: () => navigation.navigate('NewCase', { conversationId }),
    },
    hasRecipients && {
      label: t('polls.poll'),
      icon: ChartBar,
      color: 'teal',
      onPress: () => navigation.navigate('NewPoll', { conversationId, caseId }),
    },
    hasRecipients && {
      label: t('urgency.urgent'),
      icon: Siren,
      color: 'amber',
      onPress: () =>
        urgency.canSendUrgent(conversationId)
          ? markUrgent()
          : showToast({ tone: 'warning', text: t('urgency.restricted') }),
    },
  ];
  return tiles.filter(tile => tile !== false);
}
