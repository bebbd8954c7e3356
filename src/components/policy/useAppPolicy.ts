import { useLayoutEffect } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { useServices } from '../../hooks/useServices';
import { setSupportContact } from '../../i18n';

/** Applies the parts of the policy that concern every screen. */
export function useAppPolicy(): void {
  const { appStore } = useServices();
  useScreenCaptureBlock(
    useAppSelector(state => state.policy.isCaptureAlwaysBlocked),
  );
  // A store listener runs before the render that the same change causes, whereas an effect would run after it.
  useLayoutEffect(() => {
    const applySupportContact = () =>
      setSupportContact(appStore.getState().policy.supportContact);
    // The policy can arrive before the first render.
    applySupportContact();
    return appStore.subscribe(applySupportContact);
  }, [appStore]);
}
