import type { TaskDeclaration } from '../types';
import { DEATH_CERTIFICATE, OWN_ID, PARTNER_DETAILS, PROOF_OF_RELATIONSHIP } from './commonItems';

export function listThisMonthTasks(): TaskDeclaration[] {
  return [
    {
      id: 'bank',
      title: 'Tell the bank',
      summary: 'Ask which payments will stop.',
      reason:
        "An account in {partner}'s name alone is likely to be frozen, and so are the bills that it pays. Ask the bank before anyone uses their card or logs in. Many banks have a team just for this.",
      items: ['A statement or card from each bank', DEATH_CERTIFICATE, OWN_ID],
      script:
        'My partner has died. Do you have a team for this? Which payments will stop? What money can I still use to live on?',
    },
    {
      id: 'pensions',
      title: 'Ask about work and private pensions',
      summary: 'Even a job from long ago can have one.',
      reason:
        'A pension can pay a lump sum or an income to a partner, and to children. Each fund has its own rules, and has to be told. Try every place that {partner} worked, and any union.',
      items: ['Pension letters, or a list of past jobs', DEATH_CERTIFICATE, PROOF_OF_RELATIONSHIP],
      script:
        'My partner has died, and I think they had a pension with you. Is anything due to me or to any children? Is there a time limit?',
      timeLimitKind: 'claim',
    },
    {
      id: 'lifeInsurance',
      title: 'Look for life insurance',
      summary: 'It is not always called that.',
      reason:
        'Life cover can come with a job, a home loan, a bank account or a union. Look down a bank statement for small payments that go out each month or year. Ask each firm what they were for.',
      items: ['Any policy papers', 'Bank statements', DEATH_CERTIFICATE],
      script:
        'My partner has died. Did they have any life or funeral cover with you? How do I claim, and by when?',
      timeLimitKind: 'claim',
    },
    {
      id: 'livingCosts',
      title: 'Ask about help with living costs',
      summary: 'One income can change what you are due.',
      reason:
        'You could now get help with rent, bills or children, even if you were turned down before. It often starts from the day you ask. A free advice service can check it all in one go.',
      items: ['A note of what comes in each month, and any savings', 'Your rent and main bills'],
      script:
        'My partner has died and my income has changed. Can you check what help I could get now? Can any of it be backdated?',
      timeLimitKind: 'claim',
    },
    {
      id: 'estateShare',
      title: 'Ask about a share of the estate',
      summary: 'This matters most if you were not married, or there is no will.',
      reason:
        'The estate is all that {partner} owned. The law may let you claim part of it, even if a will leaves you little or nothing. The time to do so can be short. See a lawyer or a free law centre before you sign anything.',
      items: ['The will, if there is one', PROOF_OF_RELATIONSHIP, 'Papers about your home'],
      script:
        'My partner has died. What are my rights to our home and to what they left? Is there a date I must act by? What will your advice cost?',
      timeLimitKind: 'claim',
    },
    {
      id: 'compensation',
      title: 'Ask about accident or injury claims',
      summary: 'Only if the death came from an injury, or from work.',
      reason:
        'There are schemes for a death on the road, at work or through a crime. An illness caused by work can count, even years on. So can a mistake in care. To ask is not to blame anyone. If none of this fits, mark it Not needed.',
      items: [
        'Any police or hospital report',
        'A list of where {partner} worked',
        DEATH_CERTIFICATE,
      ],
      script:
        'My partner has died, and I want to know if there is a claim. I would rather put the details in writing. What is the time limit?',
      timeLimitKind: 'claim',
    },
    {
      id: 'veterans',
      title: 'Ask about armed forces benefits',
      summary: 'Only if {partner} ever served.',
      reason:
        "Service from long ago can still count. There may be a pension for you, or help with the funeral. Ask the veterans' office, or a charity for those who served. If this does not fit, mark it Not needed.",
      items: ['Service or discharge papers, or rough dates', DEATH_CERTIFICATE],
      script:
        'My partner served in the armed forces, and has died. Is there a pension, or any other help? When must I apply by?',
      timeLimitKind: 'claim',
    },
    {
      id: 'landlord',
      title: 'Tell the landlord',
      summary: 'First, see whose name is on the lease.',
      reason:
        'If your name is not on it, you may still have a right to stay. Ask a free housing service soon, as there can be a time limit. Do that before you agree to leave, or sign a new lease.',
      items: ['The lease or rent book', 'Letters that show how long you have lived there'],
      script:
        'My partner has died. I live here too. How do I pay the rent from now on? Please put any changes in writing.',
      excludedBy: { questionId: 'home', answerIds: ['owned'] },
    },
    {
      id: 'mortgage',
      title: 'Tell the mortgage lender',
      summary: 'If there is a loan on your home, ring before a payment is missed.',
      reason:
        'Some home loans are paid off by insurance after a death. If not, the lender may give you time. Tell them too if money was drawn from the home in later life, as those loans have their own rules.',
      items: ['The last loan statement', DEATH_CERTIFICATE],
      script:
        'My partner has died. Was there life cover with our loan? What is due next? What can you do if I need more time?',
      excludedBy: { questionId: 'home', answerIds: ['rented'] },
    },
    {
      id: 'homeInsurance',
      title: 'Check the home insurance',
      summary: 'Make sure that it still covers you.',
      reason:
        "A policy in {partner}'s name may need to move to yours. It can also lapse if it was paid from a frozen account. Tell them if you will be staying somewhere else for a while.",
      items: ['The policy, or the last letter about it'],
      script:
        'My partner has died. Is our home still covered? Can you put the policy in my name, with no gap?',
    },
    {
      id: 'bills',
      title: 'Change the name on the bills',
      summary: 'Power, water, internet. One a day is plenty.',
      reason:
        'Ask to move each account to your name, so that nothing is cut off. Say so if you are older, unwell or short of money, as many firms have extra help. Save any voice messages before you change a home phone.',
      items: ['The last bill from each firm', 'Meter readings, or a photo of each meter'],
      script:
        'My partner has died. Please keep the service on, and put the account in my name. Is there a lower rate for me now?',
    },
    {
      id: 'debts',
      title: 'List any loans and cards',
      summary: 'Get advice before you pay any from your own money.',
      reason:
        "A debt in {partner}'s name is not always yours to pay. A free debt adviser can tell you which are. If a caller says that money is owed, ask for it in writing. Some of those calls are scams.",
      items: ['Statements and letters, opened or not', DEATH_CERTIFICATE],
      script:
        'My partner has died. Please put the account on hold, and write to me with what is owed. Was it insured? I am not agreeing to anything today.',
      nextIds: ['paperworkAndScams'],
    },
    {
      id: 'probate',
      title: 'Ask whether probate is needed',
      summary: 'It is the legal go-ahead to deal with what was left.',
      reason:
        'It has other names in some places, and it is not always needed. Each bank can tell you if it wants to see it. If the will names someone else to act, this job is theirs.',
      items: [
        'The will, if there is one',
        'A rough list of what {partner} owned and owed',
        DEATH_CERTIFICATE,
      ],
      script:
        'My partner has died. Does the estate need to go through a court? Who can apply, and by when? Can it be done without a lawyer?',
      timeLimitKind: 'duty',
    },
    {
      id: 'tax',
      title: 'Tell the tax office',
      summary: 'For now, just find out the dates.',
      reason:
        'There may be one last tax return for {partner}, or a refund. Your own tax can change as well. Write down each date that they give you. The forms can come later.',
      items: ["{Partner}'s last tax letter or return", PARTNER_DETAILS],
      script:
        'My partner has died. Is a tax return needed, and when is it due? Is there tax on the estate? Is there any relief that I need to claim?',
      timeLimitKind: 'duty',
    },
    {
      id: 'visa',
      title: 'Check any visa',
      summary: 'Only if your right to live here came through {partner}.',
      reason:
        'Some countries have a way for a partner to stay after a death. Speak soon to a licensed adviser or a free law centre, and before you travel. If this does not fit, mark it Not needed.',
      items: ['Your passport and visa papers', DEATH_CERTIFICATE, PROOF_OF_RELATIONSHIP],
      script:
        'My visa was based on my partner, who has died. Can I stay? Who do I have to tell, and by when?',
      timeLimitKind: 'duty',
    },
    {
      id: 'careServices',
      title: 'Cancel appointments and care',
      summary: 'This stops the reminders from coming.',
      reason:
        'One clinic does not always tell the next. Think of the doctor, the dentist, the hospital and any carers. They can fetch a bed or chair that was on loan. A friend can make these calls.',
      items: ["{Partner}'s diary, or letters from each clinic", 'The labels on anything borrowed'],
      script:
        'My partner has died. Please cancel all visits and repeat medicines, and stop the reminders. Is there anything you need to collect?',
    },
    {
      id: 'checkUp',
      title: 'Book a check-up',
      summary: 'This one is for you.',
      reason:
        'Grief is hard on the body, and your own health is easy to miss. Let your doctor know what has happened. Say how you are eating and sleeping, and ask about any tests that you put off.',
      items: ['A list of your own medicines', 'One or two things that you want to ask'],
      script:
        'My partner has died, and I would like to see a doctor. Could I have a longer visit? May I bring someone?',
      nextIds: ['askingADoctor'],
    },
  ];
}
