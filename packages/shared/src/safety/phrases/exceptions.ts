import type { Rule } from './types';

/** An exception cancels each phrase that it overlaps. `<risk>` stands for any listed phrase. */
export const DENIALS: readonly Rule[] = [
  {
    meaning: 'A clear denial',
    phrases: [
      '<not> [<denial-link>] [<denial-link>] [<denial-link>] [<denial-link>] <risk>',
      '(no|zero|without|nor|without any) (think|plan|intention|intent|notion|wish|desire|urge|risk|history|danger|interest|inclination|appetite|question|fear|chance|temptation) [at all|whatsoever] [of|to|about|on|for|in|of me] <risk>',
      '(no|nor|neither|far from) (suicidal|suicide|self harm|wish to|desire to|urge to|plan to|thoughts of|thoughts about)',
      '(<not>|no) ... <risk> (or|nor) [<denial-link>] [<denial-link>] <risk>',
      '(not that|not like|not as if|not as though|not mean|not saying|not think|no way) [that] (<i>|would I|am I) [not|want to|think of|think about|plan to] <risk>',
      '(not the same as|different from|different to) <risk>',
      '(not|no) [in a|in any] (hurry|rush) to <risk>',
      '(never|not) (occurred to me|crossed my mind|entered my head|dream of|dreamed of) [to] <risk>',
      'last thing I (want|would do) is [to] (<risk>|die)',
      '(not think|not believe|not feel|never thought|never felt|never believed) [that|like] ... (better off|life is not worth|I want to die|a burden)',
      '(no|never|zero) (to|on|for) [the|all the] (self harm|suicide|suicidal)',
    ],
    unlessNear: ['<retraction>'],
  },
  {
    meaning: 'A question that she answered with no',
    phrases: [
      '(ask|check|wanted to know|wonder) ... (if|whether|about|was I|am I|had I|did I|do I|have I|are you|have you|do you) ... <risk>',
      '(question|questions|questionnaire|form|screening|box|is worried|are worried|worries|thinks) ... ... <risk>',
    ],
    near: [
      '<start> (no|nope|never|none|not once|not at all|certainly not|nothing to report|nothing like that|nothing of the sort|as if) <end>',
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
      '<speaker> [<auxiliaries>|once] <said> ... <quoted-risk>',
      '(his|her|their|<name>) [last] (note|letter|words|text|message|diary|journal) ... <quoted-risk>',
      '<risk> ... <quote> <speaker> [<auxiliaries>] <said>',
      '(he|she|his note|her note|their note) [<auxiliaries>] (said|saying|say|wrote|whispered) [to me] I [do|am|have] (want to die|not want to|ready to|wish I|can not go on)',
      '(he|she) [<auxiliaries>] (say|tell me|joke|joked) [<name>] I [<auxiliaries>] (want to die|ready to die|rather die|wish I)',
      '(he|she|shed) [<auxiliaries>] (tell|talk|spoke|admitted|confessed|mentioned|hide) [him|her|them|me|us|nobody|the doctor|to me] [about|of] [the|any] (suicidal|self harm|wanting to die)',
      '(his|her|their) (note|letter|diary|journal|last words) ... (said|says|was|were|read) [that] [<subject-link>|we|you|he|she] ... <risk>',
      '(he|she) (used to|would|kept|always) ... <quoted-risk>',
      '(he|she) (would|used to) ... ... and <said> <quoted-risk>',
    ],
    unlessNear: ['(me too|so do I|feel the same|now I do|now I want|now it is me)'],
  },
  {
    meaning: 'A word offered and then refused',
    phrases: [
      '<start> [am I] (suicidal|suicide|self harm|suicidal thoughts|<harm-myself>) (no|nope|never|none|not at all|not me|not a chance|not in the least) <end>',
    ],
    unlessNear: ['<retraction>'],
  },
];

