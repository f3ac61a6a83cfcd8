import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls, setDeviceState } from '../previewDriver';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorffsmith';

const changes = buildSaveChanges({
  preferences: [buildRecord('preferences', { helplineCountry: 'US' })],
  crisisContact: [
    buildRecord('crisisContact', { label: 'Ruth (next door)' }),
    buildRecord('crisisContact', { id: 'contact-2', label: LONG_NAME, phone: '+44 20 7946 0123' }),
  ],
  safetyPlanItem: [
    buildRecord('safetyPlanItem', { text: 'Ann from choir', phone: '555 0177' }),
    buildRecord('safetyPlanItem', {
      id: 'plan-item-2',
      section: 'warningSigns',
      text: 'Not eating',
      phone: null,
    }),
  ],
});

export const scenarios = [
  {
    name: 'help-empty',
    open: (page) => pressControls(page, 'Help now'),
    inView: ['United States'],
  },
  {
    name: 'help-full',
    changes,
    open: (page) => pressControls(page, 'Help now'),
    inView: [/^Call 988/],
  },
  {
    name: 'help-elsewhere-no-dialer',
    changes,
    async open(page) {
      await setDeviceState(page, { removeDialer: true });
      await pressControls(page, 'Help now', /^Change country/, 'Somewhere else');
    },
  },
  {
    name: 'help-services',
    open: (page) => pressControls(page, 'Help now', 'United Kingdom', /^People who can help/),
    inView: [/^Call Cruse/],
  },
  {
    name: 'help-services-none',
    open: (page) => pressControls(page, 'Help now', 'France', /^People who can help/),
  },
  {
    name: 'help-number-sources',
    open: (page) => pressControls(page, 'Settings', /^About and disclaimer/, /^Where the numbers/),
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
  {
    name: 'help-safety-plan-item',
    changes,
    open: (page) =>
      pressControls(page, 'Help now', /^My safety plan/, /^4\./, 'Edit Ann from choir'),
  },
];
