import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppLauncher } from './AppLauncher';
import { browserFileGateway } from './browser/browserFileGateway';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { DevPanel } from './browser/DevPanel';
import { indexedDbStore } from './browser/indexedDbStore';
import './browser/preview.css';
import { createDevControls } from './createDevControls';
import { LaunchedApp } from './LaunchedApp';
import { NAMED_SCENARIOS } from './scenarios/namedScenarios';

const MIN_DESKTOP_WIDTH = 800;

const launcher = new AppLauncher(createBrowserDevice(), indexedDbStore, browserFileGateway);
const devControls = createDevControls(launcher);

/** Loads the scenario that the address names, once: a reload then keeps the user's changes. */
async function launchApp(): Promise<void> {
  const url = new URL(location.href);
  const createScenario = NAMED_SCENARIOS[url.searchParams.get('scenario') ?? ''];
  if (createScenario) {
    await devControls.loadScenario(createScenario(Date.now()));
    url.searchParams.delete('scenario');
    history.replaceState(null, '', url);
  } else {
    await launcher.startApp();
  }
  Object.assign(globalThis, { devControls });
}

function Preview(): ReactElement {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  return (
    <div className={isDesktop ? 'dev-desktop' : 'dev-phone'}>
      <main className="dev-phone">
        <LaunchedApp launcher={launcher} />
      </main>
      {isDesktop && <DevPanel launcher={launcher} controls={devControls} />}
    </div>
  );
}

// Text inputs stop key events from bubbling, so the listener captures them.
document.addEventListener(
  'keydown',
  (event) => event.key === 'Escape' && devControls.simulateBackPress(),
  { capture: true },
);

// React Navigation would replace the app's name with the name of the current route.
const pageTitle = document.title;
Object.defineProperty(document, 'title', { get: () => pageTitle, set: () => undefined });

void launchApp();
registerRootComponent(Preview);
