import type { RecordChange } from '@linden/shared';
import { useState } from 'react';
import { useStore } from 'zustand';

import { zeroRootPage } from './database/workerSqliteDriver';
import { deviceState } from './deviceState';
import { createSampleHistory } from './sampleData';
import { createShowcaseData } from './showcaseData';
import { browserServices, browserShortcuts } from './standIns/browserServices';

const TOGGLES = [
  { key: 'isKeyboardOpen', label: 'Open the keyboard' },
  { key: 'denyNotifications', label: 'Deny notifications' },
  { key: 'removeDialer', label: 'Remove the dialer' },
  { key: 'removePasscode', label: 'Remove the passcode' },
  { key: 'hideShareResult', label: 'Share as Android does' },
  { key: 'failAudio', label: 'Fail audio' },
  { key: 'failWrites', label: 'Fail writes' },
  { key: 'failReads', label: 'Fail reads' },
] as const;

export function DeveloperPanel() {
  const state = useStore(deviceState);
  const [loadStatus, setLoadStatus] = useState('Sample data shows after Begin.');

  function loadRecords(changes: RecordChange[]) {
    setLoadStatus('Loading...');
    browserServices.repository.applyChanges(changes).then(
      () => location.reload(),
      (error: unknown) => setLoadStatus(String(error))
    );
  }

  return (
    <>
      <h2>Simulated device</h2>
      {TOGGLES.map(({ key, label }) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={({ target }) => deviceState.setState({ [key]: target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      <button onClick={() => loadRecords(createShowcaseData())}>Load sample data</button>
      <button onClick={() => loadRecords(createSampleHistory(18_000))}>Load ten years</button>
      <button onClick={() => void zeroRootPage('favoritePractice').then(() => location.reload())}>
        Damage the database
      </button>
      <p>{loadStatus}</p>
      <p>Pending notifications: {state.pendingNotifications.length}</p>
      <ul>
        {state.pendingNotifications.map(({ id, firstDeliveryMs }) => (
          <li key={id}>{new Date(firstDeliveryMs).toString().slice(0, 21)}</li>
        ))}
      </ul>
      <p>Last URL opened: {state.lastOpenedUrl || 'none'}</p>
      <button onClick={() => browserShortcuts.receiveUrl('linden://calm-now')}>
        Icon shortcut: calm
      </button>
      <button onClick={() => browserShortcuts.receiveUrl('linden://help-now')}>
        Icon shortcut: help
      </button>
      <p>Drop a file on the page to open it with the app.</p>
    </>
  );
}
