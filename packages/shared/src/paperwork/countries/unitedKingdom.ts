import type { CountryNote } from '../types';
import { UNCONFIRMED_TIME_LIMIT, UNKNOWN_TIME_LIMIT } from './timeLimits';

export function listUnitedKingdomNotes(): CountryNote[] {
  return [
    {
      taskId: 'registerDeath',
      title: 'Registering in England or Wales',
      organization: 'The local register office',
      text: 'Ring to book a time. Ask for your Tell Us Once number while you are there.',
      timeLimit: {
        text: 'Register within 5 days. Ask the office which day they count from.',
        sources: ['gov.uk/funeral-payments/how-to-claim', 'stockport.gov.uk/deaths'],
      },
    },
    {
      taskId: 'registerDeath',
      title: 'Registering in Scotland',
      organization: 'Any registrar in Scotland',
      text: 'It has to be done before the funeral.',
      timeLimit: {
        text: 'Register within 8 days of the death.',
        sources: ['nrscotland.gov.uk/registration/registering-a-death'],
      },
    },
    {
      taskId: 'registerDeath',
      title: 'Registering in Northern Ireland',
      organization: 'A District Registration Office',
      text: 'Ring them today if you can.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'tellGovernment',
      title: 'Tell Us Once',
      organization: 'The registrar',
      text: 'It tells most state offices in one go. It does not cover Northern Ireland. There, ring the Bereavement Service.',
      timeLimit: {
        text: 'Use it within 28 days of getting its reference number.',
        sources: ['gov.uk/after-a-death/organisations-you-need-to-contact-and-tell-us-once'],
      },
    },
    {
      taskId: 'survivorBenefits',
      title: 'Bereavement Support Payment',
      organization: 'Bereavement Service',
      text: 'This is for those under State Pension age at the time of the death. If you were not married or civil partners, it can still apply when there is a child or a pregnancy. Northern Ireland has its own phone line.',
      timeLimit: {
        text: 'Claim within 3 months of the death to get it all. The larger first payment is lost after 12 months. After 21 months, most people get nothing.',
        sources: [
          'gov.uk/bereavement-allowance/eligibility',
          'nidirect.gov.uk/articles/bereavement-support-payment',
        ],
      },
      contact: {
        phone: '0800 151 2012',
        source: 'gov.uk/bereavement-support-payment/how-to-claim',
      },
    },
    {
      taskId: 'survivorBenefits',
      title: 'State Pension',
      organization: 'The Pension Service',
      text: 'If you are over State Pension age, ask if what {partner} paid in adds to your own.',
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'funeralCosts',
      title: 'Funeral Expenses Payment',
      organization: 'Bereavement Service',
      text: 'This is for those who get some benefits, or have applied for them. The number below is for England and Wales. Northern Ireland has its own.',
      timeLimit: {
        text: 'Apply within 6 months of the funeral.',
        sources: ['gov.uk/funeral-payments/how-to-claim'],
      },
      contact: { phone: '0800 151 2012', source: 'gov.uk/funeral-payments/how-to-claim' },
    },
    {
      taskId: 'funeralCosts',
      title: 'Funeral Support Payment, in Scotland',
      organization: 'Social Security Scotland',
      text: 'If you live in Scotland, ask for this one.',
      timeLimit: {
        text: 'Apply within 6 months of the funeral.',
        sources: ['mygov.scot/funeral-support-payment/who-can-apply-and-when'],
      },
      contact: {
        phone: '0800 182 2222',
        source: 'mygov.scot/funeral-support-payment/how-to-apply',
      },
    },
    {
      taskId: 'livingCosts',
      title: 'Pension Credit',
      organization: 'Pension Credit claim line',
      text: 'This tops up a low income, if you are over State Pension age. A friend can ring for you.',
      timeLimit: {
        text: 'A claim is backdated by 3 months at most.',
        sources: ['gov.uk/pension-credit/how-to-claim'],
      },
      contact: { phone: '0800 99 1234', source: 'gov.uk/pension-credit/how-to-claim' },
    },
    {
      taskId: 'livingCosts',
      title: 'Universal Credit, Child Benefit and Council Tax',
      organization: 'Citizens Advice',
      text: "Ask them to check each of these. If Child Benefit was in {partner}'s name, you need a new claim in yours.",
      timeLimit: UNKNOWN_TIME_LIMIT,
    },
    {
      taskId: 'estateShare',
      title: 'A claim on the estate, outside Scotland',
      organization: 'A solicitor, or Citizens Advice',
      text: 'Ask if you were left too little to live on, married or not.',
      timeLimit: UNCONFIRMED_TIME_LIMIT,
    },
    {
      taskId: 'estateShare',
      title: 'A claim on the estate, in Scotland',
      organization: 'A solicitor, or Citizens Advice',
      text: 'If you lived as a couple and there is no will, you can ask a court for a share.',
      timeLimit: {
        text: 'A partner who was not married must apply to the court within 6 months of the death.',
        sources: [
          'gov.scot/publications/death-scotland-practical-advice-times-bereavement-revised-11th-edition-2016-9781786522726/pages/26',
        ],
      },
    },
    {
      taskId: 'tax',
      title: 'Inheritance Tax',
      organization: 'HM Revenue and Customs',
      text: 'Many estates owe none. Ask soon if you were not married.',
      timeLimit: {
        text: 'Any that is owed is due by the end of the sixth month after the death.',
        sources: ['gov.uk/paying-inheritance-tax'],
      },
    },
  ];
}
