// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createExpoServices } from './src/adapters/createExpoServices';
import { App } from './src/App';
import { createAppRuntime } from './src/runtime';

// App hides the splash screen once it has loaded the stored data and the fonts.
void preventAutoHideAsync();

// At module scope, because a region entry can launch the app without rendering it.
const runtime = createAppRuntime(createExpoServices());

registerRootComponent(() => createElement(App, { runtime }));
