import type { NoteDeclaration } from './types';

export const FIRST_THREE_MONTHS_NOTES: readonly NoteDeclaration[] = [
  {
    id: 'notRealYet',
    title: 'When it does not seem real',
    theme: 'loss',
    nextStep: { type: 'practice', practiceId: 'fiveSenses' },
    loadBody:
      () => `You know that {partner} has died. You have told people so yourself. And still some part of you is waiting for the mix-up to be sorted out.

This is shock. It can make you oddly calm, and good at finding the right papers. It can make the street look like a film of a street. People will say how well you are doing, and you won't know who they mean.

News this big goes in slowly. When everything seems far off, pick up something near you, and feel its weight and its edges.`,
  },
  {
    id: 'somethingToEat',
    title: 'Eating when nothing appeals',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: { type: 'reading', readingId: 'sleepAndEating' },
    loadBody:
      () => `Bread and butter counts. So does a banana, a cup of soup, cold rice, or cereal at four in the afternoon. Eating it standing up counts.

Grief can switch hunger off, so waiting until you feel like food is a poor plan. Tie it to something that happens anyway. When the news comes on, eat a little. When you brush your teeth, drink some water. If you can hardly eat at all, tell a doctor.

And if anyone asks what they can bring, say small portions, in a dish they don't want back.`,
  },
  {
    id: 'afterTheFuneral',
    title: 'After the funeral',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'What would you have said, or done, if the goodbye had been only yours?',
    },
    loadBody:
      () => `A funeral is a lot like a job. There are times to fix, people to feed and hands to shake. Some widows remember every face. Others recall nothing but a pair of shoes, or could not be there at all.

Then it is over, and everyone else goes back to a life that is still the same shape.

If it did not feel like your goodbye, that was not your only chance. There can be another, with no guests, on any day you choose. It can take two minutes. It can include the things that no one says in a speech.`,
  },
  {
    id: 'visitors',
    title: 'Visitors and phone calls',
    theme: 'dailyLife',
    nextStep: { type: 'reading', readingId: 'helpFromOthers' },
    loadBody: () => `How did you end up being the one who makes the drinks?

People come because they care, and then they sit there, and you find yourself comforting them. Here are three things you are allowed to say. "I can manage half an hour." "Would you wash those cups while you're here?" "Not today, but please ask me again next month."

That last one is worth saying often. Company tends to come all at once, and you will want some of it later. If hardly anyone has come, pick one person and name a day.`,
  },
  {
    id: 'sayingTheWords',
    title: 'Having to tell someone',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'practice', practiceId: 'waveInPublic' },
    loadBody:
      () => `There is always somebody who hasn't heard. They stop you outside a shop, smiling, and ask how {partner} is.

So you have to say it, and watch their face change, and then help them with their shock while your own comes back.

It is a little easier with the words ready. Make them short, and put the way out on the end. Say that {partner} has died. Then say, "I can't talk about it here, but it's good to see you." Try it aloud once at home. When it happens, you can say it and keep walking.`,
  },
  {
    id: 'oneForm',
    title: 'One form, one call',
    theme: 'dailyLife',
    nextStep: { type: 'reading', readingId: 'paperworkAndScams' },
    loadBody: () => `The letters all sound urgent. Only some of them are.

Find a box or a bag, and put every one in it. At your best time of day, look through for dates and nothing else. Some claims for money have a time limit, so those go on top.

Then make a single call. Start with, "My partner has died, and I need you to go slowly." Ask for the name of the person you are talking to, and write it down. Ask them to send you what they said.

After that the office is shut for the day.`,
  },
  {
    id: 'listeningForTheDoor',
    title: 'Still listening for the door',
    theme: 'loss',
    nextStep: { type: 'reading', readingId: 'sensingPresence' },
    loadBody:
      () => `A car slows outside at the usual time, and your head comes up. You see the back of a coat in a crowd, and you have taken two steps before you remember.

You learned to expect {partner} one day at a time, over and over, until it needed no thought. That kind of knowing is not undone by being told. It has to be wrong a great many times first, and each time hurts.

None of this means that your mind is going. It is very common, though few people talk about it.`,
  },
  {
    id: 'yourOwnHealth',
    title: 'Your own health',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Health',
      actionText: 'Book a visit to my own doctor, and tell them my partner died',
    },
    loadBody:
      () => `Does your own doctor know that {partner} died? It is not always in your records, and it is never too late to mention.

It is worth a visit just to say so. Grief is hard on sleep, on blood pressure and on the heart. It is also when people run out of their own pills, miss a test, or put a new pain down to sadness.

Write down what you have noticed, and take the list with you.

Some things can't wait. For chest pain, a struggle to breathe, fainting, a drooping face, sudden weakness or slurred speech, call your emergency number.`,
  },
  {
    id: 'tearsKeepNoTimetable',
    title: 'Crying, and not crying',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'reading', readingId: 'cannotCry' },
    loadBody:
      () => `Dry eyes at the funeral, and then floods over a jar that won't open. Or crying so much that your ribs ache. Or not one drop, while a neighbour who barely knew {partner} sobs on your shoulder.

People watch a widow's face and draw conclusions. Perhaps you have been watching it too.

But how much a person cries depends on their body, on how they were brought up, and on who is in the room. It tells you very little about what they have lost. Tears or none, you have nothing to prove.`,
  },
  {
    id: 'decisionsThatCanWait',
    title: 'Decisions that can wait',
    theme: 'dailyLife',
    nextStep: { type: 'reading', readingId: 'firstWeeks' },
    loadBody:
      () => `Sell the car. Get a dog. Come and stay with us for good. Clear the clothes out quickly, it's kinder.

Advice pours in after a death, mostly from people who can't bear to see you hurting and want something to be done. Put one question to each idea. What happens if I leave this for six months?

Now and then the answer is a real cost, and it is time to get proper advice. Far more often the answer is nothing. For all of those, one reply will do. "I'm not deciding that yet."`,
  },
  {
    id: 'ifOnly',
    title: 'The words "if only"',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: {
      type: 'journal',
      prompt: 'What would you say to a friend who kept thinking "if only"?',
    },
    loadBody:
      () => `If only I had noticed. If only I had called sooner, or stayed, or said it differently.

The mind goes back and back, hunting for the turn that would have led somewhere else. And each time, it takes along something you did not have then. It knows the ending. Everything looks different in that light.

Arguing with the thought seldom stops it. When it comes, try naming it. "There is the if only again." If it will not leave you alone, tell a doctor or someone you trust.`,
  },
  {
    id: 'keysInTheFridge',
    title: 'Forgetting things',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: { type: 'reading', readingId: 'fogAndForgetting' },
    loadBody:
      () => `The keys turn up in the fridge. You get to the bottom of a page with no idea what was on it. The name of an old friend has simply gone.

Grief takes up a great deal of attention, and poor sleep takes much of the rest. So let paper do the remembering. Keep one notebook, and one bowl for keys and glasses. Set a timer whenever you turn on the stove or run a bath. Take extra care on stairs and roads.

Grief is not the only cause. If this is new, gets worse or frightens you, tell a doctor.`,
  },
  {
    id: 'leftWhereTheyWere',
    title: 'Things left where they were',
    theme: 'loss',
    nextStep: {
      type: 'action',
      valueLabel: 'Home',
      actionText: 'Take a photo of one thing, just as it was left',
    },
    loadBody:
      () => `Glasses on the arm of a chair. A list with two things crossed off. A coat with something still in the pocket.

These were put down by a person who meant to pick them up again, which is why they can be harder to look at than any photograph. Some widows dust around them. Some need them out of sight by the evening.

The one thing to guard against is a helpful visitor with a rubbish bag. Tell people what must not be touched or washed. You owe no reason.`,
  },
];
