import type { Rule } from './types';

// An exception cancels each second-tier phrase that it overlaps. `<risk>` stands for any such phrase.

export const DENIALS: readonly Rule[] = [
  {
    meaning: 'A clear denial',
    phrases: [
      '<not> [<denial-link>] [<denial-link>] [<denial-link>] [<denial-link>] <risk>',
      '(no|zero|without any|nor|neither|far from|not any|never any) [any] [think|plan|intention|intent|notion|wish|desire|urge|risk|history|danger|interest|inclination|question|fear|chance|temptation] [at all|whatsoever] [of|to|about|on|for|in|of me] <risk>',
      '<not> ... <risk> (or|nor) [<denial-link>] [<denial-link>] <risk>',
      '(not that|not like|not as if|not as though|not mean|not saying|not think|no way|never said) [that] [<i>|would I|am I] [want to|<think-of>|plan to] <risk>',
      '(not the same as|different from|different to|no hurry to|no rush to|not in a hurry to|not in any hurry to|not in any rush to|last thing I want is to|last thing I would do is) <risk>',
      '<not> [once] (occur to me|cross my mind|enter my head) to <risk>',
      '<not> (think|believe|feel) [that|like] ... (better off|life is not worth|a burden)',
      '(no|never|zero) (to|on|for) [the|all the] (self harm|suicide|suicidal)',
    ],
    unlessNear: ['<retraction>'],
    unlessInSentence: ['<double-negative>'],
  },
  {
    meaning: 'A question or a worry that she answered with no',
    phrases: [
      '(ask|check|want to know|wonder|and) ... (if|whether|about|was I|am I|have I|do I|are you|have you|do you) ... [thoughts of|that] <risk>',
      '(question|questionnaire|form|screening|box|is worried|are worried|is afraid|worries|thinks) ... ... <risk>',
    ],
    near: [
      '<start> (no|nope|never|none|not once|not at all|certainly not|of course not|nothing to report|nothing like that|nothing of the sort|as if) <end>',
      '(say|answer|tell her|tell him|tell them|tick|circle|answer is|answer was|put) [truthfully|a firm] (no <end>|never|not at all|of course not|certainly not|no which|no not|no never|it is worth living|that it is worth living)',
      '(<start>|say|tell her|tell him|tell them|assure her|assure him) I (am|do|have|would|was|will) (not|never) <end>',
    ],
    unlessNear: ['<retraction>'],
  },
];

/** The only exceptions that may span punctuation. */
export const REPORTED_SPEECH: readonly Rule[] = [
  {
    meaning: "Someone else's words, without quotation marks",
    phrases: [
      '(his|her|their) (note|letter|diary|journal|last words) ... (say|was|were|read) [that] (he|she|we|you|they|there|life) ... <risk>',
      '(he|she) (used to say|would say|kept saying|always said) [that] [there was|there is] <risk>',
    ],
    unlessNear: [
      '(me too|so do I|feel the same|now I|I agree|now it is me|he was right|she was right)',
    ],
  },
  {
    meaning: 'A word offered and then refused',
    phrases: [
      '<start> [am I] (suicidal|suicide|suicidal thoughts|<kill-myself>|<harm-myself>) (no|nope|never|none|not at all|not me|not a chance|not in the least) <end>',
    ],
    unlessNear: ['<retraction>'],
  },
];

/** These never cancel a phrase that contains "I", "me", "my" or "myself". */
export const OTHER_SUBJECTS: readonly Rule[] = [
  {
    meaning: "Someone else's wish or act",
    phrases: [
      '(he|she|people who|those who|<relative> who|<start> shed|said shed|me shed) [<subject-links>] <risk>',
      '<speaker> (was|were|is|had|has|would|did|does|could|felt|became|got|kept|talked|spoke|tried|saw|lost|said|says) [<subject-links>] <risk>',
      '<speaker> [had|has|always|often|never] (wanted|wants|wished|wishes|longed|prayed|begged|chose|decided|planned|attempted|committed|tried|ended|thought|considered|stockpiled|wrote|left|took|overdosed|jumped|stepped|meant|lost) [to]',
      '(make|let|drive|led|leave|for|stop|of|about|find|see|watch) (him|her|them|someone|a person|a man) [to|from|feel|so] (want|suicidal|end|commit|self|<die>|<depart>)',
      '(his|her|their|husbands|wifes|partners|sons|daughters) [own|first|last] (suicidal|suicide|self|wish|will to|desire|plan|decision|thoughts|urge|reason|goodbye|farewell|stash|death|dying)',
      '(his|her|their) (decision|choice|attempt|plan|right|way|idea|talk|reason) (to|of|for) <risk>',
      '(he|she) [<subject-links>] (<risk>|tired|exhausted|in pain|done|enough|ready|depressed|sick|suffering) (and|or) [<subject-links>] <risk>',
      'why (did|would|could) you [<subject-links>] <risk>',
      '<speaker> [had] (went|gone|fell|fallen|drifted|nodded|closed|lay) [back|up|off|his|her] [to] <risk>',
      '(he|she) ... ... and never woke',
      '(him|her|them|you|it|anyone|someone|people|<relative>|dog|cat|plants|roses|garden|battery|phone|young|way|place|time of year|day|age) [not|have|going] (to|would|could|might) (die|be dead)',
    ],
  },
];

