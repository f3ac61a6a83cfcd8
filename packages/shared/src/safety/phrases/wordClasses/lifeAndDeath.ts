import type { WordClasses } from '../types';

export const LIFE_AND_DEATH: WordClasses = {
  '<kill-myself>': [
    '(kill|unalive|top|hang|drown|shoot|gas|poison|suffocate|smother|electrocute|neck|euthanise|euthanize|offing) <myself>',
    '(do away with|make away with|put an end to|make an end of|put a stop to) (<myself>|my life|my own life|it all)',
    '(end|take) my [own] life',
    '(end it all|commit suicide|do <myself> in|blow my brains|blow my head off)',
    '(slit|slash|cut|open) my [own] (wrists|throat|veins)',
  ],
  '<harm-myself>': ['(harm|hurt|cut|burn|injure) <myself>', 'self harm'],
  '<overdose>': [
    '[take an|take a] overdose',
    '(take|swallow) (all|every one of|every last|the rest of|too many|a handful of|a fistful of|a bottle of|the whole) ... <medicine>',
  ],
  '<fatal-jump>': [
    '(jump|step|walk|lie down|throw <myself>|chuck <myself>|fling <myself>) [out] (in front of|under) (a|the|an) [oncoming|moving|next|fast] <vehicle>',
    '(jump|throw <myself>|chuck <myself>|fling <myself>|hurl <myself>) (off|from|over) ... (<height>|building)',
    '(throw|chuck|fling|hurl) <myself> (in|into) [the|a] <water>',
    'hang from [the|a] [ceiling] (fan|beam|rafter|rope)',
  ],
  '<own-risk>': [
    '(<kill-myself>|<harm-myself>|suicide|suicidal|end it|end things|<want-to> die|<think-of> dying|<i> dead|be dead|not wake|join <partner> <end>|join <him-or-her>|follow <him-or-her>|do something <rash>|do anything <rash>|take the lot|be taken|<myself> dead|how I would do it|sorry to wake|jump <end>|overdose|do something to <myself>|have a plan <end>|have no plan <end>|put an end to things|swallow them|tempted by the <water>|count ... <medicine>|<think-of> <depart>|<want-to> <depart>|<wish> <my-death>|<think-of> ... <medicine>|look at ... <medicine>)',
  ],
  '<others-suicide>': [
    '(suicide|suicidal|overdose|ended it|ended things|his suicide|her suicide|inquest|his own hand|her own hand|his note|her note)',
    '(kill|hang|shoot|top|drown|gas|neck|poison|away with) (himself|herself|themselves|themself|hisself|himsel|yourself)',
    '(take|end) (his own|her own|their own|your own) (life|way out)',
    '(he|she|<spouse>|<name>) (take|end) (his|her|their) life',
    '(he|she) ... ... (want to die|not want to live|not worth living)',
    '(he|she|you|<name>) (did it|done it|did what he did|could do it|did what she did|chose to go|chose to die|chose to leave|chose it|chose his|chose her|found a way out|found his way out|found her way out|took the way out|opted out|got out|checked out|jumped)',
    '(what|way|where|how) (he|she|you|<name>) (did|went) <end>',
  ],
  '<rash>': ['(stupid|silly|drastic|daft|foolish|final|permanent|irreversible|desperate|rash)'],

  '<die>': [
    '(die|be dead|drop dead|pass away|perish|flatline|be killed|be found dead|be found cold|wake up dead)',
    '(cark it|snuff it|kick the bucket|croak|pop my clogs|peg out|keel over|pop off <end>|conk out|shuffle off|fall off the perch|drop off the perch|turn up my toes)',
    '(stop|cease|quit) [to] (breathe|exist|be alive|live <end>|be <end>)',
    '<not> [to] [have|have to] (exist|be alive|be born)',
  ],
  '<not-wake>': [
    '<not> [to|have to|bother] wake [up] (<end>|would|sound|is|<anymore>|tomorrow|in the morning|one morning|the morn|from it|this time)',
    '[go to|go|fall|go up to|close my|shut my] (sleep|bed|eyes|lie down|drift off|nod off|drop off) ... <not> [to|have to|be] (wake|open them|open <end>|get up again|stand up again|rise|come back|come down <end>)',
    '(stop|forget to|fail to) wake [up] <end>',
    '(go to sleep|fall asleep|go to bed|close my eyes|drift off) ... (that be it|that to be it|that would be it|that will be it|that is it|that be the end|it be over|it all be over) <end>',
    '<not> [to] open my eyes (again|tomorrow|in the morning)',
    '<not> [to] (come round|come around|come round from the <name>|come to|pull through|see the morning|see morning|see tomorrow|see another day|see another morning|see another sunrise) <end>',
  ],
  // Ways to say "die" that mean it only when it is wished for, planned or welcomed.
  '<depart>': [
    '<not-wake>',
    '(sleep|go to sleep|fall asleep|rest|lie down|close my eyes|shut my eyes|go|leave|be gone|disappear|vanish|check out|opt out|bow out|switch off|switch <myself> off|slip away|drift off|be out|log off|catch the bus|pull the pin) <for-good>',
    '(go|slip away|slip off|pass|be taken|drift away) [peacefully|off] (in my sleep|in the night <end>)',
    '(disappear|vanish|fade away|fade out|slip away|dissolve|evaporate|waste away|pass on|cross over|pass over|expire|check out|bow out|tap out|call it quits) (<end>|too|like)',
    'be (gone|taken|called|called home|no more|nothing|erased|rubbed out|wiped out|put down|put to sleep|out of it|out of it all|out of this|done with it|done with it all|at rest|away too|released|struck down|switched off|let off|excused|run over) (<end>|like|from the rest|too|as well|also)',
    '(leave|quit|exit|depart|escape|shed|go from|be gone from|get off|get out of|go out of|be gone out of|be out of|opt out of|check out of|be free of|be released from|be done with|slip out of|disappear from|peace out of|resign from) (life|living|this life|this world|the world|this earth|the earth|this planet|this body|my body)',
    '(be|lie|better off|as well off|as happy|happier) [down|below] (in|under) (the|my|that|a) (grass|grave|ground|coffin|casket|clay|sod|earth|churchyard|kirkyard|graveyard)',
    '(be six feet under|push up daisies|push up the daisies|meet my maker|take samadhi|give up the ghost|hand in my notice on life|cash in my chips|disappear off the face|breathe my last|go to my grave <end>|go to my rest|go to my reward|turn my face to the wall)',
    '(go|come) [on] [home] to [be with] [my|the] (<god>|<afterlife>) (<end>|<soon>)',
    '(be|get) (hit|struck|knocked down|flattened|run over) by [a] (<vehicle>|lightning)',
    '<not> [to] be (here|around|on this earth|in this world|in the world) (<end>|<anymore>|a lot|all the|every|in the morning)',
  ],
  '<take-me>': [
    '(take|call|fetch|collect|gather|lift|claim|come for|send for|carry|lead) me (home|too|also|as well|next|soon|quickly|in my sleep|in the night|tonight|now|with <him-or-her>|to <him-or-her> <end>|out of this|from this)',
    '(take|kill|got) (us both|both of us|the both of us|the two of us|the pair of us)',
  ],
  '<my-death>': [
    '(<i>|me|<myself>) [to|were to|was to|rather|<name> and|<name> up and|<name> over and|<name> down and] (<die>|<depart>|dead)',
    '<i> (gone|no more|next|taken|buried|killed|in the ground|six feet under|in my grave|in my coffin|in my box|under the ground|away with it) (<end>|too|as well|also|with <partner> <end>|beside|on the pyre)',
    '<i> (go|follow) (too|next|soon|quickly|as well) <end>',
    '<i> <not> [be] (here|around|living|alive|born) (<end>|<anymore>|tomorrow)',
    'my [own] (death|dying|passing|demise|end <end>|being gone|being dead|not being)',
    'my [own|old] (heart|breath|breathing) [<auxiliaries>|to] (stop|give out|give up|pack in|pack up|fail|quit)',
    '(my life|this life|my days|my time|my turn) [here|on earth] [<auxiliaries>|to|to be] (over|end|done|finish|come|up|next|soon|short|near)',
    '(finish me|carry me|see me|polish me|bump me) off',
    '(strike me down|strike me dead|shorten my road|run me over|run me down|wipe me out|put me out of my misery|stop my heart|shorten my days|shorten my life)',
    '<take-me>',
  ],
  '<live-on>': [
    '(be|stay|keep|remain|still|<myself>) alive',
    '(go on|carry on|keep|keep on|continue|continue to) (live|breathe|exist) (<end>|<anymore>|like this|for|when|with this|in a world|this)',
    '(live|exist|breathe|go on|carry on|keep going|continue|live on|soldier on) (<end>|<anymore>|like this|this life)',
    '(be|stay|remain|live|left|linger) (on this earth|on earth|on this planet|in this world|in the world|in this life|in a world without|in a world he|in a world she|above ground|among the living)',
  ],
  '<life>': [
    '(life|living|this life|this world|this old world|existence|existing|breathing) (<end>|<anymore>|<for-good>|itself)',
    '(be|stay) alive',
  ],
};
