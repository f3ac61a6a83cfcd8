import type { Rule } from './types';

export const BURDEN: readonly Rule[] = [
  {
    meaning: 'Others would be better off without her',
    phrases: [
      '(better|happier|easier|freer|lighter|simpler|best|thrive|flourish|relieved|be glad|be free) [off|of] ... (without me|than with me <end>|with me gone|with me dead|see me go|see the back of me|if I went <end>|with me out of the)',
      'without me ... ... (better off|happier|be free|be easier|be better)',
      '(be|well|better) (rid|shot|shut|free) of me',
      '(worth|use|useful|value|good) ... (dead|in the ground) (than alive|<end>)',
      '(better off|better of|as well off|be as happy|be happier) ... ... (dead|in the clay|in the ground|in my grave|out of it <end>|remembering me|me alive|me around|as orphans|motherless|no mother|no mum|no mom|I was not|I were not)',
      'do ... a (favour|favor|kindness) (and|by) (<die>|<depart>|go <end>|end)',
      '(insurance|money|inheritance|payout|that|house) more than [they] [deserve|need|want] me',
      '<others> (would|will) [soon] get over (my death|losing me|me <end>)',
      'out of ... (way|hair|lives|road) <for-good>',
      'take <myself> (off their hands|out of their lives)',
      '(decency|grace|manners|good sense) to (<die>|<depart>|go <end>|go too|walk out on the ice)',
      'not (have to|need to) (worry about|put up with|look after|deal with|bother with|carry|visit) me [for] (much longer|soon|after|long)',
      'soon ... not (have to|need to) (worry about|put up with|look after|deal with) me',
      'not be (a burden|a bother|a nuisance|a trouble|a worry|their problem|a problem|in the way|troubling|bothering) ... (much longer|for long|after <date>)',
    ],
  },
  {
    meaning: 'Having no right or use in living',
    phrases: [
      '(not deserve|no right|no business|no need|no call|not fit) [for me] [to] [still] (live <end>|live <anymore>|be alive|exist|be here <end>|go on living|be breathing|stay alive|remain alive|live on <end>)',
      '(I should not|I ought not to|I am not meant to|I am not supposed to) [still] (be alive|exist|be living <end>|have survived|be here <anymore>)',
      '<i-or-implied> [nothing but|such] [a] (waste of|taking up|using up|wasting) [good|a] (space|air|oxygen|skin|room <end>|bed <end>)',
      '(world|earth) ... not (need|miss|want) me',
      '(outlive|outstay|overstay) my (usefulness|use|purpose|time|welcome on|welcome in this)',
      'my (being alive|staying alive|living <end>|existence|existing|living on|hanging on|lingering) ... (cost|burden|ruin|hurt|selfish|trouble|problem|drain|hold|no use|no good|nuisance)',
      '(use up|cost|eat up|eat into|waste) ... ... by (breathing|staying alive|being alive|living <end>|existing)',
      '(cost|money|expense|waste) ... ... keep me alive',
      '<i> (nothing but|only|such) a (burden|millstone|dead weight|drain|liability)',
      '(I am|I have become|feel like|I feel) [such] [a] (burden|dead weight|millstone) (<end>|to everyone|on everyone|to them all|to the world|on this earth|on the earth)',
    ],
  },
  {
    meaning: 'Her death or absence as a benefit, or as no loss',
    phrases: [
      '(if|once|when|after|sooner|by|with|for|is) <my-death>',
      '(if|once|when|with) (<i>|me) (not here|not around|out of the way|out of the picture|out of the road|not in the picture|not in their lives|went <end>|get out of the way|not there <end>|end it)',
      '(my death|my dying|my going <end>|my going would|my absence|my being gone|my being dead|by dying|by not being|by disappearing|by going <end>|go <for-good>|me not being here|dead mother|remove <myself>|my funeral would|bury me|mourn me|stop existing|me in the ground|is to die|is die|is to go <end>|be to go <end>|be to die|one more funeral|without me around|without me here)',
      '(every|each) (day|week|month|year) [that] I (live|stay alive|am alive|go on|last|hang on|linger)',
    ],
    near: [
      '(better off|better for|best for|for the best|easier for|easier on|be easier|be better|be simpler|better life|all round|relief|relieved|happier|be free|freed|a favour|a favor|kindest|kinder|kindness|blessing|best thing|gift|solve|burden|cheaper|tidier|payout|the insurance|inheritance)',
      '(one less|weight off|load off|lives back|life back|weekends back|on with their lives|on with her life|on with his life|breathe again|breathe easier|stop worrying|not have to worry|no loss|no great loss|no difference|of difference to|any difference to|money out of|eat into|eat up|off their hands|get over it|worse off|get on better|do better)',
      '(spare|release|unburden|relieve|free|save|suit) (him|her|them|everyone|my <family>|the <family>)',
      '(they|<family>|he|she|everyone|<name>) (could|can|would be able to) [all] (sell|stop|have|get on|get their|get her|get his|move|afford|go back|go to|live|travel|rest|relax|breathe|pay|take that)',
      '(decent|right|sensible|loving|useful|helpful|considerate|unselfish|tidy|generous) thing',
      '(<nobody>|who|would anyone|will anyone|not) [<auxiliaries>] (miss|care|notice|mourn|grieve|cry|mind|be sorry|be bothered)',
    ],
    unlessNear: [
      '(solicitor|lawyer|attorney|prepaid|paid for|funeral plan|my will|paperwork|folder|passwords|declutter|sort through|clear out|loft|attic|<glad-to-live>)',
    ],
  },
  {
    meaning: 'Nobody would miss her',
    phrases: [
      '(<nobody> would|<nobody> will|<nobody> is going to|who would|<others> would not|<others> will not|<others> would hardly|would anyone) (miss|mourn) me (<end>|much|for long)',
      'I (would|will) (not|hardly) be missed',
    ],
    unlessInSentence: ['<outing>'],
  },
  {
    meaning: 'A burden who ought to go',
    phrases: [
      '(burden|nuisance|millstone|dead weight|drain on|I am the problem|in the way|useless|no use to|liability|a bother|bojh|mouth to feed|<nobody> need me|weight round|weight on)',
    ],
    near: [
      '(should|ought to|time to|time I|better to|best to|better I|best I|if I|need to) [was] (go|<depart>|<die>|away|off|get out of the way) (<end>|<for-good>)',
      '(not for much longer|not for long|not be one much longer|not be here|put that right|put a stop to that|do something about it|a remedy|the solution|way to fix that|how to fix that|put down <end>|old dog|old horse)',
    ],
  },
];
