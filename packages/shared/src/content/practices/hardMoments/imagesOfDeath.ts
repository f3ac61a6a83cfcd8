import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const IMAGES_OF_DEATH = defineHardMoment({
  id: 'imagesOfDeath',
  lessonId: 'L1',
  title: 'Images of the death',
  summary: 'Keep your eyes open and come back to today.',
  audioAsset: 'moment_images_of_death',
  scene: { artwork: 'CurtainsDrawnBack', tint: 'teal' },
  topicIds: ['anxietyAndDepression'],
  suitableMonths: ANY_MONTH,
  contentWarning:
    'This is about pictures of the death that come without warning. It describes nothing, and will not ask you to remember. You can skip it, or stop at any time.',
  recognition:
    'A picture can break in and feel as if it is happening now. It may be something you saw, or something you have only imagined. You did not choose it, and you do not owe it your attention. If it keeps coming back, a doctor can help you find the right support.',
  followUp: {
    type: 'action',
    label: 'Plan to tell a doctor',
    valueLabel: 'Health',
    actionText:
      'Book a visit to my doctor and say, "Pictures of the death keep coming back to me."',
  },
  loadDetails: () => ({
    searchTerms: `
      flashbacks, ptsd, trauma, traumatic, traumatised, keep seeing him, keep seeing him die,
      keep seeing him dead, his face when he died, i found him, found his body, did cpr,
      watched him die, last breath, final moments, reliving it, replaying that day,
      replaying the night he died, cant get the picture out of my head, cant unsee it,
      intrusive thoughts, every time i close my eyes, haunted, ambulance, sirens, paramedics,
      cant stop thinking about the day he died, cant stop thinking about how he died,
      moment he died, died in my arms, died in front of me, images in my head,
      plays over and over, see him lying there, on the floor, horror`,
    segments: [
      {
        text: 'Keep your eyes open for this one. You will not be asked to look at the picture, or to tell what happened. You can stop whenever you want.',
        pauseSec: 3,
      },
      {
        text: 'Turn your head slowly to one side, and find something with a straight edge. Say what it is, out loud if you can. Finding it by touch is just as good.',
        pauseSec: 8,
      },
      {
        text: 'Now turn the other way. Find something made of wood or metal, and name that too.',
        pauseSec: 8,
      },
      {
        text: 'If this room is part of the picture, you can take the phone to another one. Even the doorway will do.',
        pauseSec: 8,
      },
      {
        text: 'After a shock, the mind can lose track of what is then and what is now. So we are going to give it some plain facts.',
        pauseSec: 3,
      },
      {
        text: 'Say what day of the week it is. Then say the date and the year. It is fine to check.',
        pauseSec: 9,
      },
      {
        text: 'Say where you are. Name the room, and then the town.',
        pauseSec: 8,
      },
      {
        text: 'Say what you have on your feet.',
        pauseSec: 6,
      },
      {
        text: 'Now rub your palms along your legs, firmly enough to make some heat. That warmth is happening today.',
        pauseSec: 9,
      },
      {
        text: 'The picture may push in again. If so, you could say: that is a picture, and I am here. Then turn your head, and name the very next thing you find.',
        pauseSec: 10,
      },
      {
        text: 'Reach for something cool, like a cup or the top of a table. Knock on it lightly, and listen to the sound it makes.',
        pauseSec: 8,
      },
      {
        text: 'Tell yourself once more what day it is, and where you are.',
        pauseSec: 8,
      },
      {
        text: 'Many people get these pictures after a death. If yours keep coming, or spoil your sleep, please tell a doctor. There is help made for this, and you can ask for it without giving the details.',
        pauseSec: 4,
      },
      {
        text: 'Take one more look around the room, from one wall to the other. If you need a person with you, call someone you trust. The Help now button has numbers you can call too.',
        pauseSec: 3,
      },
    ],
  }),
});
