import type { NoteDeclaration } from './types';

export const ANY_TIME_NOTES: readonly NoteDeclaration[] = [
  {
    id: 'whatExactlyYouMiss',
    title: 'What exactly you miss',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'What do you miss today? Make it as small and exact as you can.',
    },
    loadBody: () => `Missing {partner} is so big that there is nowhere to take hold of it.

On any one day, it is usually something smaller. The sound of someone else moving about. A look across a room that meant, shall we go? Having a person to tell that the bus was late.

Today's will be different from last week's. See if you can find it. Now and then it turns out to be something that a friend could partly help with. More often it can't be replaced, and then you have put a true thing into words, and can keep it.`,
  },
  {
    id: 'firstTenMinutes',
    title: 'The first ten minutes of the day',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Health',
      actionText: 'Tonight, set out what I need for the first ten minutes of tomorrow',
    },
    loadBody:
      () => `Mornings can be the worst. You open your eyes, and the whole day is standing there.

That is no time to be making choices, so make them the night before. Put something warm where your hand will find it. Set out a cup. Decide on three moves, always the same, such as feet, curtains, water.

Don't ask yourself how you feel until you have done all three. The answer you get lying down in the half dark is seldom the last word on the day.`,
  },
  {
    id: 'music',
    title: 'Music',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'Which piece of music belongs to {partner}? Where are you when you hear it?',
    },
    loadBody:
      () => `A song does not knock. Three notes in a shop, and you are in a car years ago with the windows down.

Some widows can't have music on at all, and stick to talk radio. Some play the same track every night, because it is the one sure way to cry.

If you want to hear one of the dangerous ones, choose the time yourself. Sit down for it, and know what you will do when it ends. And if you just miss having a tune about the place, try a kind that neither of you ever listened to.`,
  },
  {
    id: 'howToAsk',
    title: 'How to ask for help',
    theme: 'dailyLife',
    nextStep: { type: 'reading', readingId: 'helpFromOthers' },
    loadBody:
      () => `"Let me know if you need anything" leaves you with all the work. You have to think of the thing, judge if it is too much, and then call, feeling like a nuisance.

Turn it round for a moment. If a friend asked you for a lift on Tuesday at ten, would you mind? You would most likely be glad to be told what to do.

A good request has a job, a day and an end. "Could you look at my tap on Saturday? It'll take ten minutes." If they can't, it only means that they are busy. Try the next person.`,
  },
  {
    id: 'photographs',
    title: 'Photographs',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'Choose one photograph. What happened just before it was taken, and just after?',
    },
    loadBody:
      () => `In some homes they are on every wall. In others they are face down in a drawer, for now. Either is all right.

The posed ones often say the least. The one that gets you is blurred, with {partner} at the edge, doing something else. And there are never enough of you together, because one of you was holding the camera.

A picture keeps only what things looked like. You are the one who knows that it was freezing, that you had just had words, and what you ate afterwards. That part needs writing on the back.`,
  },
  {
    id: 'illOnYourOwn',
    title: 'Being ill with no one to fuss',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Health',
      actionText: 'Put a few things by for a day when I am ill',
    },
    loadBody: () => `Even a cold is different when nobody puts a head round the door.

Get ready while you are well. Keep some tins of soup, some tissues and a clean set of sheets where you can reach them. Have a way to charge the phone by the bed. Give someone a key.

Then make a deal with a friend, good in both directions. Whoever is ill says so on the first day, and the other calls morning and night. You have lost the person who would have said, "That needs a doctor." If you wonder whether to call one, call. If it seems serious, call your emergency number.`,
  },
  {
    id: 'talkingOutLoud',
    title: 'Talking out loud',
    theme: 'loss',
    nextStep: { type: 'journal', prompt: 'What would you like to tell {partner} today?' },
    loadBody: () => `"Well, where did you put it?" "You'd have hated that." "Good night."

A great many widows talk to the person who died. Some believe that they are heard. Some are sure that they are not, and do it anyway. It does not suit everyone.

It was a long conversation, and it was cut off in the middle. If you have more to say, there is nothing odd about saying it. Complaints are allowed.`,
  },
  {
    id: 'smallPleasures',
    title: 'Small pleasures',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Nature',
      actionText: 'Stop for one small good thing, and give it ten seconds',
    },
    loadBody:
      () => `Hot water on the back of your neck. The first bite of an orange. Clean sheets. A stranger's baby, staring at you over a shoulder.

Nobody is asking you to count your blessings. These things make up for nothing. They just go on happening, even in the worst weeks, and they are easy to miss because they are over so fast.

When one comes, stay for it. Ten seconds is about right. You can be wretched before and wretched after, and the orange will still have been good.`,
  },
  {
    id: 'handwriting',
    title: 'Handwriting',
    theme: 'loss',
    nextStep: {
      type: 'action',
      valueLabel: 'Home',
      actionText: 'Put one scrap of handwriting, or one message, somewhere safe',
    },
    loadBody:
      () => `That handwriting turns up when you are looking for something else. A phone number on an envelope. A list that says eggs, stamps, light bulb.

It was never meant to be kept, and that is its power. A card was written for an occasion, but this is just {partner}, on some ordinary day, thinking about eggs.

Have one place for such finds, so that you don't have to decide each time. Take a picture of the best ones, as ink fades. The same goes for voice messages and texts. Ask someone to help you save a copy away from the phone.`,
  },
  {
    id: 'friendsForDifferentThings',
    title: 'Different friends for different things',
    theme: 'dailyLife',
    nextStep: {
      type: 'journal',
      prompt: 'Who is good at listening? Who is good at jobs? Who makes you laugh?',
    },
    loadBody:
      () => `One friend will clear a gutter but bolts if you cry. One will listen for hours and never notice that there is no food in the house. One says nothing about it at all, and takes you to see a stupid film.

It is easy to be let down by each of them in turn. It works better to go to each for what they have got. If there is a gap, a group or a helpline can fill it.`,
  },
  {
    id: 'touch',
    title: 'Missing touch',
    theme: 'loss',
    nextStep: { type: 'reading', readingId: 'missingTouch' },
    loadBody:
      () => `A foot against yours in the night. A hand on your back, moving you away from a drawer. Most of it was so slight that you never counted it as touch.

The skin notices when it stops. It can be a real ache, and missing sex can be part of it, though few people will ever ask you about that.

Nothing else is the same, but some things bring a little comfort. There is a heavy blanket, a warm bath, an animal, having your hair washed. And when a friend hugs you, it is fine to say, "A bit longer."`,
  },
  {
    id: 'theHardestHour',
    title: 'Your hardest hour',
    theme: 'dailyLife',
    nextStep: { type: 'practice', practiceId: 'emptyHouse' },
    loadBody:
      () => `Is there a time of day when it always gets worse? For many it is around six, when someone used to come in. For others it is when the pills were due, or last thing, locking up.

That hour had a job, and now it has none.

Since you know when it is coming, you can get there first. Put the lights on before it gets dark. Save something for it, such as the bath, the phone call or the next chapter. Or arrange to be out, and come home when it has gone by.`,
  },
  {
    id: 'privateLanguage',
    title: 'Words only two people knew',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt:
        'Write down the words and sayings that only you and {partner} used, and what they meant.',
    },
    loadBody:
      () => `Every home has its own language. There is a name for the remote control, and one for the people next door. There is a word that somebody once got wrong, and it stayed wrong for good. There is whatever you were called when no one else was there.

Some of it, only you speak now. One of those words comes to your lips, and you would have to explain, and it wouldn't be funny.

When a language is down to its last speaker, someone usually comes and makes a dictionary. Yours might run to a page.`,
  },
  {
    id: 'daylight',
    title: 'Some daylight',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Nature',
      actionText: 'Have my first drink of the day outside, or by an open window',
    },
    loadBody:
      () => `The body sets its clock by light, and most of all by light in the morning. Even a grey sky is far brighter than a lit room.

Grief keeps people indoors, with the curtains half drawn, dozing at three and awake at four. Take your first drink to the step, the balcony or an open window. A coat over your night things is fine. Stay until the cup is empty.`,
  },
  {
    id: 'sayingTheName',
    title: 'Hearing the name',
    theme: 'loss',
    nextStep: {
      type: 'action',
      valueLabel: 'Honesty',
      actionText: "Tell someone whether I like to hear my partner's name",
    },
    loadBody:
      () => `You can see people steering round the name. They get near a story with {partner} in it, and swerve, and talk about the traffic. They are afraid of reminding you, as if it had slipped your mind.

They will take their cue from you. If you want the name said, say it first, in passing, and carry on. Or be blunt. "I like hearing that name. If I cry, you haven't done any harm."

And on days when you would rather not, "Tell me about you" will change the subject.`,
  },
  {
    id: 'clumsyThings',
    title: 'The things people say',
    theme: 'dailyLife',
    nextStep: { type: 'practice', practiceId: 'hurtfulRemarks' },
    loadBody:
      () => `They know just how you feel, because of their divorce, or their dog. They tell you that it was all for a reason. They say that they could never cope as you do, as though you had been offered a choice.

Most of it is panic. They open their mouths and something falls out. Knowing that does not stop it stinging, and the perfect reply only comes at midnight.

Keep one that fits all cases. "That's not how it is for me." If you know another widow, tell them what was said. You won't have to explain why it hurt.`,
  },
  {
    id: 'smell',
    title: 'A smell',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'Which smells bring {partner} back? Describe them to someone who was never there.',
    },
    loadBody:
      () => `Soap, engine oil, mints, wet wool. Nothing brings a person back so fast, or with so little warning. For a moment it is more like meeting than remembering.

That is why so many widows have a shirt that they will not wash.

A smell can't be kept for ever, but much of it was made of things that can be found again. Note down which soap it was, and which brand of coffee. Then it is there on a shelf in a shop, if you ever want it.`,
  },
  {
    id: 'theLeastADayNeeds',
    title: 'Getting through a very bad day',
    theme: 'dailyLife',
    nextStep: { type: 'journal', prompt: 'On a very bad day, what three things are enough?' },
    loadBody:
      () => `Some days are not going to be any good, and you can tell by nine. It helps to have settled in advance what counts as enough.

Here is one list. Drink something. Eat something. Keep to your usual medicine, if you have any. Feed anyone who depends on you. Let one person know that it is a bad day.

Getting dressed is extra. So is opening letters.

When those are done, you have done enough for today. If most days are like this, or you start to feel that you can't go on, tap Help now and talk to someone.`,
  },
  {
    id: 'twoFeelingsAtOnce',
    title: 'Two feelings at once',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'Write two things that you feel, with "and" between them.',
    },
    loadBody:
      () => `You want company and you want them all to go home. You would give anything for one more day, and you like having the window open at night. You are grateful, and you feel robbed.

It is tempting to ask which is the real one, and to feel like a fraud about the other. Listen for the word "but". It makes the second half cancel the first.

Try "and" instead. "There was love, and it was often hard." "I had a nice time, and I cried in the car." Both halves get to stay.`,
  },
  {
    id: 'timeOff',
    title: 'Time off from grief',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Humour',
      actionText: 'Spend an hour on something easy that has nothing to do with grief',
    },
    loadBody:
      () => `Quiz shows. Jigsaws. A book you have read before. Long videos of people cleaning rugs.

There is no shame in any of it. People who study grief have found that we swing toward the pain and then away, many times a day, and that the swinging away is part of how we bear it. No one can look at it all the time.

Keep a few easy things in stock. With a new film, ask a friend to check first that nobody's partner dies in it.`,
  },
  {
    id: 'storiesOthersHave',
    title: 'Stories you have not heard',
    theme: 'loss',
    nextStep: {
      type: 'action',
      valueLabel: 'Friendship',
      actionText: 'Ask someone for one story about my partner',
    },
    loadBody:
      () => `It can seem that there will never be anything new of {partner}. You have what you have.

But other people are walking around with pieces that you have never seen. Someone sat at the next desk. Someone was there at nine years old, when the window got broken. They don't bring these to you, because they think them too small.

If you would like them, ask in a way that is easy to answer. "Any memories?" makes the mind go blank. "How did you two meet?" works better. So does, "What used to make you laugh?"`,
  },
  {
    id: 'somethingAlive',
    title: 'A plant, a bird or a tree',
    theme: 'dailyLife',
    nextStep: {
      type: 'action',
      valueLabel: 'Nature',
      actionText: 'Look after one living thing this week',
    },
    loadBody:
      () => `There is no call to get a puppy, whatever people tell you. The top of a carrot in a saucer of water will do. So will crumbs on a ledge, or a tree that you look at each day from the bus.

Living things are restful company. They don't ask how you are. They have their own business, and it is slightly different each time you check, which gives you a reason to check.

If the carrot wilts, that is only what carrots do.`,
  },
  {
    id: 'love',
    title: 'What to do with the love',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'What did you do for {partner} that was your way of saying it?',
    },
    loadBody:
      () => `Love is mostly errands. You buy the right kind of tea. You save the crossword, or leave a light on.

Then the person dies, and the errands keep occurring to you. You see something and think, I must get that. Your hands are full, with nowhere to put it down.

Some of it can go to other people in time, and some to you. Some will only ever fit {partner}. You can go on saying "I love" with no change of tense, if it is true.`,
  },
  {
    id: 'noisesAtNight',
    title: 'Noises in the night',
    theme: 'dailyLife',
    nextStep: { type: 'reading', readingId: 'fearOfLivingAlone' },
    loadBody:
      () => `The place always creaked. But there used to be someone to say, "It's only the pipes," or to be sent to look.

Do one round at bedtime, in the same order, and say each thing aloud. "Door locked. Stove off." It is easier to trust at two in the morning if you heard yourself say it. Keep a phone and a light in reach, and leave a lamp on along the way to the bathroom.

Then, some afternoon, sit and listen. Find out which click is the fridge. At night you will be able to greet it by name.`,
  },
  {
    id: 'neverAsked',
    title: 'What you never asked',
    theme: 'loss',
    nextStep: {
      type: 'journal',
      prompt: 'What do you wish you could ask {partner}? What is your best guess at the answer?',
    },
    loadBody:
      () => `Who is that, second from the left? What was the name of the place where the car broke down? What went into the sauce? What did you first think of me?

The questions keep coming, small and large mixed up together. You had half of the memories each, and never thought to make copies. No couple does. It would have taken another whole life.

A few can be answered by an old friend, or the back of a photo. For some, you can make a good guess. Some will stay open, and those can be written down too.`,
  },
  {
    id: 'hope',
    title: 'A small kind of hope',
    theme: 'dailyLife',
    nextStep: {
      type: 'journal',
      prompt: 'Is there anything that you are a little curious about, or would like to see?',
    },
    loadBody:
      () => `Hope is a big word, and people tend to bring it round like a cake that you did not ask for. Perhaps you can't picture being glad about the future. You can leave that alone.

There is a smaller kind, and it doesn't feel like much. It is buying fruit that is not ripe yet. It is wondering how the book ends, or how the baby next door will turn out.

Each of those assumes a little bit of next week. See if you catch yourself at it. And if you look and find none, please say so to someone today. Tap Help now for people to call.`,
  },
];
