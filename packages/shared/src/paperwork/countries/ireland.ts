import type { CountryNote } from '../types';
import { UNCONFIRMED_TIME_LIMIT, UNKNOWN_TIME_LIMIT } from './timeLimits';

const SOCIAL_PROTECTION = 'Department of Social Protection';

export function listIrelandNotes(): CountryNote[] {
  return [
    {
      taskId: 'registerDeath',
      title: 'Registering the death',
      organization: 'Any Civil Registration Office',
      text: 'Take the form that the doctor gave you. The law on this has been changing, so an old leaflet may give the wrong date.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'tellGovernment',
      title: 'Social welfare payments',
      organization: SOCIAL_PROTECTION,
      text: 'Tell them if {partner} got a payment, or you got one as a carer. Ask if it goes on for a while.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'survivorBenefits',
      title: "Bereaved Partner's (Contributory) Pension",
      organization: SOCIAL_PROTECTION,
      text: "This was once called the widow's pension. It rests on the PRSI that one of you paid. It can now cover a couple who were not married.",
      timeLimit: {
        text: 'As a rule, a claim is backdated by 6 months at most.',
        sources: ['welfare.ie/en/Pages/S.I.-102-of-2012.aspx'],
      },
    },
    {
      taskId: 'survivorBenefits',
      title: "Bereaved Partner's (Non-Contributory) Pension",
      organization: SOCIAL_PROTECTION,
      text: 'Ask for this if there is too little PRSI and your income is low.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'survivorBenefits',
      title: 'Bereaved Parent Grant and One-Parent Family Payment',
      organization: SOCIAL_PROTECTION,
      text: 'Ask about both if a child depends on you.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'estateShare',
      title: 'The legal right share',
      organization: 'A solicitor',
      text: 'If you were married or civil partners, you may have to choose between this and what the will gives you.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'estateShare',
      title: "A cohabitant's claim",
      organization: 'A solicitor',
      text: 'If you lived as a couple, you may be able to ask a court for a share.',
      timeLimit: {
        text: 'Apply within 6 months of the first grant of probate or administration.',
        sources: ['revisedacts.lawreform.ie/eli/2010/act/24/section/194/revised/en/html'],
      },
    },
    {
      taskId: 'compensation',
      title: 'Death Benefit and the Special Funeral Grant',
      organization: SOCIAL_PROTECTION,
      text: 'These are for a death caused by work, or on the way to or from it.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'tax',
      title: 'Tax credits, and tax on what is left',
      organization: 'Revenue',
      text: 'Ask how your tax credits change. If you were not married, ask if tax is due on what you were left.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
  ];
}
