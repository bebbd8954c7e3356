import Flag from 'lucide-react-native/icons/flag';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import type { MainStackParamList } from '../../navigation/routes/types';
import { Card, Row } from '../../ui';

export function ReportCard(subject: MainStackParamList['Report']) {
  const navigation = useMainNavigation();
  return (
    <Card>
      <Row
        icon={Flag}
        title={t(`reports.titles.${subject.subjectKind}`)}
        isDestructive
        onPress={() => navigation.navigate('Report', subject)}
      />
    </Card>
  );
}
