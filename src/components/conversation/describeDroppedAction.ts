import { t } from '../../i18n';
import type {
  DroppedAction,
  DropReason,
} from '../../services/messaging/model/types';

export function describeDroppedAction(action: DroppedAction): string {
  return action === 'vote' || action === 'close_poll'
    ? t(`polls.droppedActions.${action}`)
    : t(`droppedActions.titles.${action}`);
}

export function describeDropReason(reason: DropReason): string {
  return reason === 'poll_closed'
    ? t(`polls.dropReasons.${reason}`)
    : t(`droppedActions.reasons.${reason}`);
}
