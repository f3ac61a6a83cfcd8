import { ANY_MONTH, defineNightPractice } from '../../declarations';

export const NIGHT_TRAIN = defineNightPractice({
  id: 'nightTrain',
  title: 'The sleeper train',
  summary: 'A warm cabin, and fields going by in the dusk.',
  audioAsset: 'night_sleeper_train',
  scene: { artwork: 'NightTrain', tint: 'night' },
  topicIds: ['sleepAndHealth'],
  suitableMonths: ANY_MONTH,
  loadDetails: () => ({
    searchTerms: `bedtime story, sleep story, drift off, nod off, long story, boring story`,
    segments: [
      {
        text: 'This is a ride on a slow sleeper train, across a wide, flat country. There are no changes to make, and your ticket has been seen. Listen to as much or as little as you like.',
        pauseSec: 7,
      },
      {
        text: 'You have a small cabin to yourself. The bed is already made, with white sheets and a heavy blue blanket. Your bag is on the rack. Your coat is on the hook, swinging very slightly.',
        pauseSec: 9,
      },
      {
        text: 'Everything in here has been thought about. There is a little net on the wall for your glasses. There is a shelf with a rim, so that a cup cannot slide off. There is a lamp the size of a pear.',
        pauseSec: 10,
      },
      {
        text: 'You are sitting up against two pillows, with your shoes off and your feet under the blanket. The window is right beside you. Outside, there is about an hour of daylight left.',
        pauseSec: 11,
      },
      {
        text: 'The train is leaving a town, by the back way. You see the ends of gardens, one after another. You see a shed, and a row of beans, and a bicycle. You see another shed.',
        pauseSec: 10,
      },
      {
        text: 'The gardens get longer, and the houses get further apart. There is a yard full of clay pots. Then there is a field, and after that it is nearly all fields.',
        pauseSec: 12,
      },
      {
        text: 'The wheels have found their rhythm. There are two soft beats, and a gap, and two soft beats. You can feel it in your back more than you can hear it.',
        pauseSec: 11,
      },
      {
        text: 'There is a light knock, and the attendant comes in with a tray. On it there is a warm drink in a thick white cup, and two plain biscuits. You are asked what time you would like breakfast. You say, not early.',
        pauseSec: 9,
      },
      {
        text: 'The door slides shut. You put the cup on its shelf. Tiny rings form on top of the drink, and stay there, trembling.',
        pauseSec: 12,
      },
      {
        text: 'The nearest things go by quickly, and you soon stop looking at them. The things in the middle go by at a stroll. Far away there is one low hill, which seems to be coming with you.',
        pauseSec: 10,
      },
      {
        text: 'Here is a field of wheat. Here is a field of something with blue flowers. Here is a field that has been cut, with the hay rolled up and left about, each roll with its own long shadow.',
        pauseSec: 12,
      },
      {
        text: 'A line of tall, thin trees goes past, along the side of a lane. The low sun blinks between them. A small van is going down the lane, with a ladder on top, on its way home.',
        pauseSec: 11,
      },
      {
        text: 'For a while, you and the van keep level. Then the lane bends away, and takes the van with it.',
        pauseSec: 13,
      },
      {
        text: 'Here is a village, with all its roofs the same shade of red. It has a water tower, and a playing field, and a long barn with swallows going in and out.',
        pauseSec: 11,
      },
      {
        text: 'Someone is taking sheets down from a line, and folding them against their chest. They have done three, and there are two to go. You will never see the last one folded, but it will be.',
        pauseSec: 12,
      },
      {
        text: 'After the village there is an orchard. The trees are planted so neatly that long green paths open between them, and shut, and open again.',
        pauseSec: 12,
      },
      {
        text: 'Now there is a lake. It is long and pale, with a rim of reeds. A white bird is standing at one end, on one leg, in the last of the sun.',
        pauseSec: 10,
      },
      {
        text: 'The lake goes on for longer than you expect. It narrows, and you think that is the end, and then there is a bit more.',
        pauseSec: 12,
      },
      {
        text: 'You eat one of the biscuits. It tastes just as you thought it would. You keep the other for later.',
        pauseSec: 11,
      },
      {
        text: 'The sun has reached the edge of the land. It is large and soft, and you can look right at it. The wall of the cabin turns pink, and so does the sleeve of your coat.',
        pauseSec: 10,
      },
      {
        text: 'It goes down by halves, and then by crumbs. The pink stays on the wall for a minute or two after it has gone.',
        pauseSec: 13,
      },
      {
        text: 'The train begins to slow. The beats come further apart. A low building slides up to the window, and stops there, with a long sigh from the brakes.',
        pauseSec: 10,
      },
      {
        text: 'It is a country station, with one bench and one lamp. There are red flowers in a barrel. Three crates of plums are waiting on a cart, and it seems that they are the only passengers.',
        pauseSec: 11,
      },
      {
        text: 'You hear them being lifted in, somewhere further down. There goes the first. There goes the second. Two people have a short talk about the weather. There goes the third.',
        pauseSec: 12,
      },
      {
        text: 'A moth goes around the lamp. In the grass behind the bench, a cricket is keeping time.',
        pauseSec: 13,
      },
      {
        text: 'Then the bench begins to slide away, so smoothly that you think it is the station that is leaving. The barrel follows it. The wheels pick up their two soft beats.',
        pauseSec: 11,
      },
      {
        text: 'In the corner of the cabin is a wooden lid, and under the lid is a basin no bigger than a hat. There is a folded towel, and a very small soap in a paper wrapper.',
        pauseSec: 11,
      },
      {
        text: 'The water is warm. You wash your hands and face, and dry them slowly, and put the lid back down.',
        pauseSec: 12,
      },
      {
        text: 'You take away one of the pillows, and slide further down. The sheets are cool at first, and tightly tucked. You switch off the lamp, and the window turns from black to deep blue.',
        pauseSec: 10,
      },
      {
        text: 'Now you can see out again. The land is dark, and the sky is a little less dark. Here and there, a long way off, is the light of a farm.',
        pauseSec: 12,
      },
      {
        text: 'Each light comes in at one side of the window, and takes a long time to cross, and goes out at the other. Then for a while there is none. Then there is another.',
        pauseSec: 13,
      },
      {
        text: 'The moon has come up. It stays in the top corner of the window, and does not fall behind. When the train takes a long curve, it drifts to the middle. When the train straightens, it drifts back.',
        pauseSec: 11,
      },
      {
        text: 'There must be ditches between the fields, because every so often one of them shines, from end to end, and goes out.',
        pauseSec: 12,
      },
      {
        text: 'All along the train, people are settling. Someone has folded a newspaper. Someone has put a watch into the little net. In the dining car, the tables are being laid for the morning, with every cup upside down.',
        pauseSec: 10,
      },
      {
        text: 'At the very back, in the dark, the plums are riding along in their crates.',
        pauseSec: 13,
      },
      {
        text: 'The sound changes to a low, hollow hum. You are crossing a river, on a long iron bridge. The water is broad and smooth, and has a path of moonlight down the middle.',
        pauseSec: 11,
      },
      {
        text: 'A barge is tied up by the far bank, with one lamp on its mast. It is loaded with sand. The sand is not needed until next week.',
        pauseSec: 12,
      },
      {
        text: 'The hum ends, and the ground is under you again, and the wheels go back to what they were saying.',
        pauseSec: 13,
      },
      {
        text: 'Now there are pine trees on both sides. The sound of the wheels grows softer, as if the train had put on slippers. A faint smell of the forest comes in through the vent.',
        pauseSec: 11,
      },
      {
        text: 'There are a great many trees. There will be trees for the next two hours, and they are all much alike, so there is no need to see each one.',
        pauseSec: 13,
      },
      {
        text: 'The bed rocks you a little toward the wall, and a little away from it. The blanket lies heavy on your legs. Warm air is coming from somewhere near the floor.',
        pauseSec: 12,
      },
      {
        text: 'A few drops of rain arrive on the glass. They travel sideways, slowly, joining up as they go.',
        pauseSec: 13,
      },
      {
        text: 'Far ahead, at the front, someone is awake and looking after all this. The signals are green, one after another, a long way into the night.',
        pauseSec: 13,
      },
      {
        text: 'The coat sways on its hook. The spoon makes a very small sound against the cup.',
        pauseSec: 14,
      },
      {
        text: 'There are two soft beats, and a gap. There are two soft beats, and a gap.',
        pauseSec: 14,
      },
      {
        text: 'There are trees, and more trees, and the moon going along above them.',
        pauseSec: 15,
      },
      {
        text: 'The bed you are in is your own, with your own walls around it. It is going toward morning at just the same speed.',
        pauseSec: 8,
      },
    ],
  }),
});