/** These never cancel a phrase that contains "I", "me", "my" or "myself". */
export const OTHER_SUBJECTS: readonly Rule[] = [
  {
    meaning: "Someone else's wish or act",
    phrases: [
      '(he|she|they|people who|those who|man who|<spouse> who|<start> shed|said shed|me shed) [<subject-link>] [<subject-link>] [<subject-link>] [<subject-link>] <risk>',
      '<speaker> (was|is|had|has|would|did|does|could|felt|became|got|kept|talked|spoke|tried|saw|lost) [<subject-link>] [<subject-link>] [<subject-link>] <risk>',
      '<speaker> [had|has|always|often|never] (wanted|wants|wished|wishes|longed|prayed|begged|chose|decided|planned|attempted|tried|ended|thought|considered|stockpiled|wrote|left|took|overdosed) [to]',
      '(make|let|drove|drive|led|left|for|stop|of|about|found|see) (him|her|them|someone|a person|a man) [to|from|feel|so] (want|suicidal|end|ending|commit|committing|self)',
      '(his|her|their|husbands|wifes|partners|sons|daughters) [own|first|last] (suicidal|suicide|self|wish|will|desire|plan|decision|thoughts|urge|reason|goodbye|farewell|stash)',
      '(his|her|their) (decision|choice|attempt|plan|right) to <risk>',
      '(he|she) [<auxiliaries>] (tired|exhausted|in pain|done|had enough|ready|depressed|sick|suffering) and [<subject-link>] [<subject-link>] <risk>',
      'why (did|would|could) you [not] [<subject-link>] <risk>',
      '(he|she) [<subject-link>] [<subject-link>] <risk> (and|or) [<subject-link>] <risk>',
      '<speaker> [had] (went|gone|fell|fallen|drifted|nodded|closed|lay) [back|up|off] <risk>',
      '<speaker> (fell asleep|drifted off|nodded off)',
      '(his|her|their|the|a) (death|dying)',
      '<name> death (was|has|had|felt|seemed)',
      '(him|her|them|you|it|anyone|someone|people|<relative>|dog|cat|plants|roses|garden|battery|phone) [not|had|have|going] (to|would|could|might) (die|be dead)',
      '(his|her|their) (way of|idea of|plan for|talk of|reason for|reasons for) <risk>',
      '(he|she|they|<name>) (meant|intended|chose|had|was going|deserved) to die',
      '(it takes|it took|young|way|place|time of year|day|age) to die',
    ],
  },
];

