import Handshake from 'lucide-react-native/icons/handshake';
import { t } from '../../i18n';
import { Card, Row } from '../../ui';
import { useGroupStatus } from '../groups/useGroupStatus';
import { TeamChoiceRow } from './TeamChoiceRow';
import { useTeam } from './useTeam';

export function TeamCard({ conversationId }: { conversationId: string }) {
  const { canManage } = useGroupStatus(conversationId);
  const { canBeTeam, team, isUnavailable, isSaving, setTeam, setChoice } =
    useTeam(conversationId);
  if (!canBeTeam || !(canManage || team?.isTeam)) {
    return null;
  }
  return (
    <Card>
      {canManage && (
        <Row
          icon={Handshake}
          iconColor="blue"
          title={t('teams.teamSwitch')}
          subtitle={
            isUnavailable ? t('teams.unavailable') : t('teams.teamHint')
          }
          control="switch"
          isChecked={!!team?.isTeam}
          isDisabled={!team || isSaving}
          onPress={() => setTeam(!team?.isTeam)}
        />
      )}
      {team?.isTeam && (
        <TeamChoiceRow
          isChecked={!!team.isOptedIn}
          isDisabled={isSaving}
          onPress={() => setChoice(!team.isOptedIn)}
        />
      )}
    </Card>
  );
}
