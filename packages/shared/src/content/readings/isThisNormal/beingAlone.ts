import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const BEING_ALONE_READINGS = [
  defineReading({
    id: 'envyOfCouples',
    title: 'Envy of other couples',
    summary: 'When two people in a shop can ruin your day.',
    audioAsset: 'reading_envy_of_couples',
    scene: { artwork: 'QuietStreet', tint: 'rose' },
    topicIds: ['isThisNormal', 'beingAlone'],
    suitableMonths: { from: 2, until: Infinity },
    loadDetails: () => ({
      body: `They are choosing a melon. That is all they are doing. One holds it up, the other shrugs, and you hate them both.

Envy like this is normal, and so is the shame that comes after. It can be old couples who hurt most, because they got the years. It can be a friend who grumbles about snoring. You may even catch yourself thinking, why mine, and not that one?

A thought like that harms nobody. You are hungry, and they are eating in front of you.

Next time, ask what exactly you saw. Was it being known? Was it having someone to carry the other bag? Put it into words, starting with "I miss". That takes your eyes off them, and brings you back to the one who needs looking after.

If you have stopped going out so as not to see couples, or nothing has pleased you for weeks, tell a doctor.

Short of that, spare yourself where you can. Ask to see a friend alone. Go to the wedding, and leave before the dancing.`,
      nextIds: ['leftOut', 'whatIMiss', 'loneliness'],
      sources: [SOURCES.berkshireDepression],
      searchTerms: `
        jealous, jealousy, envy, envious, jealous of couples, hate seeing couples, happy couples,
        old couples holding hands, couples everywhere, everyone else has someone,
        friends still have their husbands, friends complain about their husbands,
        married friends, happy families, bitter, resent other people, going to a wedding alone,
        facebook, social media, why them and not us, unfair, hurts to see couples,
        see others with their husbands, sister and her husband, other peoples anniversaries,
        they get to grow old together, couples`,
    }),
  }),
  defineReading({
    id: 'missingTouch',
    title: 'Missing touch and sex',
    summary: 'The loss that is hardest to mention.',
    audioAsset: 'reading_missing_touch',
    scene: { artwork: 'FeetUp', tint: 'rose' },
    topicIds: ['isThisNormal', 'beingAlone'],
    suitableMonths: { from: 3, until: Infinity },
    isOnRequestOnly: true,
    loadDetails: () => ({
      body: `When did someone last touch you? Some widows can name the day, and it was the dentist.

A shared life is full of touch that nobody counts. A foot finds yours in bed. A hand moves you aside to get at a drawer. When it all stops, the skin itself can seem to ache.

You may miss sex too, at thirty or at eighty. Desire can vanish for years. It can also come roaring in within weeks, and shock you. Both are normal. Neither is disloyal, and nor is giving yourself pleasure, even if you cry afterwards. If you want to be with someone, that is your own business. Go at your pace, and think about safer sex at any age.

A doctor will not be shocked by any of this. Go if you have pain or worries about sex, or if being lonely is turning into despair.

Nothing will be the same as {partner}. But warmth and weight still count for something, so try one thing this week. Have your hair washed. Borrow a dog that leans. Or ask someone you trust for a hug, and say, "Longer than that, please."`,
      nextIds: ['restingBody', 'someoneNew', 'loneliness'],
      searchTerms: `
        miss being touched, miss his touch, miss being held, want to be held, need a hug,
        miss his hugs, cuddles, kisses, his arms around me, holding hands, nobody touches me,
        skin hunger, touch starved, affection, physical contact, closeness, intimacy, sex,
        miss sex, sexual feelings, sex drive, libido, desire, horny, frustrated, masturbation,
        widows fire, making love, touch, hug`,
    }),
  }),
  defineReading({
    id: 'fearOfLivingAlone',
    title: 'Afraid of living alone',
    summary: 'Noises at night, and who would know.',
    audioAsset: 'reading_fear_of_living_alone',
    scene: { artwork: 'LamplitLane', tint: 'sky', isAlwaysDusk: true },
    topicIds: ['isThisNormal', 'beingAlone', 'anxietyAndDepression'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `The building has always made that noise. It is just that someone else was there to hear it too.

Being scared on your own is common, even for women who were never nervous. Some have not spent a night alone in their whole life. Most often there are two fears. What if someone gets in? And what if I am ill, and nobody knows?

Both deserve a real answer, and daytime is when to give it. Walk round your home with a friend. Try the locks and test the smoke alarm. Put a light and a charged phone where you can reach them from bed. Then give that friend a key, and agree on a message that you will send each morning. If it doesn't come, they ring. If you don't pick up, they come round.

See a doctor if fear keeps you up most nights, or you can't stop checking. And if you ever think someone is there, call your emergency number. You won't be in trouble for being wrong.

Tonight, lock up once, and say out loud, "That is locked." It gives you something to remember when the doubt starts.`,
      message: {
        label: 'Words for a friend or neighbour',
        text: `Now that I am on my own, would you be my morning person? I would send you a short message each day by ten. If it does not come, please ring me. If I do not pick up, please come round or send help. I can give you a key.`,
      },
      nextIds: ['companyUntilMorning', 'emptyHouse', 'anxietyAndDread'],
      sources: [SOURCES.nhsAnxiety],
      searchTerms: `
        scared at night, scared on my own, scared to be alone, scared in the house,
        scared of being alone at night, scared of the dark, living alone, never lived alone,
        live by myself, sleeping alone in the house, noises at night, every noise, burglars,
        intruder, break in, dont feel safe, unsafe, security, keep checking the locks, doors,
        vulnerable, what if i get ill, what if something happens to me, nobody would know,
        who will find me, dying alone, creaks, nervous at night, sleep with the light on,
        woman alone`,
    }),
  }),
  defineReading({
    id: 'movingHouse',
    title: 'Stay, or move house?',
    summary: 'How to think about it, and who to ask.',
    audioAsset: 'reading_moving_house',
    scene: { artwork: 'TwoCottages', tint: 'amber' },
    topicIds: ['isThisNormal', 'memoriesAndYears', 'moneyHomeAndWork'],
    suitableMonths: { from: 6, until: Infinity },
    loadDetails: () => ({
      body: `Some widows can't bear to leave, because {partner} is in every room. Others can't bear to stay, for just the same reason. Feeling both before lunch is normal.

You will have been told to make no big choices for a year. There is sense in going slowly, but it is only a saying. Rent, stairs or money may not give you a year. If you have to go, you are not leaving anyone behind.

If you do have time, try before you decide. Spend two weeks in the place you are thinking of, in bad weather if you can. Buy your own milk. Who would you see in a plain week? How would you get about without a car?

Notice whose idea it is, too. Before you sell or sign, talk to an adviser who gains nothing either way. Ask soon if you are behind with payments. And if the worry is taking your sleep, or you are struggling to manage at home, tell a doctor.

If the day comes, take pictures before you pack. Don't tidy first. Get the coats on the hooks, and the view from the sink.`,
      nextIds: ['belongings', 'talkItOver', 'paperworkAndScams'],
      searchTerms: `
        should i move, moving house, move home, sell the house, selling our home, downsize,
        downsizing, house is too big, cant afford the house, mortgage, rent, relocate,
        shifting house, move nearer my daughter, move in with my son, retirement village, condo,
        sell the farm, leave our home, too many memories in this house, stay or go, fresh start,
        big decisions, regret moving, moving`,
    }),
  }),
];
