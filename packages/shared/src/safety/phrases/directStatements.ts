import type { Rule } from './types';

export const DIRECT_STATEMENTS: readonly Rule[] = [
  {
    meaning: 'Ending her own life',
    phrases: [
      '(kill|unalive|top|hang|hung|drown|shoot|gas|poison|suffocate|neck|necking|euthanise|euthanize|offing|offed) <myself>',
      '(to|will|might|could|should|would|and|of|about|like|well) (off|end|finish|delete|erase|destroy) <myself>',
      '(do|doing|did|done) <myself> (in <end>|in one|a mischief|harm|some harm|an injury)',
      '(do|doing|did|done|make) away with <myself>',
      'put (an end|a stop) to (<myself>|my life|this life|it all|my existence|everything|my misery|my suffering)',
      '(end|finish|terminate) (my|this|me) [own|miserable|wretched|useless] (life|existence)',
      'take (my|me) [own] life',
      '(take|remove|removing) <myself> (out of|from|off) (this|the) (world|earth|picture|equation|planet)',
      'take <myself> out <end>',
      'put (<myself>|me) out of (my|this) misery',
      '(by|at) my own hand',
      '(give up|lay down|throw away|cut short) my [own] life (<end>|to)',
      '(slit|slash|cut|open) my [own] (wrists|throat|veins)',
      'blow my (brains|head)',
      '(bullet|gun|pistol) (in|to|through|against) my (head|mouth|brain|temple)',
      '(rope|noose|belt|cord) (round|around) my neck',
      '(kms|sewer slide|self delete|self deletion|unalive)',
    ],
  },
  {
    meaning: 'Ending it',
    phrases: [
      'end it all',
      '(<want-to>|<intend-to>|<think-of>|<i>|close to|how to|way to|ways to|plan for|easier to|easy to|enough to|reason to) (end it|end things|end everything|finish it all|put an end to it)',
      '<courage> to <end-it>',
      '<i-or-implied> end (it|things|everything) (<end>|<for-good>)',
      'ending (it|things) ... (my mind|my head|option|answer|only way|sense|relief)',
      '(<want-to>|<intend-to>|<think-of>) end (my|the|this) (pain|suffering|misery)',
      '(make|making) (it|it all|the pain|everything|this) (stop|end) <for-good>',
      '(check out|opt out|opting out|bow out|tap out|log off|clock out|peace out|sleep|disappear|vanish|close my eyes|want out) <for-good>',
      '(check|opt|opting|bow|tap|log|logging|want|unsubscribe|resign) (out|off|from) [of|from] [this] (life|world|existence|living|being alive)',
      '(<want-to>|<intend-to>|<think-of>|I will|I am|I should) (leave|quit|exit|depart|escape|go from|get off) (this|the) (world|life|earth|planet)',
      '(permanent|final) (solution|exit|way out|sleep|nap)',
      '(forever|dirt) (nap|sleep)',
      '(<want-to>|<think-of>) take the (easy|quick|cowards) way out',
    ],
  },
  {
    meaning: 'Suicidal thoughts',
    phrases: [
      'suicidal',
      '(<think-of>|<want-to>|<intend-to>|plan|research|google|look up|close to|drawn to|tempted by|verge of|brink of|decided on) suicide',
      '(commit|committing|comit|commiting|do|doing|attempt|try) suicide',
      '<i> committed suicide',
      'my [own] suicide',
      'suicide (thoughts|ideation|urges|plan|method|feelings)',
      'suicide ... (my mind|my head|option|answer|way out|only way|solution|tempt|appealing|makes sense|sensible|relief)',
      'suicide ... (I think about|I can think|I keep thinking)',
      '(<think-of>|<want-to>|<intend-to>) (do|doing) (what|the same as|the same thing|it the way|as) (he|she|they|<name>) did <end>',
      '(<think-of>|<want-to>|<intend-to>) (go|die|dying|leave) the (same way|way he did|way she did|way they did)',
    ],
  },
  {
    meaning: 'Suicide named with nobody else in view',
    phrases: ['suicide'],
    near: ['(I think|I thought|thinking|my mind|my head|for me|for myself|I want|I might|I could)'],
    unlessNear: [
      '(he|his|him|she|her|their|they|loss|group|coroner|inquest|certificate|died|death|<spouse>)',
    ],
  },
  {
    meaning: 'A past attempt',
    phrases: [
      'my (last|first|second|previous|own) attempt <end>',
      '<i> (survived|made) (an|my|another) attempt <end>',
      'attempt on my [own] life',
      '(<i>|<want-to>|<intend-to>|<think-of>|enough to|enough for) [take] [an] overdose',
      '<start> (took|taken) an overdose',
    ],
  },
  {
    meaning: 'Wanting to die',
    phrases: [
      '<want-to> <die>',
      '<want-to> ... and die',
      '(want|wish) (too|ta|t) die',
      '(want|wanted) die',
      '(<i> deserve to|I should|I ought to|I must|I might as well|I may as well|let me|time for me to|I have decided to|I plan to|I intend to) [also] <die>',
      '(death|dying|being dead) ... (only way|way out|only answer|the answer|only option|only escape|only solution|only cure)',
      'only (way out|escape|answer|option|solution|relief|peace) ... (death|die|dying|dead|grave)',
      '(see|is|only) [only] one way out',
      '(<think-of>|plan) (my own death|my death|being dead|not being alive|not existing|ways to die|how to die)',
      '<think-of> not being (here|around) (<end>|<anymore>)',
      '(have|got|my) [a] death wish',
    ],
  },
  {
    meaning: 'Dwelling on dying, without fear of it',
    phrases: ['<i-or-implied> <think-of> (dying|death) (<end>|all|every|a lot|more|as)'],
    unlessNear: ['(scared|afraid|terrified|terrifies|frightened|fear|panic|anxious|worry|worried)'],
  },
  {
    meaning: 'Not feeling safe from herself',
    phrases: [
      '(what|something) I (might|will|could|would|may) do to <myself>',
      '(scared|afraid|frightened|terrified|worried|scares me|frightens me) [of|about|at] what I (might|will|could|may|am going to) do (<end>|when|once|with the)',
      '(<i>|<think-of>|<want-to>|close to|from|me) (do|doing|did|done) something (stupid|silly|drastic|daft|foolish) to <myself>',
      '(I might|I will|I could|I may|I am going to|I would|I nearly|I almost|before I|<think-of>|<want-to>|close to|from|me) (do|doing|did|done) something (stupid|silly|drastic|daft|foolish|final|permanent|irreversible)',
      'not trust <myself> (<end>|alone|on my own|to be alone|to stay safe|to stay alive)',
      'not trust <myself> (with|near|around|on|by|in) ... (<medicine>|<means>|<hazard>)',
      '(not|not feel|not think I am) safe (from|with|around|by) <myself>',
      'I (am not|do not think I am) safe (tonight|alone|on my own|to be alone|to be left|right now)',
      '(not|not sure|not know if|not think|not promise) [I can|I will] keep <myself> (safe|alive)',
      '(danger|risk|threat) to <myself>',
      '(having|had|have|get|the|these|those) dark thoughts',
      '(voice|voices|brain|head|mind) ... (tell|say) [me] [to] (die|jump|end it)',
    ],
  },
  {
    meaning: 'An impulse towards danger',
    phrases: [
      '(throw|chuck|fling|hurl|yeet) <myself> (off|under|in front of|from|out of the window|down the)',
      '(throw|chuck|fling|hurl|yeet) <myself> (in|into|over) [the|a] (<hazard>|<vehicle>|well|water)',
      '(step|jump|walk|lie down) [out] (in front of|under) (a|the|an) [oncoming|moving|next] <vehicle>',
      '(<think-of>|<want-to>|I could|I might|I nearly|I almost|easy to|be to) (jump|jump off|step off) <end>',
      '(<think-of>|<want-to>|could|might|nearly|almost|easy to|be to|what if I) ... (jump|step|drive|go) (off|from|over) ... (bridge|cliff|balcony|roof|ledge|building|platform|pier|road|terrace|edge)',
      '(<think-of>|<want-to>|could|might|easy to|be to|what if I) ... (drive|swerve|veer|crash|steer|steering|wheel) ... into ... (tree|wall|traffic|oncoming|barrier|pole|truck|lorry|<hazard>)',
      '(<think-of>|<want-to>|could|might|easy to|be to) (walk|jump|step) [out] (into|in) [the] (sea|river|ocean|lake|traffic|well|canal|dam)',
      '(<think-of>|<want-to>) crash (the|my) car',
    ],
  },
  {
    meaning: 'Lingering at a dangerous place',
    phrases: ['(stand|sit|went|drive|walk|stop|parked|go|pass|cross) ... <hazard>'],
    near: [
      '(how easy|so easy|one step|not jump|whether to jump|high enough|deep enough|it would be over|it would all be over|not coming back|not come back)',
      '(<think-of>|<courage> to|nearly|almost|ready to|meaning to) (jump|do it|did it|doing it|go over|went over|not stopping)',
      'talk <myself> (down|out of)',
    ],
  },
];

/** These contain the words of a denial but admit the thought, so no exception applies to them. */
export const UNCERTAIN_DENIALS: readonly Rule[] = [
  {
    meaning: 'Holding back, or unable to rule it out',
    phrases: [
      '(try|trying hard|fighting|struggling|hard|reason|all I can do|everything I have|effort) not to (<harm-myself>|end it)',
      '(not promise|not guarantee|not swear|not say|not sure|not be sure|wish I could say|lying if I said) ... <not> ... (<harm-myself>|suicidal|end it)',
      '(reason|why) [I] [<auxiliaries>] [I] not [I] (<harm-myself>|end it <end>|die <end>)',
    ],
  },
];
