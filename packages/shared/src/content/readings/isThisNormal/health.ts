import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const HEALTH_READINGS = [
  defineReading({
    id: 'fogAndForgetting',
    title: 'Brain fog and forgetting',
    summary: 'Lost keys, lost words, and the fear behind them.',
    audioAsset: 'reading_fog_and_forgetting',
    scene: { artwork: 'HeronInMist', tint: 'violet' },
    topicIds: ['isThisNormal', 'sleepAndHealth', 'earlyDays'],
    suitableMonths: { from: 0, until: 24 },
    loadDetails: () => ({
      body: `The keys are in the fridge. You have been through this letter three times and could not say what is in it. You have lost the name of an old friend.

Many widows quietly fear that this is dementia. Very often it is grief. It even has a nickname, which is widow's brain. Think what your mind is doing. It is learning a whole world without {partner} in it, on very little sleep. There is not much left over for keys. For most people it clears, slowly and in patches.

Until then, stop asking your head to hold things. Choose one bowl for keys and glasses, and one notebook for everything else. Set an alarm for your medicines. Stay by the stove while it is on. On a very foggy day, let someone else drive.

See a doctor if it is getting worse, if you get lost in places you know, or if people who love you are worried. Memory trouble has many causes, and some can be treated.

Confusion that comes on all at once is different. For that, call your emergency number.`,
      nextIds: ['sleepAndEating', 'paperwork', 'askingADoctor'],
      sources: [SOURCES.niaSpouse, SOURCES.nhsMemory, SOURCES.nhsConfusion],
      searchTerms: `
        brain fog, widow brain, widows fog, grief brain, foggy, forgetful,
        keep forgetting things, forget everything, cant remember anything, memory loss,
        bad memory, memory is terrible, losing things, lost my keys, cant concentrate,
        concentration, cant focus, cant think straight, cant read, cant make decisions, confused,
        muddled, scatterbrained, am i getting dementia, losing my mind, going crazy, going mad,
        forget stuff, forget appointments, cant find words, head is all over the place,
        too many decisions, cotton wool, train of thought, cant remember where i put things, fog`,
    }),
  }),
  defineReading({
    id: 'achesAndExhaustion',
    title: 'Aches and exhaustion',
    summary: 'Why your body hurts, and what needs checking.',
    audioAsset: 'reading_aches_and_exhaustion',
    scene: { artwork: 'ArmchairAndBlanket', tint: 'amber' },
    topicIds: ['isThisNormal', 'sleepAndHealth'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `Why does nobody mention that it hurts? It gets into your back, your head and your stomach. You spend nine hours in bed, and get up feeling as though you have moved a piano.

Grief happens to the whole body. You have been braced for weeks or months, eating oddly and sleeping badly. If you nursed {partner}, you started out tired.

Plan your days as if you had just had the flu. Choose one thing that has to be done, and do it in your best hour. Lie down before you are desperate to. If you are able, get outside and move a little, even to the corner and back.

But don't put everything down to grief, and don't let anyone else. Widows get ill like other people. See a doctor about a pain that is new or getting worse, weight that is falling off you, or tiredness that goes on for weeks.

And never wait out a pain in your chest, however much it feels like heartbreak. Call your emergency number. Do the same for fainting, a struggle to breathe, a drooping face, sudden weakness or slurred speech.`,
      nextIds: ['shortBodyScan', 'sleepAndEating', 'askingADoctor'],
      sources: [SOURCES.nhsGrief, SOURCES.niaSpouse, SOURCES.nihHeartAttack, SOURCES.nhsStroke],
      searchTerms: `
        tired, so tired, tired all the time, exhausted, fatigue, no energy, drained, worn out,
        wiped out, shattered, knackered, wrecked, buggered, weak, body aches, body pain,
        everything hurts, aching all over, sore, physical pain, physical symptoms, headaches,
        migraine, back pain, joints, upset stomach, nausea, feel sick, keep getting ill, unwell,
        run down, hair falling out, blood pressure, can grief make you ill,
        broken heart syndrome, chest hurts, chest pain, heavy chest, throwing up, vomiting,
        diarrhoea, lump in my throat, heavy legs, rash, shingles, colds, health, lethargic`,
    }),
  }),
  defineReading({
    id: 'dreamsAndNightmares',
    title: 'Dreams and nightmares',
    summary: 'Sweet ones, bad ones, and none at all.',
    audioAsset: 'reading_dreams_and_nightmares',
    scene: { artwork: 'LakesideLinden', tint: 'violet', isAlwaysDusk: true },
    topicIds: ['isThisNormal', 'sleepAndHealth'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `Widows talk about three kinds of night, and all three are common.

In the first, {partner} is alive. It was all a mistake. Then you wake, and get the news all over again.

In the second, something is wrong. You are searching, or too late, or {partner} turns away from you. A dream like that can stain the whole day. It is made from your own fear and longing, and is no verdict on you.

In the third, there is no dream at all, though you ask for one every night. It stings when a cousin has one and you don't. But nobody gets to order their dreams, and most are gone before we wake.

Get ready for the bad nights while it is still day. Write on a card, "That was a dream. I am in my own bed." When you wake, put on the light, sit up and look at the card. Wait until things feel solid before you lie down.

Tell a doctor if nightmares keep coming for a month, replay the death, or make you afraid to sleep. There is treatment for them.`,
      nextIds: ['awakeAtNight', 'imagesOfDeath', 'nights'],
      sources: [SOURCES.nidirectTrauma],
      searchTerms: `
        dream, dream about him, dreamt he was alive, dreaming of him, bad dreams, nightmares,
        night terrors, vivid dreams, same dream, dream he left me, dream he is angry,
        wake up crying, wake up screaming, scared to go to sleep, never dream about him,
        why dont i dream of him, he doesnt come in my dreams, dreaming`,
    }),
  }),
  defineReading({
    id: 'drinkingMore',
    title: 'Drinking more than before',
    summary: 'An honest look, with no telling off.',
    audioAsset: 'reading_drinking_more',
    scene: { artwork: 'SoupUnderLamp', tint: 'teal' },
    topicIds: ['isThisNormal', 'sleepAndHealth'],
    suitableMonths: { from: 1, until: Infinity },
    isOnRequestOnly: true,
    loadDetails: () => ({
      body: `It starts as one glass, at the hour when the two of you would have sat down. Then there is no one to share the bottle, and no one to see it go.

Plenty of people drink more after a death. It is common, and it still matters. Drink blunts the evening, then sends the bill at four in the morning. It breaks up sleep, and it feeds low mood and anxiety. With pills for sleep or pain, it is not safe.

Start by finding out. For one week, write down each drink and the time you poured it. No one else has to see. If there is one hour that always does it, plan something else for that hour, with food or a voice in it.

Tell a doctor if you drink most days, hide it, or have tried to cut down and can't. The same goes for leaning on pills. They hear this every week.

Do you shake, sweat or feel sick without a drink? Then stopping all at once can be dangerous, so ask a doctor today. For a seizure or sudden confusion, call your emergency number.`,
      nextIds: ['askingADoctor', 'emptyHouse', 'supportServices'],
      sources: [
        SOURCES.nhsAlcoholDependence,
        SOURCES.nhsAlcoholAdvice,
        SOURCES.niaSpouse,
        SOURCES.nhsAlcoholMood,
        SOURCES.nhsSleepingPills,
      ],
      searchTerms: `
        drinking, drinking too much, drink every night, drinking alone, drink to sleep,
        drink to cope, alcohol, wine, bottle of wine a night, gin, vodka, whisky, brandy, beer,
        booze, grog, drunk, hangover, am i an alcoholic, cut down, stop drinking, numb the pain,
        self medicating, relying on pills, sleeping tablets, painkillers, addicted, weed,
        smoking more`,
    }),
  }),
];
