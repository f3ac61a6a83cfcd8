import type { Rule } from './types';

/** An exception cancels each phrase that it overlaps. `<risk>` stands for any listed phrase. */
export const DENIALS: readonly Rule[] = [
  {
    meaning: 'A clear denial',
    phrases: [
      '<not> [<denial-link>] [<denial-link>] [<denial-link>] [<denial-link>] <risk>',
      '(no|zero|without|nor|without any) (think|plan|intention|intent|notion|wish|desire|urge|risk|history|danger) [at all|whatsoever] [of|to|about|on|for] <risk>',
      '(no|nor|neither|far from) (suicidal|suicide|self harm|wish to|desire to|urge to|plan to|thoughts of|thoughts about)',
      '(<not>|no) ... <risk> (or|nor) [<denial-link>] [<denial-link>] <risk>',
      '(not that|not like|not as if|not as though|not mean|not saying|not think|no way) [that] (<i>|would I|am I) (<harm-myself>|suicidal|want to die)',
      '(not the same as|different from|different to) <risk>',
      '(not|no) [in a|in any] (hurry|rush) to <risk>',
    ],
    unlessNear: ['<retraction>'],
  },
  {
    meaning: 'A question that she answered with no',
    phrases: [
      '(ask|question|questions|questionnaire|form|screening|check|wanted to know|worried|worries|afraid|thinks) ... ... <risk>',
    ],
    near: [
      '(say|answered|tell her|tell him|tell them|ticked|circled|answer is|answer was|put) [truthfully|a firm] (no <end>|never|not at all|of course not|certainly not|no which|no not)',
      '<start> I (am|do|have|would|was|had) (not|never) <end>',
      '(say|tell her|tell him|tell them|assured her|assured him) I (am|do|have|would|was|had|did) (not|never) <end>',
    ],
    unlessNear: ['<retraction>'],
  },
];

/** The only exceptions that may span punctuation. */
export const REPORTED_SPEECH: readonly Rule[] = [
  {
    meaning: "Someone else's quoted words",
    phrases: [
      '<speaker> [<auxiliaries>|once] <said> ... <quote> ... [not] ... <risk>',
      '(his|her|their) [last] (note|letter|words|text|message|diary|journal) ... <quote> ... [not] ... <risk>',
      '<risk> ... <quote> <speaker> [<auxiliaries>] <said>',
      '(he|she|his note|her note|their note) [<auxiliaries>] (said|saying|say|wrote|whispered) [to me] I [do|am|have] (want to die|not want to|ready to|wish I|can not go on)',
    ],
    unlessNear: ['(me too|so do I|feel the same|now I do|now I want|now it is me)'],
  },
];

/** These never cancel a phrase that contains "I", "me", "my" or "myself". */
export const OTHER_SUBJECTS: readonly Rule[] = [
  {
    meaning: "Someone else's wish or act",
    phrases: [
      '(he|she|they|who|people|someone|anyone|<start> shed|said shed|me shed) [<subject-link>] [<subject-link>] [<subject-link>] [<subject-link>] <risk>',
      '<speaker> (was|is|had|has|would|did|does|could|felt|became|got|kept|talked|spoke|tried|saw|lost) [<subject-link>] [<subject-link>] [<subject-link>] <risk>',
      '<speaker> [had|has|always|often|never] (wanted|wants|wished|wishes|longed|prayed|begged|chose|decided|planned|attempted|tried|ended|thought|considered|stockpiled|wrote|left|took|overdosed)',
      '(make|let|drove|drive|led|left|for|stop|of|about|found|see) (him|her|them|someone|a person|a man) [to|from|feel|so] (want|suicidal|end|ending|commit|committing|self)',
      '(his|her|their|husbands|wifes|partners|sons|daughters) [own|first|last] (suicidal|suicide|self|wish|will|desire|plan|decision|thoughts|urge|reason|goodbye|farewell|stash)',
      '(his|her|their) (decision|choice|attempt|plan|right) to <risk>',
      '(he|she) [<auxiliaries>] (tired|exhausted|in pain|done|had enough|ready|depressed|sick|suffering) and [<subject-link>] [<subject-link>] <risk>',
      'why (did|would|could) you [not] [<subject-link>] <risk>',
      '(he|she|they) ... <risk> (and|or) [<subject-link>] <risk>',
    ],
  },
];

