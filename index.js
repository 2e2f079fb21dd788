import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createHttpClient} from './src/api/httpClient';
import {createNativeServices} from './src/services/native/createNativeServices';
import {getApiUrl} from './src/services/native/getApiUrl';

// Babel replaces both variables with their values at build time.
const apiUrl = getApiUrl({
  apiUrl: process.env.API_URL,
  devServerPort: process.env.DEV_SERVER_PORT,
});
const services = createNativeServices(createHttpClient(apiUrl));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
