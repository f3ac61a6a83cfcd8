import type { CountryNote } from '../types';
import { UNCONFIRMED_TIME_LIMIT, UNKNOWN_TIME_LIMIT } from './timeLimits';

const CANCELLATION_SOURCE = 'canada.ca/en/services/benefits/publicpensions/cpp/cancel-cpp.html';

export function listCanadaNotes(): CountryNote[] {
  const contact = { phone: '1 800 277 9914', source: CANCELLATION_SOURCE };
  return [
    {
      taskId: 'registerDeath',
      title: 'Registering with the province',
      organization: 'The funeral director',
      text: 'As a rule, they do this for you. Check that they have.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'tellGovernment',
      title: 'Stopping CPP and Old Age Security',
      organization: 'Service Canada',
      text: "They will ask for {partner}'s Social Insurance Number. For a Quebec pension, tell Retraite Quebec too.",
      timeLimit: {
        text: 'Tell them soon. What is paid for any month after the death has to go back.',
        sources: [CANCELLATION_SOURCE],
      },
      contact,
    },
    {
      taskId: 'survivorBenefits',
      title: "CPP survivor's pension and children's benefit",
      organization: 'Service Canada',
      text: 'These are paid each month. A common-law partner can claim too.',
      timeLimit: {
        text: 'Back pay covers 12 months at most.',
        sources: ['hrsdc.gc.ca/en/isp/pub/cpp/survivor/survsec1a.shtml'],
      },
      contact,
    },
    {
      taskId: 'survivorBenefits',
      title: 'CPP death benefit',
      organization: 'Service Canada',
      text: 'This is paid once. The person who deals with the estate has the first turn to apply.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'survivorBenefits',
      title: 'Allowance for the Survivor',
      organization: 'Service Canada',
      text: 'Ask if you are in your early sixties and your income is low. Back pay is limited.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'survivorBenefits',
      title: "Surviving spouse's pension, in Quebec",
      organization: 'Retraite Quebec',
      text: 'Ask here if {partner} worked in Quebec. It can cover a couple who were not married. There is a pension for children too.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'funeralCosts',
      title: 'Death benefit, in Quebec',
      organization: 'Retraite Quebec',
      text: 'Send proof that you paid for the funeral. In the rest of Canada, ask for the CPP death benefit.',
      timeLimit: {
        text: 'Whoever paid has first claim for 60 days after the death. No one can apply after 5 years.',
        sources: ['retraitequebec.gouv.qc.ca/en/deces/rentes-prestations/rrq-prestation-deces'],
      },
    },
    {
      taskId: 'estateShare',
      title: 'A claim on family property',
      organization: 'A lawyer, or a legal clinic',
      text: 'Each province has its own rules. In some, you must choose between the will and a share set by law.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'tax',
      title: 'The final return',
      organization: 'Canada Revenue Agency',
      text: 'The dates are not the same if one of you ran a business.',
      timeLimit: {
        text: 'It is due on 30 April of the next year. For a death in November or December, it is due 6 months after the death.',
        sources: [
          'canada.ca/en/revenue-agency/services/tax/individuals/life-events/what-when-someone-died/final-return/date-final-return.html',
        ],
      },
    },
  ];
}