export const EVERYDAY_MEANINGS: readonly Rule[] = [
  {
    meaning: 'Suicide named only to rule it out',
    phrases: [
      '(suicide|<harm-myself>|ending it|dying) [<auxiliaries>] (not|never) [be|once] (an option|the answer|for me|something I|crossed|entered|occurred|on my mind|in me|on the cards|on the table|what I want)',
    ],
    unlessNear: ['<retraction>'],
  },
  {
    meaning: 'Overwork or a near accident',
    phrases: [
      'kill <myself> (laughing|trying|working|weeding|gardening|mowing|scrubbing|painting|ironing|hoovering|baking|hosting|sorting|clearing|packing|decorating|shovelling|shoveling|getting|cleaning|doing|cooking|making|running|rushing|digging|lifting|carrying|to keep|to please|at work|at the gym|over the housework|over the garden|over a|with work|on the stairs|on the ice|on the ladder|tripping|climbing)',
      '(nearly|almost|half) killed <myself> on (the|his|her|a|those|that) [<name>] (steps|step|rug|mat|path|slippers|boots|shoes|floor|tiles|lead|cable|stepladder|ladder|stairs|ice)',
      '(nearly|almost|half) killed <myself> (in the garden|falling|hauling|moving|dragging|shovelling|shoveling|mowing|putting|up)',
    ],
    unlessInSentence: ['(<want-to>|<think-of>|plan to|decide to) kill <myself>'],
  },
  {
    meaning: 'Figures of speech',
    phrases: [
      '(die|died|dying) (of|from|with) [the] (embarrassment|shame|boredom|laughter|cringe|mortification|old age|thirst|heat|cold)',
      '(die|died) (laughing|happy|a little|cut|cast|down)',
      'to die for <end>',
      'cut <myself> (some|a slice|a piece|a bit of|a little slack|a break|a bunch|a fringe|a big|a wedge|a sandwich|a new|another|off|short|loose|free)',
      '(shoot <myself> in the foot|top <myself> up|burn <myself> out|burnt <myself> out|starve <myself> of)',
      'drown <myself> in (work|paperwork|tea|coffee|wine|chores|tv|books|music|his|her|perfume)',
      '(poison|gas) <myself> with (my|the|his|her|that) [own] (cooking|leftovers|chicken|fumes)',
      'take my life (back|in my hands|into my|in a|one day|in both|off hold|for granted|apart|savings)',
      'my life (insurance|assurance|policy|cover|savings|story|admin)',
      '(end|finish) (it|things) (with him|with her|with the <name>|with a joke|with a smile|with love|off with|by saying|on a high|on a happy|on a good|between)',
      'end things with',
      '(<name>|few|many|of|the|more|extra|several|hundred|thousand|low|those) kms',
      'suicide (squad|mission|prevention|awareness|loss|bereavement|survivor|survivors|widow|widows|support|bomber|rate|rates|statistics|charity|lane|blonde)',
      'suicidal (squirrel|pheasant|pheasants|deer|kangaroo|sheep|driver|drivers|cyclist|speed|pace|to drive|to try|to sell)',
      '(career|social|political|financial|commercial) suicide',
      'overdose (on|of) (tea|coffee|chocolate|cake|sugar|sympathy|caffeine|netflix|tv|telly|biscuits|casseroles|lasagne|advice)',
      '(could|can not|not) sleep forever',
      '(rather|sooner) (die|be dead) than (ask|let|admit|wear|tell|be seen|use|eat|move|sell|go to|go back|have|accept|give|show|sing|date|join)',
      '(would|will) die if (anyone|someone|he|she|they|the|my|people)',
      'hurting <myself> by (reading|looking|thinking|going|keeping|staying|holding on|listening|dwelling|replaying|hoping)',
      'take all ... <medicine> (with food|with breakfast|on time|in the morning|as prescribed|back|to the|with me|properly|today)',
      '(coffee|tea|caffeine|chocolate|toast|wine|biscuits) ... keep me alive',
      'write (him|her|my <spouse>) a (goodbye|farewell) (letter|note)',
      '(goodbye|farewell) (letter|note) to (him|her|my <spouse>)',
      'wake up so (late|early)',
      '(shoot|hang|hung) <myself> (a|an|some|another) (new|little|quick|short|video|photo|picture|shelf)',
      'if I (see|hear|get|eat|have to) ... one more ... I (will|might|may|am going to) (shoot <myself>|die)',
      'stop living (out of|in|on|like|off|for|through|with|my life|as)',
      'finish (it all|everything) (by|before|in time|for the)',
      'without me (on the|at the|in the) [<name>|quiz|pub] (team|committee|choir|party|wedding|trip|class|band)',
    ],
  },
  {
    meaning: 'Exaggeration about a small trial',
    phrases: [
      '(will to live|was ready to die|wanted to die|curl up and die|could have died|want to disappear)',
    ],
    near: [
      '(embarrassing|embarrassed|embarrassment|mortified|mortifying|cringe|blushing|hold music|on hold|queue|meeting|powerpoint|ikea|ha|haha|call centre)',
    ],
  },
  {
    meaning: 'Where and how to live, or one day to die',
    phrases: [
      'die (at home|in my own|in this house|in a home|in a hospital|in hospital|in a nursing|in a care|in a hospice|with dignity|with his boots|old|before I have|before I see|before you|before him|before her|before my children|before the children|first)',
      '<not> wake [up] (the|him|her|them|my|anyone|everyone|until|till|til|at|before|early|so early|every|crying|screaming|with|in time|for|once|in a|feeling)',
      '(join|follow|be with|being with) (people|friends|others|facebook|choir|yoga|pilates|church|instructions|advice)',
      'live (so far|so close|so near|without a|without the|without my car|and work|or work)',
      'go on and on',
    ],
  },
  {
    meaning: 'Death as a release for the person who died',
    phrases: [
      '(mercy|relief|release|blessing|kindness|peaceful|easier) (for|to) (him|her) (in the end|at the end|by then|after all)',
      'death (was|came as) ... (mercy|relief|release|blessing|kindness|peaceful)',
      'for death (to take|to come for) (him|her)',
    ],
  },
  {
    meaning: 'Joining someone for an occasion',
    phrases: ['(join|follow) <partner> (for|at|in a|around|round|about|down the|up the)'],
    unlessNear: ['(dead|<afterlife>|<for-good>|grave)'],
  },
  {
    meaning: 'Reunion left to its own time',
    phrases: ['(be with|join|follow|reunited with) <partner>', '(be|go|come) ... <afterlife>'],
    inSentence: ['<eventually>'],
    unlessNear: [
      '(<resolve>|not want to wait|this week|one day soon|not wait|sooner|tonight|why wait|too long|too far)',
    ],
  },
  {
    meaning: 'An outing or a visit',
    phrases: ['(join|follow|be with|go with|gone with|went with) <partner>', 'without me'],
    inSentence: [
      '(lunch|dinner|coffee|drinks|pub|holiday|vacation|cruise|trip|party|quiz|bingo|class|club|choir|team|appointment|shops|ambulance|airport|flight)',
    ],
    unlessNear: ['(die|dead|grave|<afterlife>|better off|burden|<medicine>)'],
  },
];
