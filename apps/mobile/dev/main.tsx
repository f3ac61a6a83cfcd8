import type { RecordChange } from '@linden/shared';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';

import { zeroRootPage } from './database/workerSqliteDriver';
import { DeveloperPanel } from './DeveloperPanel';
import { deviceState } from './deviceState';
import { SimulatedScreen } from './SimulatedScreen';
import { setPermissionAsked } from './standIns/browserNotifications';
import { browserServices } from './standIns/browserServices';
import './preview.css';

function createRootById(elementId: string) {
  return createRoot(document.getElementById(elementId) as HTMLElement);
}

// Hides inactive tabs, as on a phone. Otherwise the keyboard can reach their controls.
enableScreens();

const appRoot = createRootById('app');

function renderApp() {
  appRoot.render(
    <SimulatedScreen>
      <App services={browserServices} />
    </SimulatedScreen>
  );
}

/** Restarts the app on an erased database plus changes, without the cost of a page load. */
async function resetApp(changes: RecordChange[], deviceOverrides: object = {}) {
  flushSync(() => appRoot.render(null));
  // Lets the writes that screens start on unmount reach the database first.
  await new Promise((resolve) => setTimeout(resolve));
  // A player starts its second write only when its first has ended, which this read waits for.
  await Promise.allSettled([browserServices.repository.profile.list()]);
  deviceState.setState(deviceState.getInitialState());
  await browserServices.settingsCache.clear();
  await browserServices.repository.eraseAll();
  await browserServices.repository.applyChanges(changes);
  setPermissionAsked(changes.some(({ type }) => type === 'reminderSetting'));
  deviceState.setState(deviceOverrides);
  renderApp();
}

// For the browser console, the browser tests and the benchmark.
Object.assign(window, {
  preview: { services: browserServices, deviceState, resetApp, zeroRootPage },
});

const secondTabNotice = setTimeout(() => {
  appRoot.render(<p>Linden is open in another tab. Close that tab, and it will start here.</p>);
}, 1000);

// Only one tab can open the database, so each tab holds this lock until it closes.
void navigator.locks.request('linden-database', () => {
  clearTimeout(secondTabNotice);
  // As the phone's entry point does.
  void Promise.allSettled([browserServices.repository.open()]);
  renderApp();
  createRootById('panel').render(<DeveloperPanel />);
  return new Promise(() => {});
});
