import { ANY_MONTH, defineNightPractice } from '../../declarations';

export const CANAL_BOAT = defineNightPractice({
  id: 'canalBoat',
  title: 'Along the canal',
  summary: 'A slow boat, a few bridges and some cows.',
  audioAsset: 'night_canal_boat',
  scene: { artwork: 'CanalBoat', tint: 'night' },
  topicIds: ['sleepAndHealth'],
  suitableMonths: ANY_MONTH,
  loadDetails: () => ({
    searchTerms: `bedtime story, sleep story, drift off, nod off, boat, barge, water`,
    segments: [
      {
        text: 'This is a slow afternoon on a canal, and very little happens in it. Your eyes can be open or shut. If you miss a part, the boat will only be a bit further along.',
        pauseSec: 7,
      },
      {
        text: 'The boat is long and narrow, and painted dark green. You are sitting at the front, in a low chair, with a blanket over your knees. Someone else is steering, a long way behind you, and knows the way well.',
        pauseSec: 9,
      },
      {
        text: 'From here you can hardly hear the engine. It is more of a pulse, coming up through the boards. What you do hear is the water, folding back on each side with a small, wet sound.',
        pauseSec: 10,
      },
      {
        text: 'You are going at about the speed of a person walking. On the path beside the canal, a person is in fact walking, and is slowly getting ahead.',
        pauseSec: 11,
      },
      {
        text: 'The water is the colour of strong tea. In front of the boat it is perfectly flat. It has the whole sky in it, and the hedge, upside down, with every twig in place.',
        pauseSec: 10,
      },
      {
        text: 'The front of the boat arrives at a cloud. The cloud stretches, bends, and slides away along both sides. Some time after you have gone, it will put itself back together.',
        pauseSec: 12,
      },
      {
        text: 'On the roof behind you there are a few things that have been there for years. There is a long pole, and a plank, and a coil of rope. There is a tin jug with roses painted on it, and a tub of mint.',
        pauseSec: 9,
      },
      {
        text: 'Now and then the air moves, and you can smell the mint.',
        pauseSec: 12,
      },
      {
        text: 'Tall reeds grow along the far bank. As the boat comes near, the water draws away from them a little, and they all lean toward you. Then it comes back, and they all stand up again.',
        pauseSec: 10,
      },
      {
        text: 'A brown duck comes out from among them, to see if you have any bread. It swims beside you for a while, looking straight ahead, as if it just happened to be going the same way.',
        pauseSec: 11,
      },
      {
        text: 'At last it drops back, and returns to the reeds.',
        pauseSec: 12,
      },
      {
        text: 'There is a white post by the path, with a number on it. It tells you how many miles it is to a town you have never heard of. There will be another post in about twenty minutes.',
        pauseSec: 9,
      },
      {
        text: 'Up ahead is a small bridge, made of old red brick. The arch and its reflection make a ring. It takes a good while to get any bigger.',
        pauseSec: 10,
      },
      {
        text: 'Then you are under it. The air is cool, and the engine sounds rounder. Light from the water wobbles about on the bricks above your head. A fern is growing from a crack, quite content.',
        pauseSec: 9,
      },
      {
        text: 'And you are out on the other side, where everything is much the same.',
        pauseSec: 13,
      },
      {
        text: 'There is a field on your left now, with six cows in it. Five of them are lying down. The sixth has come to the edge to drink, and lifts its head to watch you, with water running off its chin.',
        pauseSec: 10,
      },
      {
        text: 'It is still watching when you reach the end of the field. You may well be the main event of its day.',
        pauseSec: 12,
      },
      {
        text: 'The people who dug this canal did not like hills. When they met one, they went around it. So the church tower that was on your right is now in front of you, and in a while it will be on your left.',
        pauseSec: 10,
      },
      {
        text: 'You never seem to get any nearer to it. Its clock strikes something, faintly, and you do not count.',
        pauseSec: 12,
      },
      {
        text: 'Here is a white cottage, with a garden that comes right down to the water. There are two chairs on the grass, and an apple tree with a prop under one branch.',
        pauseSec: 10,
      },
      {
        text: 'By the gate is a small table, with jars of honey for sale, and a tin for the money. There are four jars. There were five this morning, so it has been a good day.',
        pauseSec: 12,
      },
      {
        text: 'A willow hangs out over the water. There is room to go around, but the boat goes through the edge of it. The long leaves trail across the roof, over the pole, and the plank, and the rope, and the mint.',
        pauseSec: 10,
      },
      {
        text: 'One narrow leaf is left lying on your blanket. It is green on top, and silver underneath.',
        pauseSec: 12,
      },
      {
        text: 'Now you are passing a row of boats that are tied up along the bank. The engine slows, so as not to rock them. You had not thought it could go any slower.',
        pauseSec: 9,
      },
      {
        text: 'The first boat is blue, with a stack of logs on the roof. The second is red, with socks on a line. The third has round windows, and in one of them there is a sleeping cat, which fits it exactly.',
        pauseSec: 11,
      },
      {
        text: 'The fourth is being painted. About half of it is done. The brush is lying across the top of the tin, and the painter is in a chair, under a hat.',
        pauseSec: 13,
      },
      {
        text: 'Then there are hedges again. The sun has got lower, and comes through them in patches. It is warm on the side of your face, and then cool, and then warm.',
        pauseSec: 10,
      },
      {
        text: 'Here is the next white post. The town is one mile nearer than it was.',
        pauseSec: 12,
      },
      {
        text: 'A blue dragonfly lands on the rail in front of you, and rides there. It travels with you for the length of two fields, which saves it some trouble.',
        pauseSec: 11,
      },
      {
        text: 'Then it lifts off, and hangs in the air, and lets the boat slide out from under it.',
        pauseSec: 13,
      },
      {
        text: "The canal goes in among trees. They are tall and smooth, and they meet high above the water. The light turns green. It smells of damp bark, and of last year's leaves.",
        pauseSec: 10,
      },
      {
        text: 'Somewhere up there, a pigeon says the same five notes a few times over. It stops in the middle, as pigeons do, and does not go on.',
        pauseSec: 12,
      },
      {
        text: 'A small fish touches the surface from below. One ring spreads out, wider and wider, and fainter and fainter, until it reaches both banks.',
        pauseSec: 12,
      },
      {
        text: 'When you come out of the trees, it is evening. The fields have gone a soft gold. The shadow of the boat is sliding along the grass, with the shadow of the jug on top.',
        pauseSec: 10,
      },
      {
        text: 'Another boat is coming the other way. You see it a long time before it arrives. The two boats pass with a little room to spare, and a hand is lifted on each.',
        pauseSec: 11,
      },
      {
        text: 'The small waves it leaves behind come and pat the side, one by one, each softer than the last.',
        pauseSec: 13,
      },
      {
        text: 'There is another brick bridge. You go in, and it is cool. You come out, and it is mild.',
        pauseSec: 13,
      },
      {
        text: 'A little way past it, the canal widens, and the bank is flat and mown. This is the place. The engine drops to a murmur, and the boat drifts in sideways, and touches the edge as lightly as a cup on a saucer.',
        pauseSec: 10,
      },
      {
        text: 'Someone steps off with a rope, and passes it through an iron ring, and back again. Then the same is done at the other end. The engine stops.',
        pauseSec: 11,
      },
      {
        text: 'The quiet is very wide. Bit by bit, you begin to hear the things that were in it all along. There is a sheep, two fields away. There is water, ticking against the side.',
        pauseSec: 14,
      },
      {
        text: 'You go down two steps, into the cabin. It is all made of wood, the colour of honey, and it has kept the warmth of the day. A small lamp is on. The cups hang in a row on their hooks.',
        pauseSec: 10,
      },
      {
        text: 'The bed is built along one wall, with a thick quilt and a round window beside it. You get in. Your head is only a little higher than the water.',
        pauseSec: 11,
      },
      {
        text: 'Through the window you can see some grass, and a strip of pale green sky. A thin mist is starting to lie along the canal.',
        pauseSec: 13,
      },
      {
        text: 'The boat moves a few inches forward, until the rope holds it. Then it moves a few inches back.',
        pauseSec: 13,
      },
      {
        text: 'The duck goes by, or one just like it, drawing a long line on the water. The line reaches the boat. The cups sway a little on their hooks, and then hang still.',
        pauseSec: 14,
      },
      {
        text: 'The green goes out of the sky. The cows are all lying down now. The reeds are standing straight.',
        pauseSec: 14,
      },
      {
        text: 'The boat moves a little forward. The boat moves a little back.',
        pauseSec: 15,
      },
      {
        text: 'And here is your own pillow, and your own cover, and the quiet of your own room, all tied up for the night.',
        pauseSec: 8,
      },
    ],
  }),
});
