import type { NoteDeclaration } from './types';

export const LATER_NOTES: readonly NoteDeclaration[] = [
  {
    id: 'noFinishLine',
    title: 'Why it can get harder later',
    theme: 'loss',
    nextStep: { type: 'reading', readingId: 'secondYear' },
    loadBody:
      () => `Plenty of widows say that the second year was worse than the first. They tend to say it quietly, and only to each other.

At the start there is so much to get through, and each thing is a kind of task. Later the same dates come round again, and you see that they always will. The question changes from how to get through the week to how to live now.

That is a bigger question, and a slow one. If you are asking it, at whatever point, you have not slipped backwards. If it leaves you feeling hopeless, tell a doctor.`,
  },
  {
    id: 'doingSoWell',
    title: 'When everyone thinks you are fine',
    theme: 'dailyLife',
    nextStep: { type: 'reading', readingId: 'loneliness' },
    loadBody:
      () => `You get your hair cut. You turn up on time, and ask after people's knees. As far as anyone can see, the job is done.

Much of it is real, too. But they see you from ten until four, and not when you put your key in the door.

It gets harder to bring up as time passes, because you fear the look that says, "Still?" Tell them how to take it. "Nothing's wrong, and I don't need cheering up. The grief is just heavy this week, and I wanted someone to know."`,
  },
  {
    id: 'fadingDetail',
    title: 'When the details fade',
    theme: 'loss',
    nextStep: { type: 'reading', readingId: 'fearOfForgetting' },
    loadBody:
      () => `What did those hands look like? How did that laugh start? You reach for something you knew as well as your own name, and it isn't there. It can feel like a second death, and one you were meant to prevent.

Memory can't be forced. Try to call up a face and you get a photograph. Instead, think of {partner} doing something, like carrying a tray, or hunting for keys, or calling up the stairs.

When a scrap comes back, write it down that day, however small. One scrap often has another caught on it.`,
  },
  {
    id: 'yourOwnTaste',
    title: 'What do you like?',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Growth',
      actionText: 'Try one small thing, only to find out if I like it',
    },
    loadBody:
      () => `How warm do you like a room? What time would you eat, left to yourself? Do you in fact enjoy that programme, or was it just always on?

Sharing a life means a thousand small deals, most of them long forgotten. You can go on keeping your side of them for years.

Test one. Buy the other kind of bread. Sit in the other chair. Some things will turn out to have been yours all along, and that is good to know. Others you will drop with a small, guilty thrill.`,
  },
  {
    id: 'newsToTell',
    title: 'News you want to tell',
    theme: 'loss',
    nextStep: { type: 'practice', practiceId: 'sharingNews' },
    loadBody:
      () => `The shop on the corner has changed hands. A niece has had a baby, and the couple next door have split up, just as you both said they would. There are things in the headlines that {partner} never heard of.

It piles up. Each bit of news is one more way that the world has gone on, and the person you would have told is missing. You often know exactly what the comment would have been. If you gave a report, where would you start?`,
  },
  {
    id: 'aNightAway',
    title: 'Going away by yourself',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Courage',
      actionText: 'Look up one place I could go for a day',
    },
    loadBody:
      () => `Start with somewhere you can get home from. A day out will do, or one night in a town an hour away.

The hard parts are rarely the ones you fear. You will manage the tickets. It is having no one to watch your bag, or to nudge and say, look at that. Dinner is the other one, so eat your main meal at noon, when lots of people are alone. Arrange to send a friend one picture a day.

Before you leave, make the bed and put something nice in the cupboard. Coming back is part of the trip.`,
  },
  {
    id: 'outOfNowhere',
    title: 'When grief comes out of nowhere',
    theme: 'loss',
    nextStep: { type: 'practice', practiceId: 'fiveSenses' },
    loadBody:
      () => `You can be having a steady day. Then a stranger on the bus clears their throat in a certain way, and it is as bad as the first day.

Time does not seem to make these moments much weaker. What changes for most people is the gap between them, and how soon they can stand up afterwards.

You also know something now that you didn't at the start. You have been in this exact place before, and it ended, and you had your supper. Hold the rail. Look at what is out of the window. Get off a stop late if you need to.`,
  },
  {
    id: 'peopleWhoNeverKnew',
    title: 'Friends who never met your partner',
    theme: 'dailyLife',
    nextStep: {
      type: 'journal',
      prompt: 'How would you describe {partner} to a new friend, in three sentences?',
    },
    loadBody:
      () => `Sooner or later you have friends who never met {partner}. To them you are a person who comes alone, and always has.

It can be restful. Nobody gives you the pitying look. It can also feel as if they have started a book in the middle, and don't know that there were other chapters.

You choose when to tell them, and how much. It often goes best as part of some other story, with the name dropped in. That way they get to meet a person who once got locked in a museum, say, before they hear about a death.`,
  },
  {
    id: 'habitsYouCaught',
    title: 'Habits you caught',
    theme: 'loss',
    nextStep: { type: 'journal', prompt: 'What do you do or say now that came from {partner}?' },
    loadBody:
      () => `You hear yourself say it, in just that tone. Or you notice that you have checked the back door twice, which used to annoy you so much.

People who share a life rub off on each other. It is hard to tell who first folded towels that way, or who started calling the car by its name. You worry about what you are forgetting, and all the while your hands remember.`,
  },
  {
    id: 'changingARoom',
    title: 'Changing a room',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Home',
      actionText: 'Change one small thing at home to suit me',
    },
    loadBody:
      () => `The lamp has always been on that side, because that was where {partner} sat. You have been squinting ever since.

A home can slowly turn into a museum, with you as the guard. Yet the two of you changed things all the time. It only stopped on one particular day, and that day's layout was never meant to be final.

Take a picture of it as it is. Then move the lamp. Leave it a week, since anything looks wrong at first. If you still hate it, the picture shows how to put it back.`,
  },
  {
    id: 'growingOlderAlone',
    title: 'Getting older than the photographs',
    theme: 'loss',
    nextStep: { type: 'journal', prompt: 'What would {partner} notice first about you now?' },
    loadBody:
      () => `A new haircut, new glasses, a line or two that {partner} never saw. The face in the frame stays just as it was.

It is an odd sort of gap, and it widens by a day each day. If you were the younger one, there can even come a birthday when you draw level.

Part of what you lost is the person who remembered you as you were when you met, and could still see that when looking at you. Is there anyone left who knew you then? It could be a good week to call them.`,
  },
  {
    id: 'noticingSomeone',
    title: 'If you are drawn to someone new',
    theme: 'dailyLife',
    nextStep: { type: 'practice', practiceId: 'someoneNew' },
    loadBody:
      () => `You may never be drawn to anyone new. But one day you might find that you have dressed with care because a certain person will be there.

Widows describe feeling sixteen and ninety at once, and unfaithful as well. Wanting company, or sex, or someone to save up stories for, takes nothing from what came before. Nor does it commit you to more than a coffee.

Go at your own speed. Meet where there are people, and tell a friend. Anyone worth having can bear to hear {partner}'s name. If anyone asks for money, say no and tell someone you trust.`,
  },
  {
    id: 'aDayWithout',
    title: 'When a day passes without grief',
    theme: 'loss',
    nextStep: { type: 'journal', prompt: 'When does {partner} come to mind now, without hurting?' },
    loadBody:
      () => `You are brushing your teeth when you realise that you have not thought of {partner} since yesterday. Or a date went by, and you only saw it two days later.

Once you would have given anything for an hour's rest from it. Now that it comes, you feel sick.

Think back to when the two of you were busy. Whole days passed when you hardly gave each other a thought, and neither of you called that betrayal. You took each other for granted, in the good sense. Something like that can come back.`,
  },
  {
    id: 'noOneNew',
    title: 'Not wanting a new partner',
    theme: 'dailyLife',
    nextStep: { type: 'journal', prompt: 'What do you like about running your own days?' },
    loadBody:
      () => `"You're still young," they say, or, "You're never too old." They know someone very nice.

Some widows feel that they are still married. Some did years of looking after another person, and have no wish to start again. Some have found that they like the whole bed. None of them is stuck.

A life can be full of love with no romance in it. It does take some arranging, since one person used to cover so many jobs. You need one friend for films, one for bad news, and one with a ladder. Which of those are you short of?`,
  },
  {
    id: 'seeingItWhole',
    title: 'Seeing those years differently',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'What do you understand now about your life together that you did not see then?',
    },
    loadBody:
      () => `From inside a life together, you can't see its shape. It was just Tuesday, and then Wednesday.

With distance, things stand out. You see how much {partner} quietly did, now that it goes undone. Or you see how much you gave up, and how careful you had to be. Often it is both, and it can be upsetting to have new feelings about someone who can't answer.

The story you told at the funeral was the one you had that week. It can keep changing. If you were hurt or afraid at home, a helpline can still help with that.`,
  },
  {
    id: 'stayOrMove',
    title: 'Stay or move?',
    theme: 'dailyLife',
    nextStep: { type: 'reading', readingId: 'movingHouse' },
    loadBody: () => `Whether to move is really two questions.

First, leave {partner} out of it. If you were shown this place today, with these stairs, these bills and these neighbours, would you take it? Could you manage here with a broken ankle?

Second, what are you afraid would be left behind? Go round and name it. Some will fit in a van. Some is the mark on a door frame, or the way the light comes in.

Not everyone gets a choice. If you have one, staying can be a real decision too, made on purpose, and looked at again in a year.`,
  },
  {
    id: 'thingsWearOut',
    title: 'When things wear out',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'Tell the story of one everyday thing that you chose together.',
    },
    loadBody:
      () => `It was only a toaster. But you bought it together, and {partner} knew the trick with the lever, and now you are crying at the dump.

One by one, the things you shared get used up. The car goes, and the towels, and the last jar with that writing on the label. Each new thing is one that {partner} never touched. It is quite all right to say thank you to a toaster.`,
  },
  {
    id: 'theWordWidow',
    title: 'The word "widow"',
    theme: 'dailyLife',
    nextStep: { type: 'journal', prompt: 'Write "I am" five times, and finish it five ways.' },
    loadBody:
      () => `Some can't bear the word. It sounds like somebody else. Others hold on to it, because "single" would leave out the most important part.

It is a useful word at times. It gets you through a phone call, and it helps you find the others. But it names you by one thing that happened, and it can crowd out the rest.

You were someone before you ever met {partner}. You became someone else in those years, and you have gone on changing since. Who else is in there? A swimmer? A bad singer? The one people ask about their plants?`,
  },
  {
    id: 'visitingOrNot',
    title: 'The grave or the ashes',
    theme: 'loss',
    nextStep: { type: 'reading', readingId: 'ashesAndGrave' },
    loadBody:
      () => `Perhaps you used to go every week, and now it is hard to say when you last went. Perhaps the ashes are still in the wardrobe, waiting for a plan. Or there is no place to go to at all.

Some people feel very near at a grave. Others stand there thinking about the parking, and then are knocked sideways in a hardware shop.

Where does it really happen for you? If it is a certain bench, or the sink, or one stretch of road, then you have been visiting all along.`,
  },
  {
    id: 'someoneNewlyWidowed',
    title: 'When it happens to someone you know',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Kindness',
      actionText: 'Send a few words to someone who is grieving',
    },
    loadBody:
      () => `You hear the news, and your stomach drops, because you know what their kitchen is like this morning.

People will expect you to be good at this. You might be, or it might be more than you can stand just now. A short note is plenty.

If you do go, you know things that the others don't. You know not to say that it gets better. You know to use the name, and to bring milk. Best of all, you know when everyone else will stop calling. Put a mark in your diary for then.`,
  },
  {
    id: 'anotherLoss',
    title: 'When another loss comes',
    theme: 'loss',
    nextStep: { type: 'practice', practiceId: 'shortBodyScan' },
    loadBody:
      () => `A friend dies, or a sister, or the old cat that used to sit on {partner}. And you are shocked at the size of what you feel, or at feeling nothing.

Losses do not stay in their own boxes. A new one lifts the lid on the others. This time, too, you are without the person who would have stood next to you at the back, and talked it over on the way home.

If there is a funeral, ask someone to go with you, and sit near the door. It is also fine to send a letter and stay away.`,
  },
  {
    id: 'decidingAlone',
    title: 'Making up your mind alone',
    theme: 'dailyLife',
    suitsAnyTime: true,
    nextStep: {
      type: 'journal',
      prompt:
        'What are you trying to decide? Write it as if you were telling someone across the table.',
    },
    loadBody:
      () => `You used to ask {partner}, and half the time you did not even take the advice. You just needed to say it to someone, and hear a grunt, and then you knew what you thought. And if it went wrong, it was partly their fault.

Without that, choosing a phone can take a month.

Borrow an ear. Tell a friend, "I don't want an opinion, I only want to say this out loud." Big things can often wait. For small ones, sleep on it, then pick. Some choices will turn out badly. So did some of the ones you made together.`,
  },
  {
    id: 'whenItHasNotEased',
    title: 'If it has not eased at all',
    theme: 'loss',
    nextStep: { type: 'reading', readingId: 'prolongedGrief' },
    loadBody:
      () => `Missing someone can last a lifetime, and needs no cure. For most people, though, other things slowly grow up around it.

For some, that does not happen. The longing fills nearly every day, as sharp as ever. They can't look at reminders, or can't look at anything else. Life seems to have stopped at that date.

If you know that from the inside, it is no failure of will. Doctors have a name for it, prolonged grief, and there is talking therapy made for it. It does not ask you to love {partner} any less. It is worth asking about.`,
  },
  {
    id: 'somethingAhead',
    title: 'Something on the calendar',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Growth',
      actionText: 'Put one thing that I would like on the calendar, a month or more ahead',
    },
    loadBody:
      () => `Look at the next three months. Is there anything there but the dentist and other people's plans?

It is hard to look ahead when you have seen what can happen to plans. Even so, write in one thing, for no reason but that you would like it. A concert, a class, a visit, a boat. Half of the good is in the weeks before, when it is sitting there and you catch sight of it.`,
  },
  {
    id: 'whatYouCarryOn',
    title: 'What you carry on',
    theme: 'loss',
    nextStep: { type: 'journal', prompt: 'What mattered to {partner} that matters to you too?' },
    loadBody:
      () => `There is no need for a grand memorial. Most of what outlasts a person is smaller than that. Someone still feeds those birds, or tips too much, or makes the soup that way.

You were left a whole heap of things that {partner} cared about, and you can't keep them all going. Pick the one or two that you would be sorry to see vanish from the world.

Then show somebody else how it is done, and tell them where you got it.`,
  },
  {
    id: 'whatYouCanDoNow',
    title: 'Things you can do now',
    theme: 'dailyLife',
    nextStep: { type: 'journal', prompt: 'List what you have learned to do since {partner} died.' },
    loadBody:
      () => `You did not ask to learn any of this. No one gets to tell you that this has been good for you.

Still, there are things you do now without thinking that once had you in tears. You know where the water turns off. You have argued with a company and won. You have walked into a full room by yourself, and sat through nights that you thought would never end.

It is possible to be proud of that and to hate the reason. Which one would have surprised {partner} most?`,
  },
];
