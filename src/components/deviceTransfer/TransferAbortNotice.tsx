import { useAppSelector } from '../../hooks/useAppSelector';
import { t } from '../../i18n';
import { Notice } from '../../ui';

/** Renders nothing unless the last transfer of this process was aborted. */
export function TransferAbortNotice() {
  const step = useAppSelector(state => state.transfer.step);
  return (
    step.kind === 'aborted' && (
      <Notice
        tone={step.reason === 'cancelled' ? 'neutral' : 'danger'}
        title={t('transfer.abortTitle')}
        text={t(`transfer.abortReasons.${step.reason}`)}
      />
    )
  );
}
