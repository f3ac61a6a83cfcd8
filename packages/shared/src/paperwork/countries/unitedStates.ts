import type { CountryNote } from '../types';
import { UNCONFIRMED_TIME_LIMIT, UNKNOWN_TIME_LIMIT } from './timeLimits';

const LUMP_SUM_SOURCE = 'secure.ssa.gov/poms.nsf/lnx/0900703596';

export function listUnitedStatesNotes(): CountryNote[] {
  const contact = { phone: '1 800 772 1213', source: LUMP_SUM_SOURCE };
  return [
    {
      taskId: 'registerDeath',
      title: 'Filing the death record',
      organization: 'The funeral home',
      text: 'As a rule, they file it with the state. Each state has its own time limit.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'tellGovernment',
      title: 'Telling Social Security',
      organization: 'Social Security',
      text: "The funeral home often does this. Check that they have. Ask before you spend a payment that comes in {partner}'s name.",
      timeLimit: UNKNOWN_TIME_LIMIT,
      contact,
    },
    {
      taskId: 'survivorBenefits',
      title: 'Monthly survivor benefits',
      organization: 'Social Security',
      text: 'These depend on your age, your health and whether you care for a child. Children can get them too, even if you were not married. Back pay is limited.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
      contact,
    },
    {
      taskId: 'survivorBenefits',
      title: 'Lump-Sum Death Payment',
      organization: 'Social Security',
      text: 'This is paid once, to a spouse or a child. Ask in the same call.',
      timeLimit: { text: 'Apply within 2 years of the death.', sources: [LUMP_SUM_SOURCE] },
    },
    {
      taskId: 'healthCover',
      title: 'Joining a plan at work',
      organization: 'Your own employer',
      text: 'If your job has a health plan, ask about this first. It can have the shortest time limit.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'healthCover',
      title: 'COBRA',
      organization: 'The health plan',
      text: "This can let you pay to stay on the plan from {partner}'s job. Watch the mail for the notice.",
      timeLimit: {
        text: 'Most plans need an answer within 60 days of their notice.',
        sources: ['dol.gov/agencies/ebsa/workers-and-families/death-of-a-family-member'],
      },
    },
    {
      taskId: 'healthCover',
      title: 'A Marketplace plan',
      organization: 'HealthCare.gov',
      text: 'If you lose your cover, you may not have to wait for the yearly sign-up.',
      timeLimit: {
        text: 'Apply within 60 days of losing cover.',
        sources: ['healthcare.gov/blog/special-enrollment-coverage-loss'],
      },
    },
    {
      taskId: 'veterans',
      title: 'Dependency and Indemnity Compensation',
      organization: 'Department of Veterans Affairs',
      text: 'Ask too about the Survivors Pension, help with the burial, and any money still owed. A late claim can lose back pay.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'tax',
      title: 'The final return, and Form 706',
      organization: 'The IRS, or a tax preparer',
      text: 'If you were married, ask about "portability", even if no estate tax is due.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
  ];
}
