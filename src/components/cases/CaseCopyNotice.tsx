import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { Notice } from '../../ui';

/** For a `case` message that this device has only from the `shared_case` of `sharedBy`. */
export function CaseCopyNotice({ sharedBy }: { sharedBy: string }) {
  const name = useLiveQuery(
    ({ names }) => names.getPersonName(sharedBy),
    [sharedBy],
  );
  return <Notice tone="warning" text={t('handovers.partialCopy', { name })} />;
}
