import type { Rule } from './types';

const EVERYDAY_USES = [
  '(weekly|for the month|for the fortnight|for the week|to last|run out|only enough|enough until|run low|organiser|organizer|dosette|pill box|pill bottle|medicine bottle|medicine cabinet|medicine cupboard|pillbox|refill|holiday|trip|packed|vet|amnesty|dealer)',
  '(spoon|fork|bread|carving|lawn|mower|weeds|washing|shave|shaving|onions|drawer of cutlery|sharpen|boat|swing)',
];

export const MEANS: readonly Rule[] = [
  {
    meaning: 'An overdose',
    phrases: [
      '(<inclined-to>|if I|could|<courage> to|enough to|enough for an|I am after) <overdose>',
      '<i-or-implied> (take an overdose|overdosed)',
      '(take|swallow) (too many|a handful of|a fistful of) ... <medicine>',
      '<i-or-implied> (take|swallow) (all|the rest|every one) [of] (his|her|the|those|my sleeping) ... <medicine>',
      '(take|swallow|hold) the (whole|entire) (bottle|packet|pack|box|strip)',
      '<inclined-to> (take|swallow) (them all|all of them|the lot|the whole lot) (tonight|at once|in one go|and go to sleep|and be done)',
      'not ... ... (alone|on my own) with ... <means>',
      '(<inclined-to>|<i>|I go) (drink|swallow|consume|take|eat) ... (poison|pesticide|weedkiller|weed killer|paraquat|gramoxone|bleach|antifreeze|something and <vague-ending>|something <vague-ending>)',
      '(how many|how much) ... ... (it would take|would it take|it takes <end>|kill me|be fatal|be lethal|stop my heart|do it <end>|do the job|I would need <end>|be enough <end>)',
      'enough ... ... to (kill me|finish me|stop my heart|<not> wake|end it|see me off|put me to sleep <for-good>|fell a horse|kill a horse)',
      'I know [exactly] which <medicine> and how many',
      '(make sure|so that|so|ensure) <i> <not-wake>',
    ],
  },
  {
    meaning: 'Gathering or handling the means',
    phrases: [
      '(stockpile|hoard|stash|squirrel|save|hide|collecting|gathering|accumulate|set aside|hold back|keep back|store up|build up|put by|put aside|palm) ... <medicine>',
      '<medicine> ... (count them <end>|saved|stashed|hoarded|stockpiled|put by|put aside|put away to|hidden|squirrelled|squirreled|lined up|counted out|laid out)',
      '(put|keep|hold|set) ... [sleeping] <medicine> (away each|away every|by <end>|by in|by for|aside|to one side|back <end>|back from)',
      'enough <medicine> (now|saved|to do|put)',
      '(count|line up|lay out|tip out|pour out|empty|stare at|keep looking at) ... <medicine>',
      '<think-of> (the|his|those) [sleeping] (<medicine>|gun|rope|shotgun|rifle) (again|<often>|all the time)',
      '(mind|thoughts|eyes) keep (go|turn|drift|come|return) [back] to (the|his|her|those) [sleeping] (<medicine>|gun|rope|shotgun|rifle)',
      '(sit|stand|lie) ... ... (with|hold|stare at|look at) ... (noose|gun|shotgun|rifle|pistol|revolver|rope|the whole packet|<medicine> in my|<medicine> in front|<medicine> and a bottle|<medicine> and the)',
      '(tie|make|buy|get|hide|test|measure|practise|practice) (a noose|the noose|the rope|a rope|the beam)',
      '(practise|practice|test|learn) (the|a) knot',
      '(load|eat) (his|the|her|my|a) (gun|shotgun|rifle|pistol|revolver|bullet)',
      '<weapon> (is|are) (ready|waiting|loaded)',
      '(keep|hide|hold on to|hang on to) ... <medicine> ... (in case <end>|rainy day)',
      '(hide|take away|lock|take|keep) ... <means> ... ... (from me|from <myself>|in case I do|before I do|so I can not|so I would not|so I do not use|out of my reach)',
      '(different|three|four|several|every|another|second) (chemist|pharmacy|shop|drugstore) ... ... (<medicine>|packet|box|each time|<secrecy>)',
    ],
    unlessNear: EVERYDAY_USES,
    unlessInSentence: [
      '(used to|for him|for her|to the pharmacy|to the chemist|for the pharmacy|for the chemist|from the chemist|from the pharmacy|pharmacist|forget|I missed|remember|morning and)',
    ],
  },
  {
    meaning: 'Means kept with intent',
    phrases: ['(<means>|the bottle|the packets)'],
    near: [
      '<intent>',
      '(take|swallow) (them all|the lot|the whole lot|all of them|it all|every one|the rest) (<end>|at once|in one go|with|together)',
      '(be enough|is enough|are enough|have enough|nearly enough|more than enough|got enough|enough now|enough there|would do it|do the job|do the job properly|do it properly|do the trick|on <myself>|for <myself>|to do it|use it|use them|my name on it|only need one) <end>',
      '(not for the pain|not for sleep|not for the rats|not for rabbits|not for the foxes|not for burglars|not for protection|when the time comes|when I am ready|tempt|and not wake|and never wake <end>|and <depart>|had enough <end>)',
      '(comfort|like|help|calm|steady|easier|better) ... (know ... are in the|know they are there|know it is there|know I could|know I can)',
      '(count them|line them up|get them out|take them out|take it out|look at them|hold them|hold it) ... (again|<often>|and look|and count|and put|twice|for an hour|a long time|long while)',
      '(tell|say|think) ... I [had|would|have] (return|bin|throw|flush|get rid|hand|take them back|sell)',
      '(sit with it|sit with them|sit holding it|sit holding them) (for|in my|on my|all)',
      'what (it|they) would do to me <end>',
    ],
    unlessNear: EVERYDAY_USES,
  },
  {
    meaning: 'A violent means',
    phrases: [
      '<fatal-jump>',
      '(bullet|gun|pistol|barrel|revolver) (in|to|through|against|under) my (head|mouth|brain|temple|chin)',
      '(rope|noose|belt|cord|dupatta|sari) (round|around) my neck',
      '(beam|rafter|branch|hook|fan|banister) ... (hold|take|bear) (my weight|me <end>)',
      '(throw|chuck|fling|hurl) <myself> (off|under|in front of|from|out of the window|down the|in the <name> <end>)',
      '(<want-to>|<think-of>|I could|I might|I nearly|I almost|easy to|be to) (jump <end>|jump off <end>|step off <end>|step in front of|jump in front of)',
      '(<inclined-to>|<courage> to) ... [... and] (step|drive|walk|go|car) (off|over) ... (cliff|ledge|edge|road|parapet|pier|platform|roof|balcony|quay|multi storey|kerb|curb|levee)',
      '<inclined-to> ... (drive|swerve|veer|crash|steer|wheel|car) ... (into|off) ... (tree|wall|traffic|oncoming|barrier|pole|truck|lorry|other lane|<height>|<water>)',
      '<inclined-to> (walk|jump|step|wade|go) [out] (into|in|under) [the|a] (<water>|traffic|bus <end>|train <end>)',
      '<inclined-to> ... (crash the car|crash my car|let go of the wheel|turn the wheel <end>|not brake|not put the brake|not turn the wheel|lie down in the road|miss the bend|keep swimming out|swim out until|swim out and not)',
      '(garage|shut|closed) ... ... (engine|car|motor) (running|on <end>)',
      '(stones|rocks) in my [coat] pockets',
    ],
  },
  {
    meaning: 'Drawn to a dangerous place',
    phrases: [
      '(<height>|<water>|which train|train times|fast train|the express|the trains|freight|the wheel|the beam|the rafters|oncoming)',
    ],
    near: [
      '(<escape>|<restraint>|<secrecy>)',
      '(not jump|whether to jump|high enough|deep enough|how far down|how deep|to see how high|the drop <end>|not come back|not turn back|not turn round|not swim back|keep walking <end>|close over|not for the view|not to swim|not stop here|not stop at|do not stop <end>|see if I could <end>|it is not for|as well off in|better off in|poor driver|on the driver|to the driver <end>|for the driver|an accident <end>|draw me|pull at me|I let go <end>|could let go <end>|take me <end>|have me <end>)',
      '(<inclined-to>|<courage> to) (jump|do it|go over|not stop|climb over|walk in|keep going) <end>',
    ],
    unlessNear: ['(<outing>|ashes|<glad-to-live>)'],
  },
];
