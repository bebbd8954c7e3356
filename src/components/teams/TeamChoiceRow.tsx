import MessageCircle from 'lucide-react-native/icons/message-circle';
import { t } from '../../i18n';
import { Row, type RowProps } from '../../ui';

export function TeamChoiceRow(
  props: Pick<RowProps, 'isChecked' | 'isDisabled' | 'onPress'>,
) {
  return (
    <Row
      icon={MessageCircle}
      iconColor="green"
      title={t('teams.choiceSwitch')}
      subtitle={t('teams.choiceHint')}
      control="switch"
      {...props}
    />
  );
}
