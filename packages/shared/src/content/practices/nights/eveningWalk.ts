import { ANY_MONTH, defineNightPractice } from '../../declarations';

export const EVENING_WALK = defineNightPractice({
  id: 'eveningWalk',
  title: 'An evening walk',
  summary: 'A slow walk under linden trees as the lamps come on.',
  audioAsset: 'night_evening_walk',
  scene: { artwork: 'LamplitLane', tint: 'night' },
  topicIds: ['sleepAndHealth'],
  suitableMonths: ANY_MONTH,
  loadDetails: () => ({
    searchTerms: `
      bedtime story, sleep story, something to listen to in bed, fall asleep, drift off,
      soothing, peaceful, visualisation, take my mind off it, distraction`,
    segments: [
      {
        text: 'Tonight there is a short walk to imagine, once round a small square and home again. You can stay just where you are. It does not matter if you sleep, or if you hear every word.',
        pauseSec: 4,
      },
      {
        text: 'Settle yourself, with your eyes open or shut. You do not need to see clear pictures. If you come to anything you do not care for, change it, or feel for your pillow and stop.',
        pauseSec: 8,
      },
      {
        text: 'It is early summer, in a town where nobody needs anything from you. The day has been hot, and is just starting to cool. You are on a doorstep, in comfortable shoes, with nothing to carry.',
        pauseSec: 8,
      },
      {
        text: 'There is one step down to the street. Moving is easy this evening, in whatever way you like to get about. You turn left, and set off slowly.',
        pauseSec: 9,
      },
      {
        text: 'A low brick wall runs beside you. You trail your hand along the top, and find that it is still warm from the sun. There is moss in the cracks, as dry and soft as felt.',
        pauseSec: 12,
      },
      {
        text: 'Behind the wall, someone is watering a patch of beans. You can hear the drops pattering on the leaves. The smell of wet earth comes over to meet you.',
        pauseSec: 12,
      },
      {
        text: 'At the corner, the street opens into a square. Linden trees stand along all four sides. They are old and tall, and their branches meet above the path.',
        pauseSec: 8,
      },
      {
        text: 'You go in under the first one. The air is cooler here. The ground changes from stone to fine gravel, and you can hear yourself going along.',
        pauseSec: 13,
      },
      {
        text: 'The trees are in flower. The scent is a little like honey, and a little like clean washing. It comes and goes as you pass from one tree to the next.',
        pauseSec: 12,
      },
      {
        text: 'Some of the leaves are low enough to reach. You take one between your fingers, without picking it. It is wider on one side than the other, with tiny teeth along the edge.',
        pauseSec: 9,
      },
      {
        text: 'Under the leaf is a bunch of small, pale flowers. One late bee is still going through them, thoroughly, like someone at a market stall. You leave her to it.',
        pauseSec: 13,
      },
      {
        text: 'Beside the path, a street lamp gives a tick and comes on. It is dim at first, and then the colour of weak tea. The leaves around it turn green again.',
        pauseSec: 9,
      },
      {
        text: 'A moment later, another comes on across the square. Then there is a third. They seem to be in no special order.',
        pauseSec: 13,
      },
      {
        text: 'You turn along the second side. If sadness has come out with you, it can come along at this pace. The path is wide, and you do not have to make conversation.',
        pauseSec: 13,
      },
      {
        text: 'There are a few shops here, all shut for the night. In the bakery, the trays are washed and stacked. A cloth has been laid over the scales.',
        pauseSec: 9,
      },
      {
        text: 'Next door, a woman is bringing in buckets of flowers, two at a time. She nods to you, and you nod back. To her, you are just someone out enjoying the air.',
        pauseSec: 12,
      },
      {
        text: 'A grey cat is sitting on the last step, with its paws tucked in. It watches you come, and it watches you go by. It sees no reason to get up.',
        pauseSec: 13,
      },
      {
        text: 'On the third side there is a wooden chair, which somebody has left under the largest tree. It looks about the right height. You sit down, and it is.',
        pauseSec: 10,
      },
      {
        text: 'From here you can see the whole square. Above the roofs, the sky has gone from peach to a deep, soft blue. The chimneys are losing their edges.',
        pauseSec: 13,
      },
      {
        text: 'A breeze starts at the far corner. You can hear it coming, tree by tree. It passes over your head, lifts a little of your hair, and goes on down the line.',
        pauseSec: 13,
      },
      {
        text: 'Somewhere a window is open, and plates are being put away. A pigeon shuffles along a branch, and settles its feathers. You sit for as long as you like.',
        pauseSec: 15,
      },
      {
        text: 'Here comes the breeze again, a little slower than before.',
        pauseSec: 14,
      },
      {
        text: 'In a while you get up, and start along the last side. All the lamps are on by now. Each one lays a pattern of leaves on the ground.',
        pauseSec: 9,
      },
      {
        text: 'You pass a tree, and then a lamp. You pass another tree, and another lamp. Your shadow goes ahead of you, and then drops behind.',
        pauseSec: 13,
      },
      {
        text: 'There is a tree, and there is a lamp. There is the small, steady sound of the gravel.',
        pauseSec: 14,
      },
      {
        text: 'Here is the corner, and here is the low brick wall. The beans have had their drink, and the can is standing by the tap. The bricks have kept a little warmth for your way back.',
        pauseSec: 12,
      },
      {
        text: 'You go up the one step, and in at the door. You slip off your shoes. There is a linden flower caught on your sleeve, and you put it on the table for the morning.',
        pauseSec: 13,
      },
      {
        text: 'And now here is your own room, where you have been all along. Feel the pillow under your head, and the cover over you. Listen to the sounds that belong here.',
        pauseSec: 10,
      },
      {
        text: 'The square will keep for another evening. For now there is this room, and nowhere else you need to go.',
        pauseSec: 6,
      },
    ],
  }),
});
