import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { adapters } from './src/contexts/platform';
import { launch } from './src/redux/launch';

adapters.alerts.listenInBackground();

export const model = launch(adapters);

AppRegistry.registerComponent(name, () => () => <App model={model} />);
