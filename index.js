import './src/platform/native/installGlobals';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { buildVariables } from './src/config/buildVariables';
import { parseBuildConfig } from './src/config/parseBuildConfig';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { hideBootSplash } from './src/platform/native/hideBootSplash';

const config = parseBuildConfig(buildVariables);
const platform = createNativePlatform(config);

function Root() {
  return <App platform={platform} config={config} onReady={hideBootSplash} />;
}

AppRegistry.registerComponent(appName, () => Root);
