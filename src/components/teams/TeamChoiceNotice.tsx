import Handshake from 'lucide-react-native/icons/handshake';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Notice, useConfirmation } from '../../ui';
import { TEAM_STALE_TIME_MS, useTeam } from './useTeam';

/** Shown in a team until the member has chosen. */
export function TeamChoiceNotice({
  conversationId,
}: {
  conversationId: string;
}) {
  const requestConfirmation = useConfirmation();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { team, isSaving, setChoice } = useTeam(
    conversationId,
    TEAM_STALE_TIME_MS,
  );
  if (!team?.isTeam || team.isOptedIn !== null || isKeyboardVisible) {
    return null;
  }
  return (
    <Notice
      icon={Handshake}
      text={t('teams.prompt')}
      action={{
        label: t('teams.promptAction'),
        isLoading: isSaving,
        onPress: async () =>
          setChoice(
            await requestConfirmation(
              t('teams.choiceConfirmation', { returnObjects: true }),
            ),
          ),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.sm } });
