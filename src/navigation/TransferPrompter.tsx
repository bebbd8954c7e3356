import Smartphone from 'lucide-react-native/icons/smartphone';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { type ConfirmationOptions, useConfirmation } from '../ui';
import type { MainNavigationRef } from './useBannerNavigation';

/**
 * While the user is on another screen, a transfer must not close the session under a draft or a recording.
 * This asks first, and also reports an abort.
 */
export function TransferPrompter({
  navigationRef,
}: {
  navigationRef: MainNavigationRef;
}) {
  const { deviceTransfer } = useServices();
  const requestConfirmation = useConfirmation();
  const step = useAppSelector(state => state.transfer.step);
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const isTransferShown = useSyncExternalStore(
    useCallback(
      listener => navigationRef.addListener('state', listener),
      [navigationRef],
    ),
    () =>
      navigationRef.isReady() &&
      navigationRef.getCurrentRoute()?.name === 'TransferSource',
  );
  const isWorking = !isLocked && !isTransferShown;

  const offerTransferScreen = useEffectEvent(
    async (options: ConfirmationOptions) => {
      if (await requestConfirmation({ ...options, icon: Smartphone })) {
        navigationRef.navigate('TransferSource');
      }
    },
  );

  useEffect(
    () => (isWorking ? deviceTransfer.holdFinalStep() : undefined),
    [deviceTransfer, isWorking],
  );

  useEffect(() => {
    if (isWorking && step.kind === 'held') {
      void offerTransferScreen(
        t('transfer.finalStepConfirmation', { returnObjects: true }),
      );
    } else if (isWorking && step.kind === 'aborted') {
      deviceTransfer.dismissOutcome();
      void offerTransferScreen({
        title: t('transfer.abortTitle'),
        body: t(`transfer.abortReasons.${step.reason}`),
        confirmLabel: t('transfer.retry'),
        cancelLabel: t('transfer.dismiss'),
      });
    }
  }, [deviceTransfer, isWorking, step]);

  return null;
}
