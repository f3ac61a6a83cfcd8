import type { CountryNote } from '../types';
import { UNCONFIRMED_TIME_LIMIT, UNKNOWN_TIME_LIMIT } from './timeLimits';

const ESTATE_SOURCE =
  'gov.za/faq/justice-and-crime-prevention/what-deceased-estate-and-how-should-it-be-reported';

export function listSouthAfricaNotes(): CountryNote[] {
  return [
    {
      taskId: 'registerDeath',
      title: 'The notice of death',
      organization: 'Home Affairs',
      text: 'The undertaker can often do this for you. Check that they have.',
      timeLimit: {
        text: 'Give notice within 72 hours.',
        sources: ['dha.gov.za/index.php/civic-services/death-registration'],
      },
    },
    {
      // The limit is too short for the probate task, which is under This month.
      taskId: 'tellGovernment',
      title: 'Reporting the estate',
      organization: 'Master of the High Court',
      text: 'This is needed if {partner} left a will, or owned anything. It is not the same as telling Home Affairs.',
      timeLimit: { text: 'Report it within 14 days of the death.', sources: [ESTATE_SOURCE] },
      contact: { phone: '012 315 1207', source: ESTATE_SOURCE },
    },
    {
      taskId: 'survivorBenefits',
      title: "UIF dependant's benefit",
      organization: 'The nearest labour centre',
      text: 'Ask if {partner} paid into the UIF. A life partner can claim too. Take any lobola letter with you.',
      timeLimit: {
        text: "Ask soon. The government's page says to apply within 6 months of the death. Others say there is more time, so apply even after that.",
        sources: ['gov.za/services/uif/dependants-benefits-uif'],
      },
    },
    {
      taskId: 'compensation',
      title: 'A death caused by work',
      organization: 'The Compensation Fund',
      text: 'It can pay a pension, and help with the funeral. Ask at a labour centre.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'compensation',
      title: 'A death on the road',
      organization: 'The Road Accident Fund',
      text: 'Ask about loss of support, and funeral costs.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'tax',
      title: 'Tax on the estate',
      organization: 'SARS',
      text: 'As a rule, the person who winds up the estate deals with this. Check that they have.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
  ];
}
