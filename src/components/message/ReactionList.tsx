import { useState } from 'react';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  groupReactions,
  toggleReaction,
} from '../../services/features/reactions/reactions';
import type { MessageEntry } from '../../services/messaging/model/types';
import { AppText, Button, PersonRow } from '../../ui';

const PAGE_SIZE = 30;

interface ReactionListProps {
  message: MessageEntry;
  canRemove: boolean;
  onDidRemove: () => void;
}

/** Who reacted, with the user's own reaction first. */
export function ReactionList({
  message,
  canRemove,
  onDidRemove,
}: ReactionListProps) {
  const session = useSession();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const rows = useLiveQuery(
    services =>
      groupReactions(services, message)
        .flatMap(({ emoji, userIds }) =>
          userIds.map(userId => ({
            emoji,
            userId,
            name: services.names.getPersonName(userId),
            isOwn: userId === services.userId,
          })),
        )
        .sort((left, right) => Number(right.isOwn) - Number(left.isOwn)),
    [message],
  );
  return (
    <>
      {rows.slice(0, rowCount).map(({ emoji, userId, name, isOwn }) => (
        <PersonRow
          key={userId}
          id={userId}
          name={name}
          subtitle={isOwn ? t('names.you') : undefined}
          trailing={<AppText variant="title">{emoji}</AppText>}
          action={
            isOwn &&
            canRemove && (
              <Button
                variant="secondary"
                size="small"
                label={t('reactions.remove')}
                onPress={() => {
                  onDidRemove();
                  saveOrShowError(() =>
                    toggleReaction(session, message, emoji),
                  );
                }}
              />
            )
          }
        />
      ))}
      {rows.length > rowCount && (
        <Button
          variant="text"
          label={t('reactions.showMore', {
            hiddenCount: rows.length - rowCount,
          })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
