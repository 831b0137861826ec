import { AppRegistry } from 'react-native';
import appManifest from '../../app.json';
import { createApp } from '../../src/App.js';
import { emulateFontScale } from './emulateFontScale.js';
import { labelSheetDialogs } from './labelSheetDialogs.js';
import { isDesktopWindow, showPhoneFrame } from './phoneFrame.js';
import { createBrowserServices } from './services/createBrowserServices.js';
import { suppressHoldSideEffects } from './suppressHoldSideEffects.js';

const rootTag = document.getElementById('root');
const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));

if (isDesktopWindow()) {
  showPhoneFrame(rootTag);
} else {
  // A phone has its fonts installed. A browser fetches each on first use, which may be offline.
  await Promise.all([...document.fonts].map((fontFace) => fontFace.load()));
  suppressHoldSideEffects();
  labelSheetDialogs();
  if (fontScale) emulateFontScale(fontScale);
  const App = createApp(createBrowserServices());
  AppRegistry.registerComponent(appManifest.name, () => App);
  AppRegistry.runApplication(appManifest.name, { rootTag });
}
