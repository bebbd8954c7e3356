import { useAppSelector } from '../../hooks/useAppSelector';
import { t } from '../../i18n';
import { Notice } from '../../ui';

export function TransferRetryNotice() {
  const cause = useAppSelector(state => state.transfer.retryCause);
  return (
    cause && (
      <Notice
        tone={cause === 'storage' ? 'danger' : 'warning'}
        text={t(`transfer.retryCauses.${cause}`)}
      />
    )
  );
}
