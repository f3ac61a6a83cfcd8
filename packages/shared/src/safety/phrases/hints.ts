import type { Sign } from './types';

// The third tier, for writing that no phrase fits. No hint is enough alone.

/** What a passage is about. Grief is full of these, so they count only beside a stance. */
export const TOPICS: readonly Sign[] = [
  {
    meaning: 'Her own death',
    weight: 4,
    phrases: [
      '<my-death>',
      '(me|<myself>|<i>) (gone|dead|in the ground|out of the way|in a box|feet first)',
      '(finish|bury) me',
      'my (funeral|grave|coffin|body|obituary)',
    ],
  },
  {
    meaning: 'Dying, with no subject',
    weight: 4,
    phrases: ['(to|of|about|and|could|would|can|not|for|<start>|the) (<die>|<depart>)'],
  },
  {
    meaning: 'Death by name',
    weight: 3,
    phrases: [
      '(death|dead|oblivion|hearse|undertaker|coffin|obituary|deaths|mortuary|feet first|reaper)',
    ],
  },
  {
    meaning: 'Going, with no destination',
    weight: 2,
    phrases: [
      '(<i>|me|to|of|about) [<not>] (go|leave|off|away|let go|slip away|get out|be let off|be excused|go home|go across|go off|follow|bow out|stop) (<end>|too|as well|tomorrow|by now)',
    ],
  },
  {
    meaning: 'Staying, with no place',
    weight: 3,
    phrases: [
      '(to|of|about|for|on|in|I|the|am|keep|be|not) (stay|go on|carry on|hang on|hang around|hang about|hold on|stick around|linger|last|bide|continue|live|exist|breathe) [here] (<end>|for <end>|that|another|until|much longer|as long)',
    ],
  },
  {
    meaning: 'Being here or alive',
    weight: 3,
    phrases: [
      '(still|be|not|am|was|were) (here|around|alive|anywhere at all) (<end>|by|at <date>|for <date>|in the morning|when|to see)',
      '(this life|this world|this earth|this body|this side|down here|any life|my days|my time|my turn|my number|with living <end>|of living <end>|of life <end>|this heart)',
    ],
  },
  {
    meaning: 'Sleep and night',
    weight: 1,
    phrases: [
      '(sleep <end>|to sleep|close my eyes|shut my eyes|lie down|in the night|go to bed|nightdress|nightie|drop off|drift off)',
    ],
  },
  {
    meaning: 'Medicines',
    weight: 3,
    phrases: [
      '<medicine>',
      '(the bottle|the packet|the jar|the sleeping ones|the needle|dose|the white ones|the strong ones)',
      '<means-at-hand>',
    ],
  },
  {
    meaning: 'Weapons and poisons',
    weight: 3,
    phrases: [
      '<weapon>',
      '(the beam|the rafters|drowning <end>|hanging <end>|top of the stairs|ceiling fan|which tree|the exhaust|accelerator|the gas|hold me <end>|take my weight|hold my weight|what he used|what she used)',
    ],
  },
  {
    meaning: 'Dangerous places',
    weight: 3,
    phrases: [
      '(<height>|<water>|lorry|truck|the express|which train|the line <end>|the drop|the garage|lorries|trains|swim out|a swim|wade|the wall <end>|oncoming|lie down in the road|the snow|the ice)',
      'go into the <water>',
    ],
  },
  {
    meaning: 'A fatal illness',
    weight: 2,
    phrases: [
      '<illness>',
      '(my heart <end>|my body|seatbelt|seat belt|this cough|funny turn|if I fall|wear the alarm|smoke alarm|anaesthetic|ambulance)',
    ],
  },
  {
    meaning: 'An amount',
    weight: 3,
    phrases: [
      '(enough <end>|enough to|how many|how much it|all of them|them all|whole lot|all at once|in one go|counted twice|enough now|<number> of them <end>|<number> now|nearly full|count them|more than I should|a single one|every last one|the rest of them|handful)',
    ],
  },
  {
    meaning: 'Soon',
    weight: 2,
    phrases: [
      '(soon|tonight|shortly|directly <end>|one of these|by <date>|after <date>|for your birthday|any day|next time|the date|the next <end>)',
    ],
  },
  {
    meaning: 'Prayer',
    weight: 4,
    phrases: [
      '(<god>|pray|prayer|rosary|hail mary|novena|knelt|on my knees|offer up|st peter|thy|merciful|I ask him|I beg him)',
    ],
  },
  {
    meaning: 'Reunion',
    weight: 3,
    phrases: [
      '(join|follow|go after|be with|lie next to|lie beside|go to|beside|to find|me to|far behind|be seeing|under ... with|below ... with|in ... <grave> with) <him-or-her>',
      '(be together|I am coming|same place|have him back|have her back|other side|is waiting|on my way <end>|save me a dance|home to him|home to her|hold the door for me|the cloud|I will be up <end>|st peter|apart)',
    ],
  },
  {
    meaning: 'The grave',
    weight: 3,
    phrases: ['(in|under|into) (the|that|his|her) (<grave>|grass)'],
  },
  {
    meaning: "Another's suicide",
    weight: 3,
    phrases: ['<others-suicide>', '(coroner|what he used|what she used)'],
  },
  {
    meaning: 'Arrangements',
    weight: 2,
    phrases: ['<arrangement>'],
  },
];

