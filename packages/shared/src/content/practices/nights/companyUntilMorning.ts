import { ANY_MONTH, defineNightPractice } from '../../declarations';

export const COMPANY_UNTIL_MORNING = defineNightPractice({
  id: 'companyUntilMorning',
  title: 'Company until morning',
  summary: 'A quiet voice for when sleep will not come.',
  audioAsset: 'night_company_until_morning',
  scene: { artwork: 'CatAtWindow', tint: 'night' },
  topicIds: ['sleepAndHealth', 'beingAlone'],
  suitableMonths: ANY_MONTH,
  loadDetails: () => ({
    searchTerms: `
      lonely at night, alone at night, long nights, get through the night, up all night,
      still awake, cant sleep, keep me company, stay with me, talk to me, need to hear a voice,
      nobody is awake, scared at night`,
    segments: [
      {
        text: 'So sleep has not come. For the next little while, you can stop trying. This is only a recorded voice, but it is in no hurry, and you are not keeping it up.',
        pauseSec: 4,
      },
      {
        text: 'If you need a real person tonight, or you have thoughts of ending your life, please tap Help now and call. The people who answer are awake already. This hour is what they are there for.',
        pauseSec: 6,
      },
      {
        text: 'Now, you may as well be comfortable. You could prop yourself up, or move to a chair. If you get up, put a light on, and sit on the edge of the bed for a moment first.',
        pauseSec: 13,
      },
      {
        text: 'See that your feet are covered. Put something round your shoulders, as you would for a guest.',
        pauseSec: 12,
      },
      {
        text: 'If you have been doing sums with the clock, working out how many hours are left, turn it to face the wall. The night will go by without being counted.',
        pauseSec: 9,
      },
      {
        text: 'Grief is hard on sleep. It can be so at the start, and again years later. The bed is different, the sounds are different, and there is nothing to be busy with.',
        pauseSec: 9,
      },
      {
        text: 'It can seem as if you are the only person awake in the world. So let us think for a while about who else is up.',
        pauseSec: 6,
      },
      {
        text: 'Somewhere a baker has let herself in at a back door. She takes off her coat, and turns on the ovens. She tips out the dough, and starts to fold it, the way she does every night.',
        pauseSec: 13,
      },
      {
        text: 'On a long road, a driver is bringing a load of oranges to a town that is fast asleep. He has the radio on low. Next week, someone will peel one and never think of him.',
        pauseSec: 13,
      },
      {
        text: 'In an office, high up, a cleaner is going from desk to desk. She has the whole floor to herself. There is a plant that everyone else forgets, and she gives it some water.',
        pauseSec: 13,
      },
      {
        text: 'Someone is standing at an open door with an old dog, who asked to go out and has now changed his mind.',
        pauseSec: 12,
      },
      {
        text: 'On a farm, a light is on in the shed. The cows shift their feet in the straw. Somebody in cold boots is warming both hands on a mug.',
        pauseSec: 13,
      },
      {
        text: 'And here and there, in rooms much like yours, there are other women whose partners have died. One is in her first month. One is in her eleventh year, and could not tell you why tonight is bad.',
        pauseSec: 6,
      },
      {
        text: 'One is missing the best friend she ever had. One has feelings far more tangled than that. One has given up on bed, and is eating toast over the sink.',
        pauseSec: 7,
      },
      {
        text: 'You will not meet them, and none of them knows just how it is for you. But they are up too. If you like, you could wish them an easier hour.',
        pauseSec: 13,
      },
      {
        text: 'It may be that one of them is wishing you the same.',
        pauseSec: 13,
      },
      {
        text: 'We can be quiet together for a bit, as people are when they have sat up a long time. The voice will be back shortly.',
        pauseSec: 20,
      },
      {
        text: 'If a worry has come in during the quiet, you do not have to see it out. Ask whether there is anything to be done about it before breakfast. If not, it can sit and wait with us.',
        pauseSec: 10,
      },
      {
        text: 'Here is something small for your mind to hold instead. Think of a shop that sells fruit and vegetables, with all its shelves bare. You are going to fill them, one colour at a time.',
        pauseSec: 4,
      },
      {
        text: 'Start with whatever is green. There might be peas, and pears, and a cabbage. Put each one in its place, and see what else you can think of.',
        pauseSec: 17,
      },
      {
        text: 'Now do the yellow and the orange things. There are lemons, to begin with. Our driver will be along with the oranges.',
        pauseSec: 17,
      },
      {
        text: 'Then come the reds and the purples, the plums and the onions. If you lose your place, it does not matter. The shop does not open for hours.',
        pauseSec: 18,
      },
      {
        text: 'That will do nicely. You can go back and fill more shelves whenever you want.',
        pauseSec: 7,
      },
      {
        text: 'All this time, the earth has been turning, and taking your room along with it. A long way to the east, it is already light. Someone there is opening a shutter, and looking at the weather.',
        pauseSec: 12,
      },
      {
        text: 'That same morning is on its way here, over fields and roofs. It comes at its own speed. You do not have to fetch it, or be ready for it.',
        pauseSec: 13,
      },
      {
        text: 'When it comes, it can be a small day, with something to eat and not much else. If there have been many nights like this, it is worth telling a doctor. That is for the daytime.',
        pauseSec: 9,
      },
      {
        text: 'By now, the baker has her first loaves in. The cleaner has gone down to the next floor. A little more of the night is behind you than when we began.',
        pauseSec: 13,
      },
      {
        text: 'Come back to your own part of it. Notice the shapes in the room, and whatever is keeping you warm. Find one small sound, or the edge of the blanket.',
        pauseSec: 13,
      },
      {
        text: 'Lie down when you feel like it, or just go on sitting. The bread is rising, the oranges are on the road, and the blanket is here under your hand.',
        pauseSec: 6,
      },
    ],
  }),
});
