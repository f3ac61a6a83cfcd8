import type { TaskDeclaration } from '../types';
import { DEATH_CERTIFICATE, OWN_ID, PARTNER_DETAILS, PROOF_OF_RELATIONSHIP } from './commonItems';

export function listThisWeekTasks(): TaskDeclaration[] {
  return [
    {
      id: 'registerDeath',
      title: 'Register the death',
      summary: 'Most other things wait on this one.',
      reason:
        'This is how you get the death certificate. In some places the funeral director does it for you, so ask them first. If a coroner is involved, their office will tell you what to do.',
      items: [
        'Any form that the doctor gave you',
        PARTNER_DETAILS,
        'Where {partner} was born, and what work they did',
        OWN_ID,
      ],
      script:
        'My partner has died, and I need to register the death. Am I the right person to do it? What do I need to bring?',
      timeLimitKind: 'duty',
    },
    {
      id: 'deathCertificates',
      title: 'Get copies of the death certificate',
      summary: 'Nearly everyone will ask to see one.',
      reason:
        'Banks and pension funds often want an official copy. With a few spare, you can write to more than one at a time. Ask each firm to send it back.',
      items: ['A rough count of the banks, pensions and insurers to tell', 'A way to pay any fee'],
      script:
        'I would like some official copies of the death certificate. How many do most people need? If there is a delay, what can I use until then?',
    },
    {
      id: 'findWill',
      title: 'Look for a will',
      summary: 'It can hold wishes for the funeral.',
      reason:
        'A will names the person who is to deal with things. Try the place where {partner} kept papers, then the bank or a lawyer. Look out for a funeral plan too. Plenty of people leave no will, and there are rules for that.',
      items: [
        'One box or folder, for every paper that you find',
        'The name of any lawyer they used',
      ],
      script: 'My partner has died. Do you hold a will, or any other papers, in their name?',
    },
    {
      id: 'funeral',
      title: 'Arrange the funeral',
      summary: 'Take someone with you, and ask for prices in writing.',
      reason:
        'If your faith or custom needs it to be soon, say that first. If not, you can go home and think. The person who signs is often the one who has to pay. A simple funeral shows no less love.',
      items: [
        'Any wishes or funeral plan that {partner} left',
        'What you can afford, written down before you go',
      ],
      script:
        'My partner has died, and I need to arrange a funeral. What is the simplest one you offer? Please send me the full price before I agree to it.',
    },
    {
      id: 'voiceMessages',
      title: 'Save voice messages and photos',
      summary: 'Do this before any phone is cut off.',
      reason:
        "When a phone line closes, its greeting and messages can go with it. Old messages on your own phone can expire too. One way to keep them is to play each aloud while a second phone records.\n\nSomeone else can do this, if you can't bear to listen yet.",
      items: ["{Partner}'s phone and its charger", 'Your own phone, and any answering machine'],
      script:
        'My partner has died. Please do not close this line or delete anything yet. How can I get a copy of the greeting and the voice messages?',
    },
    {
      id: 'medicines',
      title: 'Take leftover medicines to a pharmacy',
      summary: 'Home is safer without them.',
      reason:
        'A pharmacy can get rid of them safely, or tell you who will. There is no need to sort them first. This is a good job for someone who has asked how to help.',
      items: ['The medicines, in one bag', 'Any needles, kept apart in their own box'],
      script: "These were my partner's, who has died. Can you take them, or tell me who can?",
    },
    {
      id: 'tellGovernment',
      title: 'Tell the government',
      summary: 'Money paid by mistake can be asked for back.',
      reason:
        'A state pension or benefit can keep coming until the office is told. Telling them does not always start a claim for you. Ask about that in the same call.',
      items: [PARTNER_DETAILS, 'Any letter about a state pension or benefit', DEATH_CERTIFICATE],
      script:
        'I am ringing to report that my partner has died. Who else will you tell, and who must I tell myself? Is there anything that I can claim?',
      timeLimitKind: 'duty',
    },
    {
      id: 'survivorBenefits',
      title: "Ask about survivor's benefits",
      summary: 'There may be money for you, but you have to ask.',
      reason:
        'Many countries pay something to a partner, or to children, after a death. A late claim can mean less money. Ask even if you were not married, or you have a job or savings. Do not wait until you have every paper.',
      items: [
        PARTNER_DETAILS,
        'A tax or benefit letter for each of you',
        PROOF_OF_RELATIONSHIP,
        'The birth dates of any children',
      ],
      script:
        'My partner has died. What can I claim, for me or for any children? What is the last day to claim? Can we start it today?',
      timeLimitKind: 'claim',
    },
    {
      id: 'funeralCosts',
      title: 'Ask about help with funeral costs',
      summary: 'Ask before you pay, if you can.',
      reason:
        "The state sometimes helps when money is short. So do some unions, employers and faith groups. A bank will often pay the bill from {partner}'s own account. If you have paid already, keep the receipt and still ask.",
      items: ['The funeral bill or quote', 'Letters about any benefits that you get'],
      script:
        "I am paying for my partner's funeral. Is there any help with the cost? How long do I have to apply?",
      timeLimitKind: 'claim',
    },
    {
      id: 'healthCover',
      title: 'Check any health insurance',
      summary: 'Cover that came through {partner} can stop.',
      reason:
        'If you or the children were on the same plan, find out when it ends. There can be just a short time to keep it, or to join a new one. If you had no such plan, mark this Not needed.',
      items: ['The insurance card, or a letter from the plan', 'The date of death'],
      script:
        "I was on my partner's health plan, and my partner has died. Am I covered today? What must I do to stay covered, and by when?",
      timeLimitKind: 'claim',
    },
    {
      id: 'partnerEmployer',
      title: "Tell {partner}'s work",
      summary: 'There may be pay owed, or life cover.',
      reason:
        'Some jobs come with a lump sum or a pension that families never knew about. Ask for one person to deal with. If {partner} worked for themselves, ring their accountant or business partner.',
      items: ['A payslip or staff card', DEATH_CERTIFICATE],
      script:
        'My partner worked for you, and has died. Is any pay owed? Was there life cover or a pension? Please keep their phone and their things safe for now.',
      excludedBy: { questionId: 'job', answerIds: ['self', 'neither'] },
    },
    {
      id: 'ownWork',
      title: 'Ask for time off work',
      summary: 'A short message is enough.',
      reason:
        'Find out what leave you can take, and how much of it is paid. You cannot know yet when you will be back. Give a day to talk again instead.',
      items: ["Your manager's number or email", 'Your contract, if it is easy to find'],
      script:
        'My partner has died, and I need some time off. What leave can I take, and is it paid? Please tell the others for me.',
      excludedBy: { questionId: 'job', answerIds: ['partner', 'neither'] },
      nextIds: ['wordsForManager'],
    },
    {
      id: 'school',
      title: "Tell the children's school",
      summary: 'Then they will not have to explain it themselves.',
      reason:
        'A teacher who knows can watch out for a hard day. Ask each child what they want the class to be told. Tell a nursery, college or childminder too.',
      items: [
        'The names of those who may collect the children',
        'A second number for them to ring',
      ],
      script:
        'There has been a death in our family. I will tell you what my child knows. Who can they go to if the day gets too much?',
      excludedBy: { questionId: 'children', answerIds: ['no'] },
      nextIds: ['talkingWithChildren'],
    },
    {
      id: 'carInsurance',
      title: 'Check the car is still insured',
      summary: 'Ring before you next drive it.',
      reason:
        "If the policy was in {partner}'s name, it may have ended, even if you are named on it. If the car was in their name too, ask the vehicle office what it needs, and by when.",
      items: ['The insurance papers', "The car's own papers, and its number plate"],
      script:
        'My partner has died. Am I insured to drive the car today? If not, can you cover me from now?',
      excludedBy: { questionId: 'car', answerIds: ['no'] },
    },
  ];
}
