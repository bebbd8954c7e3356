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
}

export function App({ platform, config, onReady }: AppProps) {
  const [services] = useState(() => createServices(platform, config));
  const handleReady = useEffectEvent(() => onReady?.(services));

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
