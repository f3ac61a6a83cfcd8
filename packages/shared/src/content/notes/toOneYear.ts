import type { NoteDeclaration } from './types';

export const TO_ONE_YEAR_NOTES: readonly NoteDeclaration[] = [
  {
    id: 'smallFirsts',
    title: 'The firsts that no one marks',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'What have you done for the first time without {partner}, that nobody noticed?',
    },
    loadBody:
      () => `People know about the big dates, and some will send a message. No one sends a card for the first power cut. Or the first time you come home from somewhere with nobody to tell that you got back. Or the first zip you can't reach.

These are not on any calendar, so you can't brace for them. That is why a small one can flatten you when you sailed through a big one.

Most of them pass with no witness. They deserve to be written down somewhere, even if only here.`,
  },
  {
    id: 'friendsWhoWentQuiet',
    title: 'The friend who went quiet',
    theme: 'dailyLife',
    nextStep: { type: 'practice', practiceId: 'leftOut' },
    loadBody: () => `Sometimes the friend who goes quiet is the one you would have bet on.

Perhaps they did not know what to say, and left it a week, and then were ashamed of the week. Perhaps you remind them of what could happen in their own house. Whatever the cause, it is a second loss, and no wonder it hurts.

Do you want them back? If so, a light message gives them a way in. "I miss you. No need to say anything wise." If you don't, spend the effort on the people who turned up.`,
  },
  {
    id: 'oneDrawer',
    title: 'Sorting one drawer',
    theme: 'loss',
    nextStep: { type: 'practice', practiceId: 'belongings' },
    loadBody:
      () => `If you ever want to start, start with something dull. Cables, say, or old bills. Leave the coat for another year.

Set out three boxes, for keep, give and not sure. Expect the third to be the fullest. Stop after half an hour, even if it is going well, because you will find a bus ticket from some ordinary day and need to sit on the floor.

Check the pockets. Leave the box for giving by the door for a week, in case you change your mind. And if you never want to start, a full drawer does no harm.`,
  },
  {
    id: 'learningTheJob',
    title: 'A job that was never yours',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: { type: 'practice', practiceId: 'partnersJob' },
    loadBody:
      () => `Every couple splits the world in two. One knows the tax, or the fuse box, or how to cook the rice. The other never has to learn.

Now you are meeting some things as a beginner, and can't ask the one who knew. No wonder a flashing light can bring you to tears.

When someone offers to do it, ask them to show you instead, with your hands on it and theirs in their pockets. Write the steps in your own words. Tape them to the thing itself.`,
  },
  {
    id: 'aGoodDay',
    title: 'Guilt after a good day',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'Describe a good hour that you have had. What came after it?',
    },
    loadBody:
      () => `You laughed, properly, the old way. Perhaps a whole afternoon went by and you enjoyed it. Then on the way home it hit you, as if you had left a friend waiting in the rain.

Pain can come to feel like the last job you do for {partner}, so that time off seems disloyal. But see what happened. You had the afternoon, and nothing was taken away. Every memory is still there.

The guilt will probably turn up after the next good day too. Have the day anyway.`,
  },
  {
    id: 'unexpectedPeople',
    title: 'The people you did not expect',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Friendship',
      actionText: 'Tell someone that a small thing they did helped',
    },
    loadBody:
      () => `A neighbour you only used to nod to has been taking your rubbish out. Someone from years ago writes every few weeks, and never minds if you don't reply. The person at the pharmacy remembers your name.

It is easy to look past them while you are watching for the ones you counted on. One of them could be a real friend in the making. Next time, keep them talking a minute longer.`,
  },
  {
    id: 'theRing',
    title: 'A ring, or whatever you wear',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: {
      type: 'journal',
      prompt: 'Tell the story of something you wear or carry because of {partner}.',
    },
    loadBody:
      () => `Same finger. Other hand. On a chain. In a dish by the bed. Off for a week, and then back on. Made into something new, or sold to pay a bill.

Widows do all of these, and some never had a ring, but have a watch or an old shirt that matters just as much.

Other people like to treat it as a signal. They glance at your hand to see how you are getting on. Let them wonder. If you are curious how a change would feel, try it indoors for an hour, where there is no one to notice.`,
  },
  {
    id: 'invitations',
    title: 'Saying yes, with a way out',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Courage',
      actionText: 'Accept one invitation, and plan how I will get home',
    },
    loadBody:
      () => `The trouble with an invitation is that it asks how you will feel on the nineteenth. How would you know?

There is an answer between yes and no. "I'd like to come. I might have to drop out on the day, or leave early. Is that all right?" Almost anyone will say that it is.

Then sort out your own way home, so that you are not waiting on someone else's good time. Ask a friend to meet you outside, since walking in is the worst part. Forty minutes counts as having gone.`,
  },
  {
    id: 'notASaint',
    title: 'Remembering the faults too',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'journal', prompt: 'What did {partner} do that drove you up the wall?' },
    loadBody:
      () => `To hear people talk, {partner} never sulked, never told the same story twice, and never once made you late.

It is kindly meant. But you shared your days with a real person, and this polished one can feel like a stranger. If there were serious hurts, all the praise can leave you very alone with them. A helpline will listen to those too.

You are the one who knows the rest. The noise while eating. The thing that never got fixed. The subject that could not be raised. Some of it you miss, to your surprise, and some of it you don't miss at all.`,
  },
  {
    id: 'emergencyContact',
    title: 'The box marked "emergency contact"',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Independence',
      actionText: 'Ask someone to be my emergency contact',
    },
    loadBody:
      () => `It is halfway down the form, between your address and your allergies. You used to fill it in without thinking. Now you sit in a waiting room with the pen stopped.

The box seems to ask who you matter to most. All that the clinic wants is someone who answers the phone. A sensible neighbour will do very well.

Settle it at home, before the next form. Most people are touched to be asked. Put their number on a card in your purse, and offer to be theirs.`,
  },
  {
    id: 'otherPeoplesGrief',
    title: 'When others grieve differently',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Family',
      actionText: 'Ask someone else what they miss most',
    },
    loadBody:
      () => `One person wants to talk about {partner} all the time. Another leaves the room. A third has firm views about the headstone, or wants the watch, or seems to think their loss is the biggest.

Each of them knew someone slightly different, from school, or work, or home. And their bad days seldom fall on yours. So people who could be a comfort to each other end up sore.

You can't do their grieving, and you need not match it. Sometimes a plain question clears the air. "What do you miss most?" Then take turns.`,
  },
  {
    id: 'tableOfCouples',
    title: 'Being out with couples',
    theme: 'dailyLife',
    nextStep: { type: 'reading', readingId: 'envyOfCouples' },
    loadBody:
      () => `They are old friends, and they are trying. But one of them picks a thread off the other's sleeve, and you have to study the menu. Then there is the fuss about who pays for you.

Envy is a miserable thing to feel about people you like. It does not mean that you wish them harm.

Some friendships that were built for four work better rebuilt for two. See one of the pair alone, in the daytime, doing something side by side. You could find that in all those years you never really had a talk.`,
  },
  {
    id: 'plansYouHad',
    title: 'The plans you had',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'journal', prompt: 'What were the two of you going to do one day?' },
    loadBody:
      () => `There was going to be a trip, or a smaller place, or just more time once things settled down. Maybe you were going to get along better.

No one else can see this part of the loss. There are no photos of it, and nothing to pack in a box. Yet you had been there so often in your mind that you knew where the chairs would go. It makes sense to grieve for years that never happened.`,
  },
  {
    id: 'gettingThingsFixed',
    title: 'Having someone in to fix things',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Home',
      actionText: 'Ask a neighbour who they trust for repairs',
    },
    loadBody:
      () => `Something is dripping, and a stranger is in your kitchen, shaking their head and naming a price.

A few habits help. Get names from people you know, before anything breaks. Never hire someone who just knocks at the door. Ask for the price in writing. Have a friend drop in while they are there, and don't feel bound to mention that you are a widow.

You have also lost a useful line, the one about having to talk it over at home. Keep using it. "I'll discuss it and let you know." They needn't know who with.`,
  },
  {
    id: 'unfinishedArgument',
    title: 'The argument you never finished',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt:
        'Write your side to {partner}. Then, if you want, write what you think the reply would be.',
    },
    loadBody:
      () => `Nearly every couple has an argument that never got finished. It could be about money, or a relative, or something said years ago in a car. You both assumed there would be time to come back to it.

Now you have the last word, and it is no use to you.

Perhaps you want to say sorry. Perhaps you are still waiting to hear it. A death does not settle who was right, and you can miss someone badly and still think they were wrong about that. What would you say, if you knew you would not be interrupted?`,
  },
  {
    id: 'toTheCornerAndBack',
    title: 'Getting out for a few minutes',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Health',
      actionText: 'Go outside and move for ten minutes',
    },
    loadBody:
      () => `Don't wait to feel like it. The wish to go out tends to arrive about five minutes after you have gone.

Pick a mark that is almost silly, such as the corner, or the end of the hall. Use a stick or wheels if that is how you get about. Wear what you have on. When you reach the mark, you are free to turn round.

It won't change what has happened. But you will have moved, and seen something else, and the day will have a before and an after.`,
  },
  {
    id: 'theLongWayRound',
    title: 'Places you avoid',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'Is there somewhere you keep away from? Do you want it back?',
    },
    loadBody:
      () => `Many widows have a private map. There is a cafe they don't pass, a road they don't take, a side of town that is shut.

Some of those places you will never need again, and good riddance. Others were yours too, and you liked them. It is a pity to lose the park as well as {partner}.

If there is one you want back, go at it in pieces. Pass the gate with a friend. Another day, go in for five minutes. Leave whenever you like. If a place brings back the death itself, talk to a doctor first.`,
  },
  {
    id: 'cookingForYourself',
    title: 'One proper meal',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Health',
      actionText: 'Cook one thing that I like, and sit down to eat it',
    },
    loadBody:
      () => `Was there something you stopped making because {partner} couldn't stand it? Fish, perhaps, or anything with garlic?

Cooking can seem pointless with no one to say that it's nice. Toast takes over. Once this week, try making a real dish, chosen by nobody but you. If you were never the cook, an egg with something green beside it is a real dish.

Use a plate you like. Sit wherever is easiest, with a voice on the radio if that helps. If you make enough for two out of habit, that is tomorrow taken care of.`,
  },
  {
    id: 'yourOwnBirthday',
    title: 'When your own birthday comes',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Kindness',
      actionText: 'Choose one small thing for my next birthday, and tell someone',
    },
    loadBody: () => `You expect the other dates to hurt. Your own birthday can take you by surprise.

Whether {partner} made a great fuss or bought the card that same morning, there was a way that it went. Now one envelope is missing, and all the others say happy.

Whenever it next comes round, people will be unsure what you want, so tell them. Lunch but no singing. A walk and no presents. Nothing at all, and please don't surprise me. And if there was something you were always given, it is not foolish to go and buy it.`,
  },
  {
    id: 'theEveningGlass',
    title: 'Drinking in the evening',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: { type: 'reading', readingId: 'drinkingMore' },
    loadBody:
      () => `A drink marks the end of the day, and takes the edge off. It is easy to miss how fast the bottle goes. Pills for sleep can creep up in the same way.

If that is you, just count for a week. Make a mark on a scrap of paper each time, with no scolding. Note how you slept.

If you lean on either, tell a doctor without waiting for the count. They hear this every day. If you drink a lot or take the pills often, see them before you stop, as stopping suddenly can be dangerous.`,
  },
  {
    id: 'partnersBirthday',
    title: 'A birthday with no one to give to',
    theme: 'loss',
    suitsAnyTime: true,
    nextStep: { type: 'journal', prompt: "Tell the story of one of {partner}'s birthdays." },
    loadBody:
      () => `You will still see the perfect present. It will be in a shop window, in the right size, after all the times when you couldn't think of a thing.

Of all the dates, this one has least to do with the death. It belongs to the whole life, including the part before you met. Cook the favourite meal, or buy the present and give it away. Or let the day go by quietly.`,
  },
  {
    id: 'sayingNo',
    title: 'Saying no',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Independence',
      actionText: 'Say no to one thing, without giving a reason',
    },
    loadBody:
      () => `Some people have decided that you need to be kept busy. Others have noticed that you seem to be free, and could you just mind this, or run that?

It is hard to refuse those who have been good to you. It can feel as if you are in debt, or as if they will never ask again.

Try it with no reason attached, because a reason gives them something to solve. "No, but thank you for thinking of me." If you like the person and not the plan, add what you would enjoy. "Not the choir. Coffee, though."`,
  },
  {
    id: 'thisTimeBefore',
    title: 'The weeks before the anniversary',
    theme: 'loss',
    nextStep: { type: 'practice', practiceId: 'shortBodyScan' },
    loadBody:
      () => `The light falls a certain way. The same things are back in the shops. You are sleeping badly and snapping at people, and only then do you look at the calendar.

The weeks that come before the date of a death are often harder than the day. The mind starts counting. This was when we still didn't know. This was the last time we went out.

Whenever that stretch comes, treat it like bad weather that has been forecast. Take on less. Get easy food in. When you are pulled back to then, press your feet on the floor and say today's date.`,
  },
  {
    id: 'tellSomeoneTheDate',
    title: 'Tell someone the date',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Friendship',
      actionText: 'Tell one person which date will be hard, and what would help',
    },
    loadBody:
      () => `The date is carved so deep in you that it seems impossible anyone could forget. But even good friends tend to remember only the month. Those who do know often keep quiet, unsure what to say.

So the day comes, the phone is silent, and it feels like a verdict.

Don't set them a test that they don't know they are taking. A week or two ahead, send a line. Give the date that {partner} died, and ask, "Would you call me that evening?" The call is worth just as much when you have asked for it.`,
  },
  {
    id: 'theDayItself',
    title: 'What to do on the anniversary',
    theme: 'loss',
    nextStep: { type: 'practice', practiceId: 'anniversaries' },
    loadBody:
      () => `There is no right way to spend the date of a death. Your faith or family may have a custom, and it can be restful to be told what to do. If not, small is usually better than grand.

Give the remembering a time and a place. Light something, go somewhere, or play one song. Then have a plain thing to do next, with food in it.

Make a second plan that you could manage from bed, and choose between them that morning. And if you feel nothing much when it comes, you have done nothing wrong.`,
  },
  {
    id: 'theDayAfter',
    title: 'The day after a big day',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'action',
      valueLabel: 'Kindness',
      actionText: 'Plan something easy for the day after a hard date',
    },
    loadBody:
      () => `You saw it coming, you gathered yourself, and you managed. People were kind. Then you wake the next morning, and {partner} is still not here, and there is another day to get through.

This slump catches a lot of widows out. Without meaning to, they had been treating the date as the top of a hill.

So whenever you plan for a hard day, plan for the one after it too. Keep it clear of anything difficult. Save one of the people who offered, and have them come then.`,
  },
];
