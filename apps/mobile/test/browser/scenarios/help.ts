import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls, setDeviceState } from '../previewDriver';

const changes = buildSaveChanges({
  preferences: [buildRecord('preferences', { helplineCountry: 'US' })],
  crisisContact: [buildRecord('crisisContact', { label: 'Ruth next door' })],
  safetyPlanItem: [
    buildRecord('safetyPlanItem'),
    buildRecord('safetyPlanItem', {
      id: 'plan-item-2',
      section: 'warningSigns',
      text: 'Not eating',
      phone: null,
    }),
  ],
});

export const scenarios = [
  { name: 'help-empty', open: (page) => pressControls(page, 'Help now') },
  { name: 'help-full', changes, open: (page) => pressControls(page, 'Help now') },
  {
    name: 'help-elsewhere-no-dialer',
    changes,
    async open(page) {
      await setDeviceState(page, { removeDialer: true });
      await pressControls(page, 'Help now', /^Change country/, 'Somewhere else');
    },
  },
  {
    name: 'help-contact-invalid',
    open: (page) => pressControls(page, 'Help now', 'Add a contact', 'Save'),
  },
  {
    name: 'help-safety-plan',
    changes,
    open: (page) => pressControls(page, 'Help now', /^My safety plan/),
  },
  {
    name: 'help-safety-plan-section',
    changes,
    open: (page) => pressControls(page, 'Help now', /^My safety plan/, /^4\./),
  },
];