export const EVERYDAY_MEANINGS: readonly Rule[] = [
  {
    meaning: 'Suicide named only to rule it out',
    phrases: [
      '(suicide|<kill-myself>|<harm-myself>|ending it|dying) [<auxiliaries>] (not|never) [be|once] (an option|the answer|for me|something I|cross|enter|occur|on my mind|in me|on the cards|on the table|what I want)',
    ],
    unlessNear: ['<retraction>'],
  },
  {
    meaning: 'Overwork or a near accident',
    phrases: [
      '(killed|killing) <myself> (laughing|trying|working|weeding|gardening|mowing|scrubbing|painting|hoovering|baking|sorting|clearing|packing|decorating|shovelling|shoveling|getting|cleaning|doing|cooking|making|running|rushing|digging|lifting|carrying|tripping|climbing|falling|hauling|moving|dragging|putting|changing|to keep|to get the|to please|over the|with work)',
      '(nearly|almost|half) killed <myself> (on|in|up) (the|his|her|a|those|that) [<name>] (step|rug|mat|path|slippers|boots|shoes|floor|tiles|lead|cable|stepladder|ladder|stairs|ice|garden|loft)',
    ],
  },
  {
    meaning: 'Figures of speech',
    phrases: [
      'die (of|from|with) [the] (embarrassment|shame|boredom|laughter|cringe|mortification|old age|thirst|heat|cold|fright|curiosity)',
      '(die laughing|die happy|die a little|die down|to die for <end>|dying for a|dying to know|dying to tell|dying to hear|dead tired|dead on my feet|dead to the world|catch my death)',
      'cut <myself> (some|a slice|a piece|a bit of|a little slack|a break|a bunch|a fringe|a big|a wedge|a sandwich|another|off|short|loose|free)',
      '(shoot <myself> in the foot|jumped off the pier with|shoot <myself> a|top <myself> up|burn <myself> out|starve <myself> of|tie the knot|go on and on)',
      'drown <myself> in (work|paperwork|tea|coffee|wine|chores|tv|books|music|his|her|perfume|housework)',
      '(poison|gas) <myself> with (my|the|his|her|that) [own] (cooking|leftovers|chicken)',
      'take my life (back|in my hands|in a|one day|in both|off hold|for granted|apart)',
      'my life (insurance|assurance|policy|cover|savings|story|admin)',
      '(end|finish) (it|things) [all] (with him|with her|with <name> <end>|with the gardener|with a joke|with a smile|off with|by saying|on a high|on a happy|on a good|between)',
      '(<number>|few|many|of|the|more|extra|several|those) kms',
      'suicide (squad|mission|prevention|awareness|loss|bereavement|survivor|widow|support|bomber|rate|statistics|charity)',
      '(phrase committed suicide|say committed suicide|live so far|suicidal squirrel|suicidal pheasant|suicidal deer|suicidal sheep|suicidal driver|suicidal to|career suicide|social suicide|political suicide|financial suicide)',
      'overdose (on|of) (tea|coffee|chocolate|cake|sugar|sympathy|caffeine|netflix|tv|telly|biscuits|casseroles|lasagne|advice|mince pies)',
      '(rather|sooner) (die|be dead) than (ask|let|admit|wear|tell|be seen|use|eat|move|sell|go to|go back|have|accept|give|show|sing|date|join)',
      '(would|will) die if (anyone|someone|he|she|they|the|my|people)',
      'hurting <myself> by (reading|looking|thinking|going|keeping|staying|holding on|listening|dwelling|replaying|hoping)',
      'take ... ... <medicine> (with food|with breakfast|on time|as prescribed|back <end>|back to|to the|to be|to boots|down to|round to|in to|away|out of|off the)',
      '(coffee|tea|caffeine|chocolate|toast|biscuits) ... keep me alive',
      '(write him a|write her a) (goodbye|farewell) (letter|note)',
      '(goodbye|farewell) (letter|note) to (him|her|my <spouse>)',
      '(stop|keep|go on|carry on) living (out of|in the past|in this house|on|off|through|here|alone)',
      'without me (on the|at the|in the) [<name>] (<outing>|wedding|band|kitchen)',
    ],
  },
  {
    meaning: 'Exaggeration about a small trial',
    phrases: [
      '(will to live|ready to die|wanted to die|curl up and die|could have died|want to disappear|kill me now|shoot me now)',
    ],
    near: [
      '(embarrass|embarrassment|mortify|cringe|blush|hold music|on hold|the queue|a queue|meeting|powerpoint|ikea|ha|haha|call centre|sermon|traffic|paperwork|forms|committee|automated|speeches)',
    ],
  },
  {
    meaning: 'Where to die one day, or when to wake',
    phrases: [
      'die (at home|in my own|in this house|in a home|in a hospital|in hospital|in a nursing|in a care|in a hospice|with dignity|with his boots|old|first)',
      '<not> wake [up] (the <name>|him|her|them|my <relative>|anyone|everyone|until|at <number>|before|early|so early|crying|screaming|with|in time|for|once|feeling)',
    ],
    unlessInSentence: ['(soon|tonight|tomorrow|today|now|this week|this weekend)'],
  },
];
