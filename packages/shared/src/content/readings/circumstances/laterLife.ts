import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const LATER_LIFE_READINGS = [
  defineReading({
    id: 'managingAlone',
    title: 'Managing alone, and who to call',
    summary: 'A little help, so that you stay in charge.',
    audioAsset: 'reading_managing_alone',
    scene: { artwork: 'TelephoneByLamp', tint: 'teal' },
    topicIds: ['circumstances', 'moneyHomeAndWork'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['laterLife'],
    loadDetails: () => ({
      body: `Between you, you made one very able person. One had the eyes and the other had the knees. One drove, and one knew the way.

Now the gaps show. It is tempting to hide them, in case people start to talk about moving you. But a little help, asked for early, is often what keeps a person in their own home.

Take a big sheet of paper and a thick pen. Write down who to call. Put your emergency number first, then your doctor and your pharmacy. Add a neighbour with a key, someone who mends things, and someone who is good for a chat. Stick it up where a visitor would see it too.

Is there a line you can't fill? Ask your doctor what there is nearby for older people. Many places have rides to the shops, meals, or an alarm to wear in case you fall.

Tell the doctor about any fall, even if you got up by yourself. Say so too if you are dizzy, missing meals or mixing up your tablets.

And leave the top shelf to someone else. People like to be asked for something they can do.`,
      nextIds: ['partnersJob', 'fearOfLivingAlone', 'helpFromOthers'],
      sources: [SOURCES.nhsFalls, SOURCES.hscFalls],
      searchTerms: `
        cant manage on my own, managing alone, coping on my own at my age, elderly,
        old and alone, getting old, senior, pensioner, im 75, what if i fall, had a fall,
        scared of falling, who do i call, who will look after me, he was my carer, i dont drive,
        he did the driving, transport, getting to appointments, getting the shopping, stairs,
        frail, disabled, mobility, home help, aged care, meals on wheels, personal alarm,
        stay independent, no family nearby, i fell, falls, cant drive`,
    }),
  }),
  defineReading({
    id: 'afterFiftyYears',
    title: 'After a lifetime together',
    summary: 'Forty, fifty or sixty years, and then this.',
    audioAsset: 'reading_after_fifty_years',
    scene: { artwork: 'FacingChairs', tint: 'amber' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['laterLife'],
    loadDetails: () => ({
      body: `After so many years, you can barely find the join. You don't know if you like that side of the bed, or just ended up there.

People say that you were lucky to have so long, and what a good age it was. They seem to think that makes the loss smaller. But every habit you have was built for two. And {partner} may have been the last one who knew your mother, or your first front door, or your face at twenty.

No one needs you to start a new life. Get dressed, eat something hot, and speak to one person. That is a day.

Feeling low all the time is not just part of being old, so tell your doctor if you do. If you find that you are only waiting to die, say those very words to someone today, or tap Help now. You matter on your own account.

You are also the only keeper of a great many stories. Tell one. Choose somebody young, or write it down, and start with how you met. Put in what you wore, and what things cost.`,
      nextIds: ['remembering', 'smallMemory', 'loneliness', 'managingAlone'],
      sources: [SOURCES.niaSpouse],
      searchTerms: `
        married 50 years, married for 60 years, together 40 years, fifty years, golden wedding,
        lifetime together, whole life together, all my adult life, childhood sweetheart,
        together since we were teenagers, since i was 18, never known life without him,
        half of me is gone, other half, too old to start again, he had a good innings,
        good long life, all my friends are dead, old age`,
    }),
  }),
];
