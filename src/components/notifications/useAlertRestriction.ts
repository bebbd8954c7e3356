import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';

/** The texts and the remedy of the first system setting that prevents alerts, or null. */
export function useAlertRestriction() {
  const { notifications } = useSession();
  const restriction = useLiveQuery(
    session => session.notifications.listRestrictions()[0],
    [],
  );
  const { mutate } = useMutation({
    mutationFn: notifications.requestExemption,
    onError: error => showErrorToast(error),
  });
  if (!restriction) {
    return null;
  }
  const { actionLabel, ...texts } = t(
    `notifications.restrictions.${restriction}`,
    { returnObjects: true },
  );
  return {
    ...texts,
    action: { label: actionLabel, onPress: () => mutate(restriction) },
  };
}
