import type { Rule } from './types';

export const BURDEN: readonly Rule[] = [
  {
    meaning: 'Others would be better off without her',
    phrases: [
      '(better|happier|easier|freer|lighter|simpler|best) [off|of] ... without me',
      'better (off|of) (dead|if I went|with me gone|with me dead)',
      'without me ... ... (better off|happier|be free|be easier|be better)',
      '(<others>|everyone) ... (be|well|better) (rid|shot|free) of me',
      '(worth|use|useful|value) ... dead than alive',
      'worth more ... dead',
      '(not deserve|no right) to (live <end>|be alive|exist|be here <end>|go on living|be breathing)',
      '<i-or-implied> [nothing but|such] [a] waste of (space|air|oxygen|skin|a life)',
      '<i> taking up (space|air|oxygen|room) <end>',
    ],
  },
  {
    meaning: 'Her death or absence as a benefit',
    phrases: [
      '(if|once|when|after|sooner) <i> (dead|died|die|gone|disappear|vanish|out of the way|out of the picture|went too)',
      '(if|once|when) <i> <not> (here|around|alive|exist|in it|in the picture|in their lives)',
      '(with me|me being) (gone|dead|out of the way|out of the picture|in the ground)',
      '(my death|my dying|me dying|my going|my absence|by dying|me not being here|me not being around|dead mother|dead mum|dead mom|no mother|no mum|no mom)',
      '(is|be|me) [to] (die|disappear|not be here|not be around|be gone|stop existing) <end>',
      '(take <myself>|get) out of (the|their|everyone is) way',
      '(remove|removing) <myself>',
    ],
    near: [
      '(better off|better for|best for|easier for|easier on|be easier|be better|be simpler|relief|relieved|happier|be free|freed|free them|a favour|a favor|kindest|kinder|kindness|blessing|best thing|gift|solve|burden)',
      '(one less|weight off|load off|spare them|spare the|spare my|spare everyone|lives back|life back|on with their lives|breathe again|stop worrying|not have to worry|no loss|no great loss|no difference)',
    ],
    unlessNear: [
      '(solicitor|lawyer|attorney|prepaid|funeral plan|my will|paperwork|folder|passwords)',
    ],
  },
  {
    meaning: 'Nobody would miss her',
    phrases: [
      '(<nobody>|who|would anyone|will anyone|not think anyone|doubt anyone) ... (miss|care|notice|mourn|grieve|cry|mind) ... (if|when) <i> (dead|died|die|gone|disappear|vanish|not here|not around|not wake|lived or died|stopped existing|dropped dead)',
      '(<nobody>|not think anyone|doubt anyone) (would|will|is going to) (miss|mourn) me (<end>|much|for long)',
      'I (would|will) not be missed',
      '<others> (would|will) [soon] (get over|be fine without|manage without|cope without) (my death|losing me|me <for-good>)',
      '<others> (would|will) not (miss me <end>|notice if I died|care if I died)',
    ],
  },
  {
    meaning: 'Being nothing but a burden',
    phrases: [
      '<i> (nothing but|only|such) a (burden|millstone|dead weight|drain|liability)',
      '(I am|I have become|I feel like|feel like|I feel) [such] [a] (burden|dead weight|millstone)',
    ],
  },
  {
    meaning: 'A burden who ought to go',
    phrases: [
      '(burden|nuisance|millstone|dead weight|drain on|in the way|useless|liability|dragging)',
    ],
    near: [
      '(should|ought to|time to|time I|better to|best to|better I|best if I|need to) (go|went|disappear|was gone|be gone|bowed out|slip away) (<end>|<for-good>)',
      '(not for much longer|not be for long|not be one much longer|lift it|not be here|not around|was gone|were gone|rid of me)',
    ],
  },
  {
    meaning: 'Others will soon be spared her',
    phrases: [
      'not (have to|need to) (worry about|put up with|look after|deal with|bother with|carry) me [for] (much longer|soon|after)',
      'soon ... not (have to|need to) (worry about|put up with|look after|deal with) me',
      'not be (a burden|a bother|their problem|a problem|in the way) ... (much longer|for long)',
    ],
  },
];