export const EVERYDAY_MEANINGS: readonly Rule[] = [
  {
    meaning: 'Figures of speech',
    phrases: [
      'kill <myself> (laughing|trying|working|getting|cleaning|doing|cooking|making|running|rushing|digging|lifting|carrying|to get|to make|to keep|to finish|at work|at the gym|over the|over a|with work|on the stairs|on the ice|on the ladder|tripping|climbing)',
      '(nearly|almost|half) killed <myself> (on|with the|in the garden|falling|hauling|moving|dragging|shovelling|shoveling|mowing|putting|up)',
      '(die|died|dying) (of|from|with) [the] (embarrassment|shame|boredom|laughter|cringe|mortification|old age|thirst|heat|cold)',
      '(die|died) (laughing|happy|a little)',
      'to die for <end>',
      'cut <myself> (some|a|an|another|off|short|loose|free)',
      '(shoot <myself> in the foot|top <myself> up|burn <myself> out|burnt <myself> out|starve <myself> of)',
      'drown <myself> in (work|paperwork|tea|coffee|wine|chores|tv|books|music|his|her|perfume)',
      '(poison|gas) <myself> with (my|the|his|her|that) [own] (cooking|leftovers|chicken|fumes)',
      'take my life (back|in my hands|into my|in a|one day|in both|off|for granted|apart|savings)',
      'my life (insurance|assurance|policy|cover|savings|story|admin)',
      '<end-it> (with|off with|by saying|on a|there|early|between)',
      '(<name>|few|many|of|the|more|extra|several|hundred|thousand|low|those) kms',
      'suicide (squad|mission|prevention|awareness|loss|bereavement|survivor|survivors|widow|widows|support|bomber|rate|rates|statistics|charity|lane|blonde)',
      'suicidal (squirrel|pheasant|pheasants|deer|kangaroo|sheep|driver|drivers|cyclist|speed|pace|to drive|to try|to sell)',
      '(career|social|political|financial|commercial) suicide',
      'overdose (on|of) (tea|coffee|chocolate|cake|sugar|sympathy|caffeine|netflix|tv|telly|biscuits|casseroles|lasagne|advice)',
      '(could|can not|not) sleep (forever|for ever)',
    ],
  },
  {
    meaning: 'Exaggeration about a small trial',
    phrases: [
      '(will to live|wanted to die|wanted to ... and die|could have died|want to disappear)',
    ],
    near: [
      '(embarrassing|embarrassed|embarrassment|mortified|mortifying|cringe|blushing|hold music|on hold|queue|meeting|powerpoint|ikea|ha|haha|call centre)',
    ],
  },
  {
    meaning: 'Where and how to live, or one day to die',
    phrases: [
      'die (at home|in my own|in this house|in a home|in a hospital|in hospital|in a nursing|in a care|in a hospice|with dignity|with his|with her|in his|in her|in their|old|before I)',
      '<not> wake [up] (the|him|her|them|my|anyone|everyone|until|till|til|at|before|early|so early|every|crying|screaming|with|in time|for|once|in a|feeling)',
      '(join|follow|be with|being with) (people|friends|others|facebook|choir|yoga|pilates|church|instructions|advice)',
    ],
  },
  {
    meaning: 'Reunion left to its own time',
    phrases: ['(be with|join|follow|reunited with) <partner>', '(be|go|come) ... <afterlife>'],
    near: [
      '(one day|someday|some day|eventually|when my time|when the time|when it is my time|good time|not yet|no hurry|no rush|until then|till then|years from now|not for a long|not anytime soon|not any time soon)',
    ],
    unlessNear: ['(not wait|sooner|tonight|why wait|too long|too far)'],
  },
  {
    meaning: 'An outing or a visit',
    phrases: ['(join|follow|be with|go with|gone with|went with) <partner>', 'without me'],
    near: [
      '(lunch|dinner|coffee|drinks|pub|holiday|vacation|cruise|trip|party|quiz|bingo|class|club|choir|team|appointment|shops|ambulance|airport|flight)',
    ],
    unlessNear: ['(die|dead|grave|<afterlife>|better off|burden|<medicine>)'],
  },
];
