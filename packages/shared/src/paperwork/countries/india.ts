import type { CountryNote } from '../types';
import { UNCONFIRMED_TIME_LIMIT, UNKNOWN_TIME_LIMIT } from './timeLimits';

export function listIndiaNotes(): CountryNote[] {
  return [
    {
      taskId: 'registerDeath',
      title: 'Registering the death',
      organization: 'The local Registrar of Births and Deaths',
      text: 'If {partner} died in hospital, ask if the staff have done it.',
      timeLimit: {
        text: 'Report it within 21 days. After that there is a fee, and more to do.',
        sources: ['ipr.nagaland.gov.in/node/17388'],
      },
    },
    {
      taskId: 'tellGovernment',
      title: 'A government pension',
      organization: 'The bank or office that paid it',
      text: 'Each office has to be told by itself. Ask if there is a family pension for you.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'survivorBenefits',
      title: 'PMJJBY, PMSBY and RuPay card cover',
      organization: 'The bank or post office',
      text: "Many accounts come with life or accident cover. Take {partner}'s passbook to the branch. Do this one first, as the time is short.",
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'survivorBenefits',
      title: 'National Family Benefit Scheme',
      organization: 'The district social welfare office',
      text: 'This is paid once, when the main earner dies in a home below the poverty line.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'survivorBenefits',
      title: 'Indira Gandhi National Widow Pension',
      organization: 'The district social welfare office',
      text: 'This depends on your age and income. Ask if your state has its own scheme too.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'pensions',
      title: 'EPF Forms 20, 10D and 5IF',
      organization: 'EPFO, or the last employer',
      text: 'There is a form each for the fund, the pension and the life cover. Ask about all three. If no one was named, you may need proof that you are the heir.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'tax',
      title: 'The final return',
      organization: 'Income Tax Department',
      text: 'Ask if one is needed, and how an heir can file it.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
  ];
}
