/* global process -- Babel replaces the one variable that is read here when it builds the bundle. */
import { AppRegistry } from 'react-native';
import appManifest from './app.json';
import packageManifest from './package.json';
import { createApp } from './src/App.js';
import { createNativeServices } from './src/services/native/createNativeServices.js';

const services = createNativeServices({
  apiUrl: process.env.DENTWRIGHT_API_URL,
  appVersion: packageManifest.version,
});
// Created once: Android mounts the root again whenever it recreates the activity.
const App = createApp(services);

AppRegistry.registerComponent(appManifest.name, () => App);
