import { useEffect, useEffectEvent } from 'react';
import type { Services } from './src/bootstrap/createServices';
import { AppProviders } from './src/components/app/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';

interface AppProps {
  /** Shared with the process's wake tasks and its later activities. */
  services: Services;
  /** Called once the first screen is known. */
  onReady?: () => void;
  /** Called before `onReady`, if a migration takes long enough to show its progress. */
  onMigrationStart?: () => void;
}

export function App({ services, onReady, onMigrationStart }: AppProps) {
  const handleReady = useEffectEvent(() => onReady?.());

  const handleMigrationStart = useEffectEvent(() => onMigrationStart?.());

  useEffect(() => {
    const { appStore } = services;
    const unsubscribe = appStore.subscribe(() => {
      if (appStore.getState().session.phase === 'migrating') {
        unsubscribe();
        handleMigrationStart();
      }
    });
    return unsubscribe;
  }, [services]);

  useEffect(() => {
    void services.startServices().then(() => handleReady());
    return services.stopServices;
  }, [services]);

  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
