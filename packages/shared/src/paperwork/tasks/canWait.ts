import type { TaskDeclaration } from '../types';
import { DEATH_CERTIFICATE, OWN_ID } from './commonItems';

export function listCanWaitTasks(): TaskDeclaration[] {
  return [
    {
      id: 'subscriptions',
      title: 'Stop subscriptions',
      summary: 'Small payments go on until someone stops them.',
      reason:
        'Think of papers, clubs, television and apps. Check first whether you use them too. Leave any that store photos or email until you have copies.',
      items: ['A few months of bank and card statements'],
      script:
        'My partner has died. Please cancel this, and refund any time that was paid for and not used.',
    },
    {
      id: 'post',
      title: 'Stop post and sales calls',
      summary: 'Only when you are ready to see the name less.',
      reason:
        'For some, each envelope hurts. Others like to see it on the mat. When you want it to end, ask the post office if there is a list to join. Keep opening anything that looks like a bill.',
      items: ['One envelope from each sender'],
      script: 'The person you are writing to has died. Please take this name off all your lists.',
    },
    {
      id: 'phoneAccount',
      title: "Close {partner}'s phone account",
      summary: 'Save the voice messages first.',
      reason:
        'Once the line is closed, the greeting and messages can be gone for good. The number may go to a stranger. Other accounts can send their codes to it, so leave this until last. Keep the bill paid, or the credit topped up, until then.',
      items: ['Your copies of the messages, checked by playing them', 'The last phone bill'],
      script:
        'My partner has died. What will be lost if I close this line? Is there a cheap way to keep the number for now?',
    },
    {
      id: 'onlineAccounts',
      title: 'Decide about email and social media',
      summary: 'A page can be kept, or closed.',
      reason:
        'Some sites will keep a page as a memorial. Closing one is often final, so save the photos first. An account left unused for a long time can be wiped. Most sites have a form for this in place of a phone line.',
      items: ['A list of the sites that {partner} used', DEATH_CERTIFICATE],
      script:
        "This account was my partner's, who has died. Can I have a copy of the photos? What are my choices for the page?",
    },
    {
      id: 'identityDocuments',
      title: 'Cancel the passport and licence',
      summary: 'This stops anyone else from using them.',
      reason:
        'It may have been done when you told the government. If you want to keep the passport for its photo and stamps, say so before you send it.',
      items: ["{Partner}'s passport, driving licence and ID card", DEATH_CERTIFICATE],
      script: 'My partner has died. Has this been cancelled yet? May I have it back to keep?',
    },
    {
      id: 'emergencyContact',
      title: 'Choose a new emergency contact',
      summary: 'The forms may still say {partner}.',
      reason:
        'It is a small box, and a hard one to fill in. Choose at home, so that the question does not catch you out at a front desk. Then tell your doctor, and change it in your phone.',
      items: ['The name and number of someone who has said yes'],
      script:
        'May I put you down as the person to ring if I am ill? Would you keep a spare key as well?',
    },
    {
      id: 'ownWill',
      title: 'Make a new will',
      summary: 'Your old one may leave everything to {partner}.',
      reason:
        'Look at who is named on your own pension and insurance too. You can also choose who would speak for you if you were ill. If you have young children, do this sooner, and ask about naming a guardian.',
      items: ['Your will, if you have one', 'The names of the people you trust'],
      script:
        'My partner has died, and I want to bring my own will up to date. What would that cost? What do I need to bring?',
    },
    {
      id: 'homeTitle',
      title: 'Change the name on the deeds',
      summary: 'The record of who owns your home will need to change.',
      reason:
        'How it is done depends on how the home was owned. The land office or a lawyer can tell you. This is not a choice about whether to stay or move. If anyone says the home is theirs, get advice now.',
      items: ['The deeds or title papers', DEATH_CERTIFICATE, OWN_ID],
      script:
        'My partner has died. Whose names are on the title to our home? Which form do I need, and is there a date to send it by?',
      excludedBy: { questionId: 'home', answerIds: ['rented'] },
      nextIds: ['movingHouse'],
    },
    {
      id: 'carOwnership',
      title: 'Decide about the car',
      summary: 'Keep it, sell it or pass it on.',
      reason:
        'Once its insurance and papers are in order, the choice can wait. Check who has the right to sell it. Before it goes, look in the glove box and the door pockets.',
      items: ["The car's papers and spare keys", 'Any loan or lease papers'],
      script:
        'This car was in the name of my partner, who has died. What do I need in order to keep it, or to sell it?',
      excludedBy: { questionId: 'car', answerIds: ['no'] },
    },
    {
      id: 'memorial',
      title: 'Decide on ashes or a memorial',
      summary: 'Some people take years over this.',
      reason:
        'It could be a stone, a tree, a bench or nothing at all. If someone is holding the ashes for you, ask how long they can keep them. Some places need you to ask before ashes are scattered.',
      items: ['The burial or cremation papers', 'Any wishes that {partner} left'],
      script:
        'I am not ready to decide yet. Is there a date that you need to hear by? Please do nothing until you have asked me.',
      nextIds: ['ashesAndGrave'],
    },
    {
      id: 'belongings',
      title: 'Go through clothes and belongings',
      summary: 'One drawer, some day. Or not at all.',
      reason:
        "No one else gets to set the date for this. Check the will before you give away things of value. Have a box for what you can't decide on, and let it be the biggest.",
      items: ['Some boxes', 'A friend who will not hurry you'],
      script:
        'I would like to go through a few things. Will you sit with me? I might stop after ten minutes.',
      nextIds: ['belongings'],
    },
  ];
}
