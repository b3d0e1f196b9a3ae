import {AppRegistry} from 'react-native';

import {App} from '../../App';
import {name as appName} from '../../app.json';
import {nativeServices} from '../../native-modules';
import {closeStaleConnection} from './closeStaleConnection';
import {createDevMenuBilling} from './createDevMenuBilling';

closeStaleConnection();

const services = {
  ...nativeServices,
  billing: createDevMenuBilling(nativeServices),
};

function DebugApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
