import type { CountryNote } from '../types';
import { UNKNOWN_TIME_LIMIT } from './timeLimits';

export function listNewZealandNotes(): CountryNote[] {
  return [
    {
      taskId: 'registerDeath',
      title: 'Registering the death',
      organization: 'Births, Deaths and Marriages',
      text: 'If you have a funeral director, they do this for you.',
      timeLimit: {
        text: 'Register within 3 working days of the burial or cremation.',
        sources: [
          'govt.nz/assets/Documents/Family-and-whanau/BDM28-Notification-of-death-for-registration-accessible-txt-file.txt',
        ],
      },
    },
    {
      taskId: 'tellGovernment',
      title: 'NZ Super and benefits',
      organization: 'Work and Income',
      text: 'Tell them if one of you got a payment. The free myTrove site can tell some other offices for you.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'survivorBenefits',
      title: 'Income support',
      organization: 'Work and Income',
      text: 'Ask what you can get now, for you and any children. If you get NZ Super, ask about the rate for living alone.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'funeralCosts',
      title: 'Funeral Grant',
      organization: 'Work and Income',
      text: 'This depends on your income, and on what you both owned. If the death came from an injury, ask ACC first.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'estateShare',
      title: 'Relationship property',
      organization: 'A lawyer, or Community Law',
      text: 'You can take what you were left, or ask the court for a share. This can apply if you were not married. If you do not choose, you get what you were left.',
      timeLimit: {
        text: 'Choose within 6 months of the death. If probate or administration is granted, it is 6 months from the grant.',
        sources: ['justice.govt.nz/family/relationship-property/when-partner-dies'],
      },
    },
    {
      taskId: 'compensation',
      title: "Funeral grant, survivor's grant and weekly compensation",
      organization: 'ACC',
      text: 'These are for a death from an injury that ACC covers. A friend can fill in the form for you.',
      timeLimit: {
        text: 'ACC says that there is no time limit to apply.',
        sources: ['acc.co.nz/im-injured/financial-support/financial-support-after-death'],
      },
    },
    {
      taskId: 'tax',
      title: 'The final return',
      organization: 'Inland Revenue',
      text: 'Ask if one is needed. Ask too how to find any KiwiSaver.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
  ];
}
