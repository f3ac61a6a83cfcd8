import { ANY_MONTH, defineNightPractice } from '../../declarations';

export const RESTING_BODY = defineNightPractice({
  id: 'restingBody',
  title: 'Resting your body',
  summary: 'Give each part of you the night off, whether or not you sleep.',
  audioAsset: 'night_resting_body',
  scene: { artwork: 'MoonlitBed', tint: 'night' },
  topicIds: ['sleepAndHealth'],
  suitableMonths: ANY_MONTH,
  loadDetails: () => ({
    searchTerms: `
      help me sleep, fall asleep, get to sleep, cant sleep, drift off, bedtime, going to bed,
      relax, relaxation, sleep meditation, wind down, unwind, restless, tired but wired,
      insomnia`,
    segments: [
      {
        text: 'This is a time for lying down, and for being asked very little. Sleep may come or it may not. You cannot get this wrong by staying awake.',
        pauseSec: 4,
      },
      {
        text: 'Get as comfortable as tonight allows. Turn the pillow, or pull the cover higher. The light can be on or off, and your eyes can be open or shut.',
        pauseSec: 10,
      },
      {
        text: 'Your body has been at work all day, even if it seems that you did nothing. We will go round it slowly, and give each part the night off. If a part is sore, or you would rather leave it out, listen to the room until the next one.',
        pauseSec: 6,
      },
      {
        text: 'Begin with your hands, since they are so often the last to stop. Notice where they have ended up.',
        pauseSec: 8,
      },
      {
        text: 'Today they turned taps and did up buttons. They may have done jobs that were once shared. There is nothing they need to pick up now.',
        pauseSec: 7,
      },
      {
        text: 'Choose one hand, and find its thumb. Then find each finger in turn, without hurrying, all the way to the smallest.',
        pauseSec: 12,
      },
      {
        text: 'Cross over to the other hand, and do the same. Left to themselves, fingers curl a little. Let them take that shape.',
        pauseSec: 12,
      },
      {
        text: 'Come up through your wrists to your elbows. An arm is a heavy thing, and you have carried two of them about since morning. The bed can have them now.',
        pauseSec: 10,
      },
      {
        text: 'If your arms feel empty, you could give them a pillow, or a fold of the blanket.',
        pauseSec: 11,
      },
      {
        text: 'Now come to your shoulders. Perhaps they have been up since the first thought of the day, braced for whatever was next.',
        pauseSec: 6,
      },
      {
        text: 'Draw them up the smallest bit more. Then let them slide back down, as a coat slides off a chair.',
        pauseSec: 11,
      },
      {
        text: 'If they creep up again, never mind. They have been trying to look after you.',
        pauseSec: 8,
      },
      {
        text: 'Notice the place where your head meets the pillow. Your neck may still be holding it up a little, out of habit. Roll your head slightly to each side, and let it find its own hollow.',
        pauseSec: 12,
      },
      {
        text: 'Then there is your face. It may have told people today that you were fine. It may have cried, or gone all day without being seen.',
        pauseSec: 5,
      },
      {
        text: 'It needs no expression now. Let your forehead be wide. Let the small muscles round your eyes stop looking for things.',
        pauseSec: 10,
      },
      {
        text: 'Leave a little gap between your teeth. There is nothing more to explain to anyone tonight.',
        pauseSec: 12,
      },
      {
        text: 'By now your mind has probably wandered off, to tomorrow or to long ago. It can keep its own hours. Whenever you want to join in again, we have got as far as your back.',
        pauseSec: 6,
      },
      {
        text: 'Feel how much of you is touching the bed. Start at your shoulder blades, or your side, and follow that line slowly down.',
        pauseSec: 11,
      },
      {
        text: 'Some places press, and some hardly touch. Under them is the mattress, and under that is the floor. None of it needs any help from you.',
        pauseSec: 12,
      },
      {
        text: 'Come round to your stomach. A lot of the day can collect there. If you like, lay a hand on it, and wait for the warmth to come through the cloth.',
        pauseSec: 12,
      },
      {
        text: 'Sometimes when the body loosens, sadness comes up. If that happens, you can cry lying down, with the pillow to catch it. You can also open your eyes, or stop for a while.',
        pauseSec: 12,
      },
      {
        text: 'Now notice your hips. They have got you out of every chair today, including the times when you did not want to get up. Let them be the heaviest part of you.',
        pauseSec: 12,
      },
      {
        text: 'Travel down one leg, past the thigh, as far as the knee. Let it roll whichever way it wants to. Carry on down to the ankle.',
        pauseSec: 11,
      },
      {
        text: 'Then go down the other leg, just as slowly. There are no more stairs tonight, and there is no line to stand in.',
        pauseSec: 12,
      },
      {
        text: 'Here are your feet, a long way from all the thinking. Notice whether they are warm or cool. You might tuck one against the other.',
        pauseSec: 10,
      },
      {
        text: 'However far they went today, even if it was only to the kitchen, it was far enough. Move your toes once, and then leave them be.',
        pauseSec: 12,
      },
      {
        text: 'That is all of you, from your hands to your heels. Feel the bit of warmth that you have made in the bed.',
        pauseSec: 12,
      },
      {
        text: 'There may be one part that is still on watch. You do not have to talk it round. Just keep it company for a moment.',
        pauseSec: 13,
      },
      {
        text: 'We will go round once more, with fewer words. Your hands have nothing to carry.',
        pauseSec: 12,
      },
      {
        text: 'Your shoulders have nothing to lift. The pillow has your head.',
        pauseSec: 13,
      },
      {
        text: 'The bed has your back, and your hips, and your legs.',
        pauseSec: 12,
      },
      {
        text: 'If you are still awake, you can stay like this, or turn over, or get up for a while. Any of those will do.',
        pauseSec: 9,
      },
      {
        text: 'Around you is the room, with its walls and its small night sounds. It will be there in the morning, when you stretch and sit up.',
        pauseSec: 7,
      },
      {
        text: 'This voice is going to go quiet now. There is nothing to switch off. There is just the pillow, and the cover, and the room.',
        pauseSec: 6,
      },
    ],
  }),
});
