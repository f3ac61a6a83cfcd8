import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const CRYING_READINGS = [
  defineReading({
    id: 'cannotCry',
    title: "I can't cry",
    summary: 'Dry eyes, when everyone else is in floods.',
    audioAsset: 'reading_cannot_cry',
    scene: { artwork: 'StillPond', tint: 'teal' },
    topicIds: ['isThisNormal', 'earlyDays'],
    suitableMonths: { from: 0, until: 12 },
    loadDetails: () => ({
      body: `People who hardly knew {partner} are sobbing, and you are the one handing out tissues.

There is nothing wrong with you. Some people have never cried much. Some did their crying during the illness, in car parks. Some have too much to do. And for some it comes months later, over a dropped egg.

Nobody can tell how much you loved from how wet your face is. Nor is there a set amount that has to come out. If you never cry, you will still have grieved.

So look for where your grief does show. Is it in your throat, or your temper? Have you cleaned the same shelf three times, or walked until your legs hurt? The next time you catch it, say to yourself, "This is how I do it."

Talk to a doctor if you have felt flat about everything for weeks, or if the change came with a new medicine.

And when people tell you how well you are coping, here is an answer. "It doesn't show much, with me."`,
      nextIds: ['numbness', 'shortBodyScan', 'makingRoom'],
      sources: [SOURCES.nhsGrief, SOURCES.healthifyMedicines],
      searchTerms: `
        cant cry, havent cried, not crying, didnt cry at the funeral, why cant i cry,
        unable to cry, no tears, tears wont come, dry eyed, not sad enough,
        not grieving properly, coping too well, am i cold, heartless, bottling it up,
        whats wrong with me, dont feel sad`,
    }),
  }),
  defineReading({
    id: 'cannotStopCrying',
    title: "I can't stop crying",
    summary: 'How much is too much, and what to do afterwards.',
    audioAsset: 'reading_cannot_stop_crying',
    scene: { artwork: 'UmbrellaOverFlower', tint: 'violet' },
    topicIds: ['isThisNormal', 'earlyDays'],
    suitableMonths: { from: 0, until: 12 },
    loadDetails: () => ({
      body: `Yes, this much is normal. Every day is normal. So is crying in the shower, at traffic lights, and on the phone to the gas company. So is a sound that you did not know you could make.

It can feel as if it will never stop. But think back. Each time so far, there came a point when your body ran out, and you sat there and blew your nose. It got there without being told.

Crying is hard work, so look after the person who has been doing it. Drink a glass of water. Hold a cool, wet cloth over your eyes. Eat something. Treat it the way you would treat coming in from a storm.

When you really must stop for a while, stand up, and count everything blue that you can see. Promise yourself the rest of it later.

For most people, the gaps slowly get longer. Tell a doctor if months go by and they don't. Go now if you feel hopeless, or can't eat, sleep or look after those who need you.

In the meantime, buy the soft tissues.`,
      nextIds: ['waveInPublic', 'fiveSenses', 'griefOrDepression'],
      sources: [SOURCES.nhsGrief, SOURCES.niaSpouse],
      searchTerms: `
        crying, cant stop crying, keep crying, cry all the time, cry every day, crying all day,
        cry myself to sleep, crying too much, sobbing, weeping, weepy, bawling, wailing, howling,
        tears, tearful, teary, in floods, in bits, so emotional, falling apart, breaking down,
        a mess, devastated, heartbroken, cry at everything, cry at night,
        keep bursting into tears, how much crying is normal`,
    }),
  }),
  defineReading({
    id: 'numbness',
    title: 'Feeling numb',
    summary: 'When you feel nothing, or none of it seems real.',
    audioAsset: 'reading_numbness',
    scene: { artwork: 'WindowAjar', tint: 'sky' },
    topicIds: ['isThisNormal', 'earlyDays'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `You sign where they tell you to sign. You thank people for coming. It is like watching someone else do it, through thick glass.

Going numb is often the first thing that happens after a death. You know that {partner} has died. You can say the date. But knowing it all the way down takes far longer, and the mind lets it in a bit at a time. Until then, it can seem like a mistake that someone will soon put right.

You have not gone cold. The numbness can lift for an afternoon and come back. It can turn up again years on.

Don't go digging for the pain. Start with feeling anything at all. Peel an orange, and smell your fingers. Step outside for a moment without a coat. Put your hands in a bowl of water. If all you can say is that it is warm, you have felt something.

Tell a doctor if the glass is still there after many weeks, or if you are drinking to keep it there. If you want to hurt yourself in order to feel, tap Help now and call someone.`,
      nextIds: ['fiveSenses', 'cannotCry', 'griefOrDepression'],
      sources: [SOURCES.nhsGrief, SOURCES.niaSpouse],
      searchTerms: `
        numb, feel nothing, dont feel anything, cant feel anything, no emotions, empty,
        empty inside, dead inside, hollow, flat, blank, doesnt feel real, not real, unreal,
        surreal, cant believe he is gone, cant believe he is dead, hasnt sunk in, disbelief,
        denial, shock, daze, autopilot, going through the motions, zombie, robot, detached,
        disconnected, keep thinking he will come back, keep forgetting he is dead`,
    }),
  }),
];
