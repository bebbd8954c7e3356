import './src/platform/native/installGlobals';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createServices } from './src/bootstrap/createServices';
import { createNotificationFormatter } from './src/components/app/notificationFormatter';
import { buildVariables } from './src/config/buildVariables';
import { parseBuildConfig } from './src/config/parseBuildConfig';
import { t } from './src/i18n';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { hideBootSplash } from './src/platform/native/hideBootSplash';
import { requestLocalNetworkAccess } from './src/platform/native/systemServices';

const config = parseBuildConfig(buildVariables);
const platform = createNativePlatform(config);
const services = createServices(platform, config, createNotificationFormatter);

function handleReady() {
  hideBootSplash();
  requestLocalNetworkAccess(
    t('app.localNetworkRationale', { returnObjects: true }),
  ).catch(platform.crashReporter.reportError);
}

function Root() {
  return (
    <App
      services={services}
      onReady={handleReady}
      onMigrationStart={hideBootSplash}
    />
  );
}

AppRegistry.registerComponent(appName, () => Root);
