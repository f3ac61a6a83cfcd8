import type { CountryNote } from '../types';
import { UNCONFIRMED_TIME_LIMIT, UNKNOWN_TIME_LIMIT } from './timeLimits';

export function listAustraliaNotes(): CountryNote[] {
  return [
    {
      taskId: 'registerDeath',
      title: 'Registering with the state',
      organization: 'The funeral director',
      text: 'As a rule, they do this for you. If you have none, ring Births, Deaths and Marriages.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'tellGovernment',
      title: 'Centrelink, Medicare and Child Support',
      organization: 'Services Australia',
      text: 'One call or visit tells all three. The free Australian Death Notification Service can tell some firms for you.',
      timeLimit: {
        text: 'Tell them within 28 days.',
        sources: ['servicesaustralia.gov.au/who-to-tell-when-someone-dies'],
      },
    },
    {
      taskId: 'survivorBenefits',
      title: 'Partner Bereavement Payment',
      organization: 'Services Australia',
      text: 'This is paid once, if you get or can claim JobSeeker or Youth Allowance. Speak to them yourself, even if someone else has told them.',
      timeLimit: {
        text: 'Tell them, and ask to claim, within 14 weeks of the death. It can be longer in pregnancy.',
        sources: ['guides.dss.gov.au/social-security-guide/3/1/5/92'],
      },
    },
    {
      taskId: 'survivorBenefits',
      title: 'Payments for pensioners, carers and parents',
      organization: 'Services Australia',
      text: 'Ask about a lump sum if you both had a pension, or you were paid as a carer. If you have a child, ask about Parenting Payment.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'pensions',
      title: 'Superannuation death benefit',
      organization: 'Each super fund',
      text: 'Ask if there was life cover in the fund too.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'estateShare',
      title: 'A family provision claim',
      organization: 'A solicitor, or a community legal centre',
      text: 'A de facto partner can claim too. Each state has its own rules.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'veterans',
      title: "Help for a veteran's partner",
      organization: "Department of Veterans' Affairs",
      text: 'Tell them yourself, as well as Centrelink.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'tax',
      title: 'The date of death return',
      organization: 'Australian Taxation Office',
      text: 'Ask if one is needed, and who can lodge it.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
  ];
}
