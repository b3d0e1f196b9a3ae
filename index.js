import {createElement} from 'react';
import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {nativeServices} from './native-modules';

const services = {...nativeServices, billing: null};

function ReleaseApp() {
  return createElement(App, {services});
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
