import { useEffect, useEffectEvent, useState } from 'react';
import { createServices, type Services } from './src/bootstrap/createServices';
import { AppProviders } from './src/components/app/AppProviders';
import type { AppConfig } from './src/config/appConfig';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Platform } from './src/platform';

interface AppProps {
  platform: Platform;
  config: AppConfig;
  /** Called once the first screen is known. */
  onReady?: (services: Services) => void;
  /** Called before `onReady`, if a migration takes long enough to show its progress. */
  onMigrationStart?: () => void;
}

export function App({ platform, config, onReady, onMigrationStart }: AppProps) {
  const [services] = useState(() => createServices(platform, config));
  const handleReady = useEffectEvent(() => onReady?.(services));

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
