import Siren from 'lucide-react-native/icons/siren';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import type { TimelineRef } from '../../services/messaging/model/types';
import { type AttachmentTile, showToast } from '../../ui';
import { listFormTiles } from '../payloads/contentForm';
import { usePayloadViews } from '../payloads/usePayloadViews';

/** The attachment sheet's tiles after the photo sources: the registered forms, then urgency. */
export function useAttachmentTiles(
  timeline: TimelineRef,
  markUrgent: () => void,
): AttachmentTile[] {
  const { conversationId } = timeline;
  const session = useSession();
  const { urgency } = session;
  const navigation = useMainNavigation();
  const formTiles = listFormTiles(usePayloadViews())
    .filter(tile => tile.isAvailable(timeline, session))
    .map(({ kind, icon, color, getLabel }) => ({
      label: getLabel(),
      icon,
      color,
      onPress: () => navigation.navigate('ContentForm', { kind, timeline }),
    }));
  const urgencyTile: AttachmentTile = {
    label: t('urgency.urgent'),
    icon: Siren,
    color: 'amber',
    onPress: () =>
      urgency.canSendUrgent(conversationId)
        ? markUrgent()
        : showToast({ tone: 'warning', text: t('urgency.restricted') }),
  };
  return conversationId === NOTES_CONVERSATION_ID
    ? formTiles
    : [...formTiles, urgencyTile];
}
