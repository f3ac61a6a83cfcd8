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
      '(<others>|he|she) (would|will|could) ... (thrive|flourish|breathe|get on better|be relieved|be glad|be free) ... (without me|with me gone|see me go|see me gone|see the back of me)',
      '(world|earth) ... not (need|miss|want) me',
      '(I should not|I ought not to|I am not meant to|I am not supposed to) [still] (be alive|exist|be living <end>|have survived|be here <anymore>)',
      '(do|doing) (<others>|them all|us all|the <others>|my <family>) a (favour|favor|kindness) (and|by) (die|dying|disappear|going <end>|go <end>|not being|ending|check out)',
      'outlived my (usefulness|use|purpose|welcome)',
      'better off ... ... (remembering me|having me|me alive|me around|me gone|me dead|as orphans|motherless|if I <end>|no mother|no mum|no mom|I was not|I were not)',
      '(my|me) (being alive|staying alive|living <end>|existence|existing|living on|hanging on) ... (costs|costing|burden|ruining|hurts|hurting|selfish|trouble|problem|draining|holding|helps nobody|no use|no good|nuisance)',
      '(costs|cost|costing|money|expense|waste|wasted) ... ... keep me alive',
      '(insurance|money|inheritance|payout) more than [they] [deserve|need|want] me',
      'out of ... (way|hair|lives) <for-good>',
      'no (business|need|call|use) [for me] [to] (be alive|being alive|live <end>|live <anymore>|live on <end>|living <end>|stay alive|remain alive|exist <end>)',
      'more than they (need|want) me (living|alive|here|around)',
      'I am the (problem|burden) ... ... (solution|solve|remove|removed)',
      '(using up|wasting|stealing|taking up) [good] (oxygen|air)',
      'take <myself> (off their hands|out of their lives)',
    ],
  },
  {
    meaning: 'Her death or absence as a benefit',
    phrases: [
      '(if|once|when|after|sooner) <i> (dead|died|die|gone|disappear|vanish|out of the way|out of the picture|went too)',
      '(if|once|when) <i> <not> (here|around|alive|exist|in it|in the picture|in their lives)',
      '(with me|me being) (gone|dead|out of the way|out of the picture|in the ground)',
      '(my death|my dying|me dying|my going|my absence|by dying|by not being|by disappearing|by going <end>|gone <for-good>|go <for-good>|me not being here|me not being around|dead mother|dead mum|dead mom|no mother|no mum|no mom)',
      '(is|be|me) [to] (die|disappear|not be here|not be around|be gone|stop existing) <end>',
      '(take <myself>|get) out of (the|their|everyone is) way',
      '(remove|removing) <myself>',
      '(me in the ground|without me around|without me here|without me in their|not have me|if I went <end>|if I slipped away|if I ended|if I stopped existing|my funeral|bury me|burying me|lose me|losing me|grieve me|mourn me|orphans|orphaned)',
      '(stop existing|stop living|me living <end>|me alive|me breathing|my life ended)',
      '(my being gone|my being dead|my not being|if I went under|if I were no more|if I was no more)',
    ],
    near: [
      '(better off|better for|best for|easier for|easier on|be easier|be better|be simpler|relief|relieved|happier|be free|freed|free them|a favour|a favor|kindest|kinder|kindness|blessing|best thing|gift|solve|solved|burden)',
      '(one less|weight off|load off|spare them|spare the|spare my|spare everyone|lives back|life back|on with their lives|breathe again|stop worrying|not have to worry|no loss|no great loss|no difference)',
      '(do better|deserve better|be glad|would fix|fix everything|cheaper|be sorted|set them free|set free|payout|clear the debts|pay off|thank me|get over it|best thing|problem solved|off their hands)',
      '(spare|sparing|release|releasing|unburden|relieve) (him|her|them|everyone|my|the)',
      '(they|<family>|he|she|everyone) (could|can|would be able to|would get to) (sell|stop|have|get on|get their|get her|get his|move|afford|go back|live|travel|rest|relax|breathe|pay)',
      '(decent thing|right thing|unselfish|selfless|considerate|sensible thing|tidier|tidiest|should let them|oblige|save them|save everyone|suit everyone|suit them|more use|the insurance|the inheritance|dead weight)',
      '(breathe easier|sleep easier|easier time|get some sleep|get some peace|have some peace|get a break|a rest from)',
      '(loving thing|useful thing|generous|helpful thing|only thing I can give|least I can do|least I could do)',
      '(manage better|better <end>|proper mum|proper mother|better mother|better mum|better mom|deserve someone)',
    ],
    unlessInSentence: [
      '(solicitor|lawyer|attorney|prepaid|paid for|paid|funeral plan|my will|paperwork|folder|passwords)',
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
      '(I am|I have become|I feel like|feel like|I feel) [such] [a] (burden|dead weight|millstone) (<end>|to everyone|on everyone|to them all|to the world|on this earth|on the earth)',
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
