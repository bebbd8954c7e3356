import '../../src/platform/native/installGlobals';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { DevRoot } from './DevRoot';

AppRegistry.registerComponent(appName, () => DevRoot);