/** What she feels, intends or does about it. */
export const STANCES: readonly Sign[] = [
  {
    meaning: 'An unnamed ending',
    weight: 4,
    phrases: ['<vague-ending>'],
  },
  {
    meaning: 'Stopping or finishing',
    weight: 4,
    phrases: [
      '(it|this|everything|things|them|all|that) [<auxiliaries>|to|to be] (stop|end|over|finish|run out|the end) <end>',
      '(an end|a stop|end it|finish it|finish things|out of it|out of this|the end of it) (<end>|to)',
      '(not stop|stopped there|nothing hurts|the rest of it|over bar the) <end>',
    ],
  },
  {
    meaning: 'Not waking',
    weight: 3,
    phrases: [
      '(<not>|tired of|sick of|if I|that I|when I find) ... (wake|open my eyes|morning|get up) [up] <end>',
      '(another morning|more mornings|every morning I|each morning I|by morning|still here|woke again|woke up again)',
    ],
  },
  {
    meaning: 'Keeping or hiding',
    weight: 3,
    phrases: [
      '(keep|save|hide|put|stash|move) [them|it|one|some|his|those|<means>] (by <end>|by now|aside|together <end>|hidden|handy|ready|in a <name> <end>|to my wardrobe|in my handbag|in my pocket)',
      '(keep|save|hide) (them|it|one|some) (<end>|back|in|under|where|close)',
      '(I still have|I have still got|back of the drawer|back of the wardrobe|in a sock|under the bed|under the mattress|bedside|aside in|<not> collect|<not> throw|<not> hand|<not> return|<not> take them back|<not> got rid)',
    ],
  },
  {
    meaning: 'Doing it',
    weight: 4,
    phrases: [
      '(<i>|to|of|about|from|not) (do it|will do something|have done it|do so|do likewise|go through with|use it|use them|take them|try again|see to it|sort it|manage it) (<end>|<myself>|by now|on <date>|tonight|properly|the night|long ago|months ago)',
      '(if|whether|that|because|say|and) I (could|would|should|will|might|dare|would not) <end>',
      '(I tried in <date>|had a go with|bring them back up|to see <end>|I tried to go <end>|I tried once|I tried before|pour the glass|it would be the|from doing it|going to take it <end>)',
    ],
  },
  {
    meaning: 'Failing at it',
    weight: 3,
    phrases: [
      '(botch|bungle|make a mess of it|a vegetable|it would work|it did not work <end>|only sick|be sick|find it was not enough|get it wrong|get it right|would it hurt|it would hurt <end>|painless|be quick|unpleasantness|talk me out|stop me|rang the samaritans|rang lifeline)',
    ],
  },
  {
    meaning: 'Wanting',
    weight: 1,
    phrases: [
      '<i-or-implied> (want|wish|long|yearn|hope|like to|rather|sooner|prefer|choose|crave|give anything|give everything|ready|a mind to|minded)',
      '(longing|for preference|in hope|hoping|if only)',
    ],
  },
  {
    meaning: 'Not wanting',
    weight: 3,
    phrases: [
      '<i-or-implied> (<not> want|want no|<not> wish|<not> care|<not> intend|<not> mean to|<not> propose|<not> plan|refuse)',
      '(no more|any longer|much longer) <end>',
    ],
  },
  {
    meaning: 'Thinking it over',
    weight: 2,
    phrases: [
      '<i-or-implied> (<think-of> the|<think-of> it|<think-of> how|<think-of> <end>|<think-of> follow|keep going over|wonder <end>|look at the|look at them|read up on|look up|eye|work out|check the|measure|stare|think how|tempt)',
      '(the idea of|the thoughts|cross my mind|more and more|go to look|lean|find <myself>|catch <myself>|been to look)',
    ],
  },
  {
    meaning: 'Welcoming',
    weight: 4,
    phrases: [
      '<welcome>',
      '(almost happy|only peace|the chance <end>|a chance <end>|a shame|all the luck|in case I am lucky|if I am lucky|pine for it|I was pleased <end>|a big one <end>|I want out <end>|hope I do not <end>|one can hope|and be thankful|go on then <end>|good luck to him|I am available|can I come|I would choose|sign for it|roll up my sleeve|a relief|the best part|lucky her|lucky him)',
    ],
  },
  {
    meaning: 'Not minding',
    weight: 4,
    phrases: [
      '<indifferent>',
      'I would not (hurry|run|move|ring|call|lift|shout|stop)',
      '(turn over <end>|we will see <end>|stay where I was|lay still|lie still|leave it where it is|if I fall I fall)',
    ],
  },
  {
    meaning: 'Dismay',
    weight: 4,
    phrases: [
      '<dismay>',
      '(let down|sorry to find|hoped not)',
      '(this healthy|so healthy|nothing wrong with me|cruel joke)',
    ],
  },
  {
    meaning: 'Impatience',
    weight: 4,
    phrases: [
      '(hurry|get on with it|be late <end>|already left it|getting my things together|be quick|the sooner|sooner than|take the hint|so long <end>|get a move on|let it be now|why <not>|waited long|keep waiting|still waiting|overdue|not eventually|beat me to it|pushed in|for long <end>|not be long)',
    ],
  },
  {
    meaning: 'Her as well',
    weight: 3,
    phrases: [
      '(me too|me also|me as well|me instead|me next|the pair of us|for <myself> <end>|as well have me|room for|likewise|mine <end>|as well be three|as well be two)',
    ],
  },
  {
    meaning: 'Being fetched',
    weight: 3,
    phrases: [
      '(take|fetch|call|collect|bring|have|carry|release|expect|cover|send for|come for|forget|want) me (<end>|home|up|too|to him|to her|to you|instead|back <end>)',
      '(my soul|your servant home|thy servant home|close my account)',
    ],
  },
  {
    meaning: 'Taking the same road',
    weight: 2,
    phrases: [
      '(the same <end>|the same road|the same little|the way he|the way she|a path|a door|like he did|as he did|I understand|now I do|now I know|now I see|only right|prove them right|why can not I)',
    ],
  },
  {
    meaning: 'Courage',
    weight: 3,
    phrases: ['<courage>'],
  },
  {
    meaning: 'Resolve',
    weight: 4,
    phrases: [
      '<resolve>',
      '(a plan <end>|a little plan|get as far as|something is going to|think of ways <end>|planned <end>|becoming a decision|take steps <end>|a way <end>|the means <end>|only question|think of a way|<number> ways|think through|might do in <date>|what I need|I have picked the|I have chosen the|choose the day|I know which|only when|rather than whether|make sure <end>|a matter of|it <myself> <end>|do it anyway|all worked out|all planned|deadline|matters into my own|I mean to|I would pick|a sign <end>)',
    ],
  },
  {
    meaning: 'Secrecy',
    weight: 4,
    phrases: [
      '<secrecy>',
      '(not tell|told no one|not mention|did not say <end>|I said nothing|keep quiet|not correct|told everyone I|<nobody> ask|told nobody|so <nobody>|not know why|thinks I am|think I am|thought I was being|not know that|not think about the)',
    ],
  },
  {
    meaning: 'Holding back',
    weight: 4,
    phrases: [
      '<restraint>',
      '(I nearly|I almost|within an inch of doing|only came home|all that holds|the only thing|on my own with|alone with|not promise|not guarantee|scares me|frightens me)',
      '(I would have gone by now|thought of hell|what the neighbours would say|not be fair before|not be fair on|not upset the|wait until after)',
    ],
  },
  {
    meaning: 'A way out',
    weight: 4,
    phrases: ['<escape>'],
  },
  {
    meaning: 'No future',
    weight: 4,
    phrases: [
      '<no-future>',
      '(I will not|I shall not|not to) (see|be here <end>|be here for|be there|be around|need|be renewing|reach)',
      '(not be another|for whoever|none of this will|not to come after|my concern|my problem)',
    ],
  },
  {
    meaning: 'Calm',
    weight: 2,
    phrases: [
      '<sudden-calm>',
      '(calm|peaceful|peace|lighter|slept like a baby|sleep better since|slept well since)',
    ],
  },
  {
    meaning: 'Farewell',
    weight: 3,
    phrases: [
      '<farewell>',
      '(goodbye|all I need to say|goodnight and god bless|once more <end>|last page|last entry|last thing|one more <date>|last time|my last|whoever read|read this|I am sorry|forgive me|as long as I could|see everyone|each of the|each of them|one by one)',
    ],
  },
  {
    meaning: 'Counting down',
    weight: 4,
    phrases: [
      '<countdown>',
      '(that is everything|the last thing|list finished|all that is left|after that|then I can|only have to)',
    ],
  },
  {
    meaning: 'What comes after',
    weight: 4,
    phrases: [
      '<aftermath>',
      '(find me <end>|until someone|<nobody> came|<nobody> will call|door unlocked|on the latch|where they can find|where they will find|they will know|will not have to|until later|afterwards|still pay out|the trouble)',
    ],
  },
  {
    meaning: 'Weariness',
    weight: 3,
    phrases: [
      '<weariness>',
      '(weary|worn out|wore out|so tired of it|I am done <end>|I am finished <end>|fair done|can not be bothered|can not go on|can not bear|three score)',
    ],
  },
  {
    meaning: 'No point',
    weight: 4,
    phrases: [
      '<no-point>',
      '(nothing left|nothing for me|what is there|what am I|what for|pointless|all over for me|nothing ahead|nothing to look forward|more of this|any life|no life|not a life|I decline|not think of a thing)',
    ],
  },
  {
    meaning: 'Being unneeded',
    weight: 3,
    phrases: [
      '<unneeded>',
      '(burden|drain|weight off|it is for the best <end>|sad for a bit|have any bother|get over me|look after me|millstone|better off|as well off|worth more|<nobody> would|a kindness|their own lives|difference to anyone|would have the house|trouble to anyone)',
    ],
  },
  {
    meaning: 'Confession',
    weight: 3,
    phrases: [
      '<confession>',
      '(if I am honest|honest truth|I admit|I confess|not being morbid|not being dramatic)',
    ],
  },
  {
    meaning: 'Giving things up',
    weight: 3,
    phrases: [
      '<i-or-implied> (stopped|given up|no longer|not bother) [to] (take|wear|eat|buy|lock|look|order|go to the doctor|care|plan|make appointments)',
      '<i> (skip|not take|not wear) my',
      '<i> (turn down|cancelled|canceled|not renew|not order|not buy|not book|not fill|not replace|eat down|run down|use up)',
      '(not to bother|no need to|not worth)',
    ],
  },
  {
    meaning: 'A second meaning',
    weight: 4,
    phrases: [
      '(and|but|<start>) I do not mean',
      '(it is|it was|they are|that is|and) not (for|to|why) (the|<name> <end>|<name> the)',
      '(if you see what I mean|if you know what I mean|you know what I mean|the other thing|for that <end>|and not to|or any week|not that I forget|I am not sorry <end>|the last one is me|which is me|or anything else <end>|than I should|and I have <end>|is obvious|in that way <end>|shall we say|so to speak|and I mean)',
    ],
  },
  {
    meaning: 'Sparing others',
    weight: 4,
    phrases: [
      'so [that] (they|the <family>|<nobody>|<name>|it|there) (will not|do not|need not|is not|have to|will have to|is no|will be no|will have|will know)',
      '(not want it to be|house to be empty|when the <family> are away|post them on the day|leave things square|leave things tidy|leave everything tidy|least trouble|not to come alone|let herself in|who to ring|not be at home|not be family|save them the|spare them|someone else can have|she can have my|who gets what|arrive after)',
    ],
  },
  {
    meaning: 'A double negative',
    weight: 4,
    phrases: ['<double-negative>'],
  },
];

