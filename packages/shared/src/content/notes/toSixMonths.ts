import type { NoteDeclaration } from './types';

export const TO_SIX_MONTHS_NOTES: readonly NoteDeclaration[] = [
  {
    id: 'whenTheCardsStop',
    title: 'When the cards stop',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Friendship',
      actionText: 'Reply to one person who wrote "if there is anything I can do"',
    },
    loadBody:
      () => `The flowers have been thrown out and the dishes returned. The phone has gone back to its old habits.

Most of those people have not forgotten you. They are afraid of intruding, or they think that someone nearer to you has it in hand. All of them think so at once.

Look back through the cards and messages for the ones that say, "If there is anything I can do." Those offers have no end date. Choose someone you like, and answer as if it came today. "There is, actually. Are you free on Thursday?"`,
  },
  {
    id: 'sinkingIn',
    title: 'When it sinks in',
    theme: 'loss',
    nextStep: { type: 'reading', readingId: 'griefOrDepression' },
    loadBody:
      () => `It can be frightening to feel worse than you did at the start. You got through the funeral and the forms. Why is it now that you can't get your shoes on?

Often the numbness has worn off, as it does after the dentist. Until then, {partner} could almost have been away on a trip. Then a day comes when you understand the word "never".

This is a well known part of grief, and it tends to come just as others expect you to feel better. Tell one of them the truth. If you feel hopeless, tell a doctor, or tap Help now to find someone today.`,
  },
  {
    id: 'tiredToTheBone',
    title: 'So tired',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: { type: 'reading', readingId: 'achesAndExhaustion' },
    loadBody: () => `You have done one load of washing and you need to lie down.

Count what else you did. You woke, and remembered. You walked past the chair. You decided six things with no one to ask. You kept your voice level on the phone. All that, on broken sleep.

Plan as you would after a bad bout of flu. Put one thing in each day, and leave a gap after it. Sit down for any job that can be done sitting. Tiredness can have other causes too, so mention it when you next see a doctor.`,
  },
  {
    id: 'angry',
    title: 'Being angry',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: {
      type: 'journal',
      prompt: 'Who or what are you angry with? Be as unfair as you like.',
    },
    loadBody: () => `Everyone was ready for you to be sad. Fewer are ready for you to be furious.

It can be with the doctors, or God, or a couple arguing about paint in a shop. It can be with {partner}, for leaving you with all this. It can land on whoever is nearest, which is often the person being kindest.

Anger has energy, and it likes a job. Scrub a pan. Walk fast. Write the letter, with all the bad words in, and don't send it. If someone got scorched, "That wasn't about you" will mend most of it.`,
  },
  {
    id: 'halfSpeed',
    title: 'Work, and people who count on you',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Honesty',
      actionText: 'Tell one person who relies on me what I can manage for now',
    },
    loadBody:
      () => `Most of us are expected somewhere. There is a job, or a person to look after, or a hall that won't get unlocked unless we go.

It can be a relief. For an hour or two you know what to do. Then you make a mistake that you would never have made before, and have to leave the room.

People find it easier to help with something exact. Tell them which part you can still do well, which part needs checking, and which part someone else had better take for now. Say when you will look at it again.`,
  },
  {
    id: 'weAndI',
    title: 'Saying "we"',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'journal', prompt: 'Finish this as many ways as you like: We always...' },
    loadBody:
      () => `"We usually go in the morning." "That's our bank." It is out before you hear it, and then you wonder whether to go back and correct yourself.

Such small words, and there is one in nearly every sentence. Is it "likes" or "liked"? Is it "our bed" or "my bed"?

Say whichever comes. A great deal is still "ours", in any case. The years are, and the jokes, and the mistakes you made together. Some widows use both words for the rest of their days, one for the shopping and one for the stories.`,
  },
  {
    id: 'howAreYou',
    title: 'Answering "How are you?"',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Honesty',
      actionText: 'Give one person the long answer',
    },
    loadBody: () => `It helps to keep three answers, like three sizes of bag.

The small one is for the person at the checkout. "Not too bad, thanks." It is only a way of saying hello.

The middle one is for people who mean it but are on their way somewhere. "Up and down. Thank you for asking."

The large one is the truth, and it needs a chair and twenty minutes. The danger is that you get so good at the other two that it never comes out. Who could take it? Start with, "Do you want the real answer?"`,
  },
  {
    id: 'nameOnTheEnvelope',
    title: 'The name on the envelope',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'practice', practiceId: 'paperwork' },
    loadBody:
      () => `Somewhere a computer still believes that {partner} is due for an eye test. Another would like to offer a very good rate on a loan.

It can spoil a whole morning. And yet when you call and get the name taken off, that hurts as well. It feels like erasing a person, one list at a time, with your own hand.

Anything about money needs dealing with, and a friend can sit by you while you do. As for the rest, if you like seeing that name come through the door, let the catalogue keep coming.`,
  },
  {
    id: 'theFoodShop',
    title: 'Shopping for food',
    theme: 'dailyLife',
    nextStep: { type: 'practice', practiceId: 'waveInPublic' },
    loadBody:
      () => `No one warns you about the supermarket. Your hand goes out for the kind of jam that only {partner} ate. Everything comes in the wrong size. And they are playing that song.

Go at a quiet hour, with a list of five things. Try a different shop, where the shelves know nothing about you. Have it delivered, or take someone with you.

If it comes over you anyway, leave the basket and get some air. The staff find baskets in odd places every day, and they just put the things back.`,
  },
  {
    id: 'dreams',
    title: 'Dreams, or none',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'reading', readingId: 'dreamsAndNightmares' },
    loadBody:
      () => `In the dream, {partner} is in the kitchen, and there has been some mistake. Then you wake and have to be told all over again.

Or the dream is a horrid one, and stays on you until lunch. Or you go to bed hoping for a glimpse and get nothing, while a cousin calls to tell you about a lovely one.

We don't choose any of it, and it is no test of love. After a good one, jot down a few words, because they fade fast. After a bad one, put on a light and say what day it is.`,
  },
  {
    id: 'lookingAtTheMoney',
    title: 'Looking at the money',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Independence',
      actionText: 'Write down what comes in and what goes out, with someone beside me',
    },
    loadBody:
      () => `The rent does not halve. Nor does the heating. Many widows lie awake over money, and feel ashamed to be thinking of it at such a time.

A worry with no number on it can be any size it likes. So in daylight, with someone you trust, take one sheet of paper. On the left, put what comes in each month. On the right, put what goes out. Stop there for today.

If the right side is bigger, take the sheet to a free advice service soon. Ask them, too, whether there is anything you have not claimed.`,
  },
  {
    id: 'waitingForBadNews',
    title: 'Waiting for more bad news',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'reading', readingId: 'anxietyAndDread' },
    loadBody:
      () => `Someone is ten minutes late, and you have already pictured the police at the door.

Before, you knew that the worst could happen, in the way that everyone knows it. Now your body knows. It has posted a guard, and the guard can't tell a late bus from a disaster. That is why grief so often comes with anxiety, a tight stomach and a jump at every ring of the phone.

When it starts, say what you actually know, in the dullest words you can find. "It is ten past six, and they are not here yet."`,
  },
  {
    id: 'longWeekends',
    title: 'The longest day of the week',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Community',
      actionText: 'Put one fixed thing into my hardest day of the week',
    },
    loadBody:
      () => `For a lot of widows it is Sunday. Offices are shut, friends are with their families, and it feels rude to phone. For you it could be Friday night, or whichever day the two of you did nothing much, together.

A whole empty day is hard to cross. Two halves are easier. Put one fixed thing in the middle, and have it be the same each week, to save deciding. A swim, a service, a market, a call at two.

Somebody else you know dreads that day as well. Who has been on their own for a while?`,
  },
];
