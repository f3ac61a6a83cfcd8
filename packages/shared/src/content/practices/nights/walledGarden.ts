import { ANY_MONTH, defineNightPractice } from '../../declarations';

export const WALLED_GARDEN = defineNightPractice({
  id: 'walledGarden',
  title: 'The walled garden',
  summary: 'Pears, beans and warm brick at the end of the day.',
  audioAsset: 'night_walled_garden',
  scene: { artwork: 'WalledGarden', tint: 'night' },
  topicIds: ['sleepAndHealth'],
  suitableMonths: ANY_MONTH,
  loadDetails: () => ({
    searchTerms: `bedtime story, sleep story, drift off, nod off, plants, vegetables, peaceful place`,
    segments: [
      {
        text: 'This is a slow look around an old kitchen garden, at the end of a warm day. None of the work in it is yours. You can stop listening at any point, and it will go on growing.',
        pauseSec: 7,
      },
      {
        text: 'There is a high brick wall, and in the wall there is a door. It was painted blue a long time ago. The latch is worn smooth, and lifts easily, and you go through.',
        pauseSec: 9,
      },
      {
        text: 'Inside, the air is warmer, and quite still. The wall goes all the way around. You can see the tops of trees moving outside it, but in here not a leaf is stirring.',
        pauseSec: 10,
      },
      {
        text: 'The garden is a square. Two paths cross in the middle, and cut it into four smaller squares. Another path goes around the edge. It would be hard to get lost, and you have it to yourself.',
        pauseSec: 11,
      },
      {
        text: 'You start along the edge, with the wall on your right. The path is made of bricks, laid in a pattern like the bones of a fish. They have sunk a little in the middle, from all the barrows.',
        pauseSec: 10,
      },
      {
        text: 'A pear tree has been trained flat against the wall. Its branches go straight out to each side, like shelves. Each one is tied to a wire with soft brown string, and every knot is the same.',
        pauseSec: 11,
      },
      {
        text: 'The pears are small and hard and green. They will be ready in about two months. They are not doing anything about it that you can see.',
        pauseSec: 12,
      },
      {
        text: 'Next to it is another pear tree, and next to that is a plum. Each has a metal label, with a long French name that has nearly worn away.',
        pauseSec: 10,
      },
      {
        text: 'You lay your palm on the wall between them. It has been in the sun since morning, and it is as warm as a loaf.',
        pauseSec: 12,
      },
      {
        text: 'On your left is the first of the four beds. It has been planted in rows, by someone with a piece of string and plenty of time.',
        pauseSec: 9,
      },
      {
        text: 'There is a row of lettuce, pale green. There is a row of lettuce, dark red. There is a row of carrots, with tops like feathers. There is a row of onions, sitting on the soil with their shoulders out.',
        pauseSec: 12,
      },
      {
        text: 'Then there is a row with nothing in it yet, only a stick at each end. The earth there has been raked as fine as crumbs.',
        pauseSec: 12,
      },
      {
        text: 'A small brown bird is standing on the handle of a fork. It drops to the ground, looks under a leaf, and goes back to the handle. It seems to have been doing this for most of the day.',
        pauseSec: 10,
      },
      {
        text: 'You turn the first corner. Along this wall there is a long glass house, with a white frame. The door has been propped open with a flower pot, and you step inside.',
        pauseSec: 11,
      },
      {
        text: 'It smells of warm dust and tomato leaves. The plants go up their strings, higher than your head. The fruit at the bottom is red. Above that it is orange, and above that it is green, and at the top there are yellow flowers.',
        pauseSec: 11,
      },
      {
        text: 'A vine runs along under the roof, and the light comes down through its leaves. At the far end there is a tank of rain water, with a brass tap above it.',
        pauseSec: 12,
      },
      {
        text: 'A drop is forming on the tap. It gets rounder, and longer, and has the whole glass house inside it. It falls. After a time, another one begins.',
        pauseSec: 14,
      },
      {
        text: 'You go out by the other door, and come to the shed. You only look in. The clay pots are stacked on their sides, in order of size, from a bucket down to an egg cup.',
        pauseSec: 10,
      },
      {
        text: 'The tools hang on nails. There is a spade, a rake, a hoe, and a smaller hoe. There is a ball of string in a tin, with the end coming out through a hole in the lid.',
        pauseSec: 12,
      },
      {
        text: 'There is a chest of little drawers, with the names of seeds on them in pencil. One says peas. One says late peas. One says, not sure.',
        pauseSec: 12,
      },
      {
        text: 'On the back of the door hangs a calendar from a seed company. It has a few notes on it. On Monday it rained. On Thursday it did not.',
        pauseSec: 11,
      },
      {
        text: 'Outside the shed, three metal cans have been filled and left standing, so that the water will not be too cold for the plants in the morning. Each one holds a small circle of sky.',
        pauseSec: 12,
      },
      {
        text: 'You turn the second corner. This side has been in shade for a while, and the air is like cool water on your arms. Moss grows between the bricks, and your steps make no sound.',
        pauseSec: 10,
      },
      {
        text: 'The bed here is full of beans, climbing up tall canes. They all go around the same way. One has reached the top of its cane, and is feeling about in the air for more.',
        pauseSec: 12,
      },
      {
        text: 'Under some very large leaves, a pumpkin is lying on a bed of straw. Someone has put the straw there specially. It is a bit bigger than it was yesterday.',
        pauseSec: 12,
      },
      {
        text: 'A snail is crossing the path. It has done about a third. You step around it, and leave it the rest.',
        pauseSec: 13,
      },
      {
        text: 'The next bed is all soft fruit, under a roof of net. There are red currants, hanging in strings, like beads. There are black currants, and there are white ones, so clear that you can see the seeds.',
        pauseSec: 11,
      },
      {
        text: 'One cane has poked out through the net, with a single ripe berry on the end. It comes away at a touch. It is still warm, and you eat it.',
        pauseSec: 12,
      },
      {
        text: 'The last bed is flowers, grown in straight lines like everything else. There are tall blue ones at the back, tied to sticks. There are round orange ones at the front, which need no help.',
        pauseSec: 11,
      },
      {
        text: 'In between are the sweet peas, in pink, and cream, and purple. The more they are picked, the more they come. A bucket of them is standing in the shade, up to their necks in water.',
        pauseSec: 12,
      },
      {
        text: 'At the third corner you take the path that leads to the middle. It has herbs on both sides, and they have spread, so that you brush them as you pass.',
        pauseSec: 10,
      },
      {
        text: 'First there is sage, which is soft and grey. Then there is rosemary. Then there is a long stretch of lavender, with a few slow bees in it, working late.',
        pauseSec: 12,
      },
      {
        text: 'Where the paths cross, there is a round pond with a stone rim. Beside it is a bench, gone silver with age. A cushion has been left on it, and you sit down.',
        pauseSec: 10,
      },
      {
        text: 'There are five lily leaves on the pond, and one flower, which is starting to shut. An orange fish comes up from under a leaf, hangs there, and sinks until it is only a glow.',
        pauseSec: 12,
      },
      {
        text: 'On the other side of the pond is a sun dial, green with age. It is about twenty minutes slow, and has been for two hundred years.',
        pauseSec: 11,
      },
      {
        text: 'A large, soft cat comes along the path, and gets up on the far end of the bench. It turns around once, and lies down, facing the same way as you.',
        pauseSec: 13,
      },
      {
        text: 'From here you can watch the shadow of the west wall coming across the garden. It has covered the beans. It has covered the onions, and it is making a start on the carrots.',
        pauseSec: 12,
      },
      {
        text: 'It reaches the red lettuce. It reaches the green lettuce. It crosses the path, and begins to climb the pear tree, one shelf at a time.',
        pauseSec: 13,
      },
      {
        text: 'For a while, only the top row of bricks is still lit. Then the light lifts off that too, and there is just the sky, very high and clear.',
        pauseSec: 12,
      },
      {
        text: 'Now the walls begin to give back their warmth. You can feel it on your face, from all four sides. Some white flowers by the door have waited until now to let out their scent.',
        pauseSec: 12,
      },
      {
        text: 'The last bee leaves the lavender, and goes home over the wall. The small brown bird has gone into the ivy. There is a rustle, and then a smaller rustle.',
        pauseSec: 13,
      },
      {
        text: 'Dew is forming on the cabbages. The lily has shut. In the glass house, a drop is getting rounder on the tap.',
        pauseSec: 13,
      },
      {
        text: 'The snail is more than half way.',
        pauseSec: 14,
      },
      {
        text: 'Under the ground, in the dark, the carrots are getting very slightly longer. The pears hang on their shelves. The pumpkin lies in its straw.',
        pauseSec: 14,
      },
      {
        text: 'There is one star over the wall, and one star in the pond.',
        pauseSec: 15,
      },
      {
        text: 'And there are four walls around you here, too, and a pillow, and something warm over you. Everything can be left just as it is until morning.',
        pauseSec: 8,
      },
    ],
  }),
});