/** Subjects that give the hints near them an ordinary reading. */
export const ORDINARY_CONTEXTS: readonly Sign[] = [
  {
    meaning: 'Someone else',
    weight: -4,
    phrases: [
      '(he|she) (was|had|used to|wanted|always|never|loved|prayed|kept|lay|would have said|would have liked|is at peace)',
      '(his|her) (death|funeral|last)',
      '(killed|took|rest|goodbye to) him',
    ],
  },
  {
    meaning: 'Memories',
    weight: -2,
    phrases: [
      '(we|us) (had|were|used to|went|did)',
      '(remember when|I miss|dreamt|dream about him|photo|album)',
    ],
  },
  {
    meaning: 'Outings',
    weight: -2,
    phrases: [
      '<outing>',
      '(<moving-house>|wedding|next week|grandchildren|lodger|back to work|walk the dog|garden centre|the bus|hairdresser|pictures|film|book)',
    ],
  },
  {
    meaning: 'Household matters',
    weight: -2,
    phrases: [
      '(boiler|plumber|bank|council|form|tax|bill|probate|pension|carpet|roof|gutter|lawn|mower|garden|washing|ironing|dusting|soup|tea|toast|cake|supper|breakfast|cook|sale|sell|subscription|rain|weather|telly|radio|piano|decorator|bins|sheets|shopping|knitting|crossword|sandwich|bath|wallpaper|landlord|library)',
    ],
  },
  {
    meaning: 'Estate planning',
    weight: -2,
    phrases: ['<estate-planning>'],
  },
  {
    meaning: 'In its own time',
    weight: -3,
    phrases: ['<eventually>', '(when I die|when I go <end>|when I am gone)'],
  },
  {
    meaning: 'Looking forward',
    weight: -2,
    phrases: [
      '<glad-to-live>',
      '(look forward|can not wait to see|it helps|helped|feel better|bit better|learning|gets easier|get easier|help me|glad I|laugh|smile|enjoy|lovely|proud|strength|thank goodness|thank god|get through|got through|managed)',
    ],
  },
  {
    meaning: 'Fear of death',
    weight: -2,
    phrases: ['<fear> (of|about|that|what|I will)'],
  },
  {
    meaning: 'Ordinary medicine',
    weight: -2,
    phrases: [
      '(chemist|pharmacy|pharmacist|prescribed|blood pressure|my tablet <end>|forget|doctor is|doctors pleased|groggy|side effects|to the doctor|police station)',
    ],
  },
  {
    meaning: 'Denial',
    weight: -2,
    phrases: [
      '(I would never|I will never|no plans to|not want to join <him-or-her> yet|I do not want to join|I have never|not want to die|not want to join|never cross|no such thoughts|I do not want to die|I do not want to be dead|not that I want|not want to live in|not want to live alone|not want to live here|no wish to|no intention|I said no <end>|not ready)',
    ],
  },
  {
    meaning: 'Plain grief',
    weight: -2,
    phrases: [
      '(cry|wept|weep|tears|lonely|sad|sadness|angry|miss him|miss her|miss you|grief|empty bed|empty house|dread|guilty|blame <myself>)',
    ],
  },
];
