import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const MOOD_READINGS = [
  defineReading({
    id: 'griefOrDepression',
    title: 'Is it grief or depression?',
    summary: 'How they differ, and when to ask.',
    audioAsset: 'reading_grief_or_depression',
    scene: { artwork: 'RainAndSun', tint: 'sky' },
    topicIds: ['isThisNormal', 'anxietyAndDepression'],
    suitableMonths: { from: 1, until: Infinity },
    loadDetails: () => ({
      body: `From the inside, they can be hard to tell apart. Both steal your sleep and your appetite. Both make a shower feel like a day's work. And you can have both at once.

Grief tends to come and go. It is about {partner}. Between the worst hours there are gaps, when a hot meal tastes good or a friend gets through to you.

Depression leaves few gaps. It spreads over everything, and it often turns on you. It says that you are worthless, that you are a burden, that there is no hope. It sounds very sure. That is part of the illness.

For one week, ask yourself a question at bedtime. Did anything reach me today, even for a moment? Write down the answer.

If it keeps being no, take that page to a doctor. Go sooner if you feel hopeless, or can't eat or get up. Sorting out which is which is their job. Depression can be treated, and treating it takes nothing away from your love.

If you have thoughts of ending your life, tell someone today. Tap Help now for numbers to call.`,
      nextIds: ['doctorNote', 'askingADoctor', 'supportServices', 'L3'],
      sources: [SOURCES.berkshireDepression, SOURCES.niaSpouse],
      searchTerms: `
        am i depressed, depression, sad all the time, so sad, sadness, low mood, feeling low,
        feeling down, miserable, unhappy, hopeless, no hope, despair, worthless, hate myself,
        cant get out of bed, stay in bed all day, no motivation, cant be bothered,
        lost interest in everything, dont enjoy anything, no joy, nothing matters, pointless,
        whats the point, not showering, cant function, black hole, will i ever be happy again,
        antidepressants, dont see the point, no point, hate my life, dont want to get up,
        struggling, not getting dressed, letting myself go, house is a mess,
        dont care about anything, everything is an effort, life is over, no future, gloomy, blue`,
    }),
  }),
  defineReading({
    id: 'anxietyAndDread',
    title: 'Anxiety and dread',
    summary: 'When you are always waiting for the next bad thing.',
    audioAsset: 'reading_anxiety_and_dread',
    scene: { artwork: 'WideSky', tint: 'teal' },
    topicIds: ['isThisNormal', 'anxietyAndDepression'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `The phone rings and your stomach drops. Someone is ten minutes late, and in your head you are already at the hospital.

People expect a widow to be sad. Few warn you about being afraid. But anxiety is a common part of grief. You have learned that the worst can happen, and your body means never to be caught out again. So it stands guard. It wakes you early, with a tight jaw and a feeling that something is about to go wrong.

Checking brings relief for a moment. Then the fear wants another check.

Try giving it an appointment instead. Pick ten minutes each day, well before bed. Write down every worry you have. Put a ring round any that you can do something about, and choose one step. When a worry turns up at some other hour, tell it when to come back. You will need to tell it more than once.

See a doctor if fear is spoiling your sleep, keeping you indoors, or running most of your day. Anxiety can be treated. Take any new pain or symptom along too, so that someone else can do the checking.`,
      nextIds: ['fiveSenses', 'worryList', 'panicAttacks'],
      sources: [SOURCES.nhsAnxiety, SOURCES.niaSpouse],
      searchTerms: `
        anxious, anxious all the time, anxiety, cant stop worrying, constant worry,
        worried about everything, nervous, nerves, on edge, jumpy, tension, knot in my stomach,
        butterflies, wake up with dread, morning anxiety, mornings are the worst, doom,
        something bad will happen, scared, scared of everything, scared of the future,
        scared someone else will die, scared my kids will die, scared of dying, health anxiety,
        scared to leave the house, scared to drive, lost my confidence, fear, uneasy, restless,
        cant settle, cant sit still, stress, overthinking, what will happen to me,
        worry about my health, ghabrahat, havent left the house, agoraphobia, worry`,
    }),
  }),
  defineReading({
    id: 'panicAttacks',
    title: 'Panic attacks',
    summary: 'What to rule out first, and what to do during one.',
    audioAsset: 'reading_panic_attacks',
    scene: { artwork: 'LighthouseInSwell', tint: 'sky' },
    topicIds: ['isThisNormal', 'anxietyAndDepression'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `First, do not assume that it is panic. Call your emergency number for chest pain, fainting or a real struggle to breathe. Do the same for a drooping face, sudden weakness or slurred speech. If this is new, or you are not sure, call.

A panic attack is a rush of fear that takes over the body. Your heart races. You shake or sweat, and your lips or fingers tingle. You feel that you are losing control. People who never had one before can have them after a death. Most pass within half an hour.

If a doctor has told you that yours are panic, try this with the next one. Sit down where you are. Push your feet into the ground. Breathe out slowly, as if you were cooling soup, and let the next breath come by itself. If that makes you dizzy, breathe as usual and name the things you can see.

It will leave you worn out. Go gently for an hour.

Tell a doctor about any attack, and go back if you start avoiding places in case of another. Panic can be treated.`,
      nextIds: ['breathing', 'fiveSenses', 'askingADoctor'],
      sources: [SOURCES.nhsAnxiety, SOURCES.nihHeartAttack, SOURCES.nhsPanic, SOURCES.nhsStroke],
      searchTerms: `
        panic, panic attack, anxiety attack, panicking, panicky, heart racing, heart pounding,
        palpitations, cant breathe, cant catch my breath, short of breath, hyperventilating,
        tight chest, shaking, trembling, sweating, dizzy, lightheaded, tingling,
        feel like im dying, losing control, sudden terror`,
    }),
  }),
  defineReading({
    id: 'prolongedGrief',
    title: 'What is prolonged grief?',
    summary: 'When a long time has passed and nothing has eased.',
    audioAsset: 'reading_prolonged_grief',
    scene: { artwork: 'StakedSapling', tint: 'teal' },
    topicIds: ['isThisNormal', 'anxietyAndDepression', 'memoriesAndYears'],
    suitableMonths: { from: 12, until: Infinity },
    loadDetails: () => ({
      body: `Missing {partner} for the rest of your life is not an illness. Nor is a terrible week in the fifth year.

For most people, though, grief slowly changes. It still hurts, but other things find space beside it. For a smaller number, it stays as raw as the first month. The longing fills nearly every day. It is hard to believe in the death, or to care about what is left. Some avoid every reminder. Others can do nothing but remember.

Doctors call this prolonged grief. They look for it when six months to a year have gone by, and it still stops you on most days. They take your faith and customs into account.

It is nobody's fault. There is talking therapy made for it, and it helps many people. It will not ask you to love less, or to forget.

Think back three months. Is there anything you can do now that you could not do then? Ask someone who knows you, too.

If you both draw a blank, see a doctor. Say, "It has not eased. Could this be prolonged grief?"`,
      nextIds: ['notEased', 'doctorNote', 'supportServices', 'griefOrDepression'],
      sources: [SOURCES.nciGrief, SOURCES.niaSpouse, SOURCES.pmcProlongedGrief],
      searchTerms: `
        complicated grief, grief disorder, stuck, stuck in grief, not getting better,
        not getting any easier, no better, how long does grief last, how long will this go on,
        when will it stop hurting, will the pain ever end, does it ever get easier,
        will it get better, cant move on, cant get over it, cant let go, cant accept it,
        still grieving, still not over it, grieving too long, should i be better by now,
        years and still cant function, think about him constantly, when does the pain stop,
        when will i feel normal again, when will i feel better, how long does it take,
        will i always feel like this, timeline`,
    }),
  }),
];
