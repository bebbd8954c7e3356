import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { NoticeCard } from '../tasks/NoticeCard';
import { TaskNotices } from '../tasks/TaskNotices';
import { TasksShortcut } from '../tasks/TasksShortcut';
import { PendingHandovers } from './PendingHandovers';
import { countOffDutyTasks } from './useHandoverOffer';

/** The top of the conversation list: Jobs, and the handovers that need attention. */
export function WorkOverview() {
  const navigation = useMainNavigation();
  const offDutyTaskCount = useLiveQuery(
    session => countOffDutyTasks(session),
    [],
  );
  return (
    <>
      <TasksShortcut />
      <PendingHandovers />
      <TaskNotices hasWarningsOnly />
      {offDutyTaskCount > 0 && (
        <NoticeCard
          tone="warning"
          icon={TriangleAlert}
          title={t('handovers.offDuty.title')}
          text={t('handovers.offDuty.body', { count: offDutyTaskCount })}
          onPress={() => navigation.navigate('NewHandover')}
        />
      )}
    </>
  );
}
