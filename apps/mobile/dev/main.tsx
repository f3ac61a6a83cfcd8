import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { DeveloperPanel } from './DeveloperPanel';
import { deviceState } from './deviceState';
import { browserServices } from './standIns/browserServices';
import './preview.css';

function createRootById(elementId: string) {
  return createRoot(document.getElementById(elementId) as HTMLElement);
}

// For the browser console, the browser tests and the benchmark.
Object.assign(window, { preview: { services: browserServices, deviceState } });

const appRoot = createRootById('app');
const secondTabNotice = setTimeout(() => {
  appRoot.render(<p>Linden is open in another tab. Close that tab, and it will start here.</p>);
}, 1000);

// Only one tab can open the database, so each tab holds this lock until it closes.
void navigator.locks.request('linden-database', () => {
  clearTimeout(secondTabNotice);
  appRoot.render(<App services={browserServices} />);
  createRootById('panel').render(<DeveloperPanel />);
  return new Promise(() => {});
});
