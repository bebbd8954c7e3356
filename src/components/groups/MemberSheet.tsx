import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { StyleSheet, View } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import type { GroupMember } from '../../services/features/groups/groupMembers';
import { spacing } from '../../theme';
import { ActionSheet, AppText, Avatar, type SheetAction } from '../../ui';
import { getPersonRowProps } from '../people/getPersonRowProps';
import { CodeCheckedPill } from '../safetyCode/CodeCheckedPill';
import { RolePill } from './RolePill';
import { useGroupStatus } from './useGroupStatus';
import type { MemberActions } from './useMemberActions';

function MemberHeader({ member }: { member: GroupMember }) {
  const { id, name, subtitle } = getPersonRowProps(member);
  return (
    <View style={styles.header}>
      <Avatar id={id} name={name} size={84} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.text}
      >
        {name}
      </AppText>
      <AppText
        variant="secondary"
        tone="secondary"
        align="center"
        style={styles.text}
      >
        {member.status === 'suspended'
          ? t('members.suspendedExplanation')
          : subtitle}
      </AppText>
      <RolePill status={member.status} />
      {member.status !== 'suspended' && (
        <CodeCheckedPill
          userId={id}
          identityPublicKey={member.identityPublicKey}
        />
      )}
    </View>
  );
}

export function MemberSheet({ actions }: { actions: MemberActions }) {
  const navigation = useMainNavigation();
  const { conversationId, selectedMember } = actions;
  const { canManage } = useGroupStatus(conversationId);

  function listActions(member: GroupMember): SheetAction[] {
    const { userId, identityPublicKey, status } = member;
    const isActive = status !== 'suspended';
    const candidates: (SheetAction | false)[] = [
      isActive && {
        label: t('members.viewProfile'),
        icon: UserRound,
        iconColor: 'blue',
        onPress: () => navigation.navigate('ColleagueProfile', { userId }),
      },
      isActive && {
        label: t('safetyCode.title'),
        icon: ShieldCheck,
        iconColor: 'teal',
        onPress: () =>
          navigation.navigate('SafetyCode', { userId, identityPublicKey }),
      },
      canManage &&
        status === 'member' && {
          label: t('members.promote'),
          icon: UserRoundCog,
          iconColor: 'violet',
          onPress: () => actions.promoteMember(userId),
        },
      canManage &&
        status === 'admin' && {
          label: t('members.demote'),
          icon: UserRoundCog,
          iconColor: 'darkGrey',
          onPress: () => actions.demoteMember(userId),
        },
      canManage && {
        label: t('members.removeOne'),
        icon: UserRoundMinus,
        isDestructive: true,
        onPress: () => actions.removeMember(userId),
      },
    ];
    return candidates.filter(action => action !== false);
  }

  return (
    <ActionSheet
      isOpen={selectedMember !== undefined}
      onClose={() => actions.selectMember(null)}
      label={t('members.sheetLabel')}
      header={selectedMember && <MemberHeader member={selectedMember} />}
      actions={selectedMember ? listActions(selectedMember) : []}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.formMargin,
  },
  text: { alignSelf: 'stretch' },
});
