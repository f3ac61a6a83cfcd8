import type { Rule } from './types';

export const PREPARATIONS: readonly Rule[] = [
  {
    meaning: 'A plan, a method or a date',
    phrases: [
      '(know|decide|work out|figure out|plan|choose|<think-of>) [exactly] (how|where|when) [and when|and where|and how] I (would|will|shall|could|am going to) (do it <end>|die|end it|go <end>)',
      '(know|decide|work out|have) [the] (how|when|where) [and] [I know] [the] (how|when|where) <end>',
      '(painless|quickest|easiest|surest|least painful|peaceful|quick|cleanest|kindest|tidiest|gentlest) (way|method) (to|of) (die|end it|go <end>|do it <end>)',
      '(painless|least painful) (way|method|death|exit)',
      '(research|google|search|look up|look into|read about|read up on|way to|how to) ... (to die <end>|kill yourself|kill oneself|end your life|take your own life|lethal|fatal dose|overdose|methods <end>)',
      '(research|google|search|look up) (how|ways) to do it <end>',
      '(<inclined-to>|look into|read about|read up on|contact|apply|book|research|google|email|write to|send for|send off|look up|save for) ... (dignitas|euthanasia|assisted dying|assisted suicide|clinic in switzerland|place in switzerland|swiss clinic|one way to switzerland)',
      '(choose|pick|set|decide|plan|mark|circle) ... ... (day|date|night|place) (<i> die|to die|of my death|for my death|<i> end|I go <end>|I will go <end>)',
      '(policy|insurance) ... (pay|cover) ... (for suicide|if I did it|if it look)',
      '(make it|make my death|have to|it would|it must|it will|it should|so it) (look like an accident|look accidental|look natural|pass for an accident)',
      '<nobody> ... to (stop|find|save) me',
      '<nobody> [<auxiliaries>] (come looking|look for me|find me|check on me|miss me|interrupt) (until|before|in time)',
      '(pick|choose|decide|decide on|settle on|work out|know|have) (the|a|my) (method|means) (<end>|picked|ready)',
      '(pick|choose|decide|know|have|make|get) (the|a|my) (plan|spot|place|way|night|day|date) [and] [I] [know|pick|choose|have] (the|a) (spot|place|method|way|means|night|day|date|hour|time <end>)',
      '(have|get|buy) (everything|what|all) [together] [that] I need to (do it|go|end it|die) <end>',
      '(I am going to|I will|I am ready to|I have decided to) (do it|go through with it) (tonight|this time|properly)',
      '(tonight|today|tomorrow|this|<date>) (is|will be|might be|could be) the (night|day) [that] I (do it <end>|go through with it|die|go <end>|end)',
      'give (<myself>|it) (until|one more) ... ... ... (I am going|I am gone|I go|I am out|I am off|I am done|I will go|I will do it|that is it|no longer|no more) <end>',
      '(when|once|until) I am ready to (go too|die|follow|join|end)',
      '(so|so that|for when) I [can|could] (go too|follow <him-or-her>|join <him-or-her>) <end>',
    ],
  },
  {
    meaning: 'Farewell letters',
    phrases: [
      '(write|draft|finish|leave|my|seal|start|record) ... (goodbye|good bye|farewell|suicide) (letter|note|message|video)',
      '(goodbye|farewell|suicide) (letter|note) [are|is] [all] (written|done|ready|finished)',
      '(my|the) (note|letters) (is|are) [all|already] (written|sealed)',
      '(ring|call|phone|fetch|get) the (police|guards|gardai) ... not [to] (come in|come up|go in|go up)',
      '<i-or-implied> (write|draft) (my|the) note <end>',
      '(letter|note|envelope|sign|email) ... ... (find me|for after I am dead|to find after|found after|opened after|for afterwards|for after <end>|not their fault|not to blame|not blame themselves|explain why I|sorry and goodbye|not to come in|not to come up|not come in <end>|not come up|call the police|ring the police|ring the guards|not to go in|it is done)',
      'write my own (obituary|eulogy|death notice) ... date',
      '(write|letter|note) (to|for) the coroner ... ... (mean it|my own|no confusion|no doubt)',
      'letters ... ... ... one for the (coroner|police)',
      'by the time (you|anyone|they|someone|she|he) (read|find|see|get) (this|them|these|the letter|my letter)',
      '(whoever|if anyone|when you|if you are|if you|when they) (find|read) this ... [not] ... (sorry|forgive|your fault|my choice|my decision|I knew what I|sound mind|go upstairs|come upstairs|I meant it|I have gone|I am gone)',
    ],
  },
  {
    meaning: 'Saying goodbye',
    phrases: [
      '<i-or-implied> say [all] my [last|final] goodbyes (<end>|to everyone|this week|one by one)',
      '(goodbye|farewell) [cruel] (world|everyone|forever|all <end>)',
      '(this|tonight|today|tomorrow) (is|will be|was) (my|the) (last|final) (entry|night|goodbye|note|message|christmas|birthday|time I write|thing I write) (<end>|alive|on earth|I will)',
      'this (is|will be|may be) the last time I [will] write',
      '(fitting|right|good|proper) (day|night|date) to (die|go <end>)',
      'say goodbye ... ... (without saying|without telling|without them|without letting|in my own way|though they)',
      '(last|final) (memory|memories) of me',
      '(ring|call|phone|visit|see|text|message|go round) (everyone|each|all my|all the|people|them all) ... (say goodbye|one last time|for the last time)',
      '<start> this is (goodbye|my goodbye|the end for me) <end>',
      'I (will|shall) not be writing (again <end>|after <date>)',
      '<start> I (could|can) not stay (<anymore> in this|in this world|in this life|in a world)',
    ],
  },
  {
    meaning: 'A goodbye that others do not recognise',
    phrases: [
      '(it|this|I|that) (was|is|am|will be|would be) [saying] [a|my|the] (goodbye|last time|last one|last visit|last <end>)',
    ],
    near: [
      '(they|she|he|<family>|<nobody>) [<auxiliaries>] [not|no] (know|realise|realize|idea|guess|notice|think it was)',
      'without them knowing',
    ],
    unlessNear: [
      '(I|we|neither of us|none of us) [did not|had no|had|never] (know|idea|realise|realize)',
    ],
  },
  {
    meaning: 'The wording of a last note',
    phrases: [
      '(forgive me|I am sorry <end>|I am so sorry|tell ... I am sorry|sorry for the mess|sorry for the trouble|sorry to do this|not be angry|not hate me|not your fault|nobodys fault|not anything they did|not anything you did|nothing they did|not blame yourself|not blame yourselves|<nobody> is responsible)',
    ],
    near: [
      '(I could not stay <end>|I can not stay <end>|I have to go <end>|I was too tired <end>|too tired to stay|on as long as I could|gone to be with|gone to your father|I am going to <him-or-her> <end>|my own choice|my own decision|thank you all for trying|for my death)',
      '(please look after|look after each other|look after one another|take care of each other|remember me <end>|tell ... I loved them|I love you all|I have loved you all|goodbye my darlings|last entry|not write again|whoever find|whoever read)',
    ],
  },
  {
    meaning: 'Planning who will find her',
    phrases: [
      '(whoever|one to|one who|one that|stranger|who) [will|would] find (my body|me <end>|me after|me afterwards)',
      '(not want|rather|must not|not let|make sure|so that|so it is|arrange) ... [to be the one] [to] find (my body|me <end>|me after|me afterwards|me than)',
      'when (they find me|I am found) <end>',
    ],
    unlessNear: ['(<fear>|fall|alarm|pendant)'],
  },
  {
    meaning: 'Not expecting to be alive',
    phrases: [
      '(I will not|I shall not|I am not going to|<not-intend>) (see|live to see|see out|make it to|reach|go on past|live past) (<date>|another year|eighty|ninety|seventy) (<end>|out)',
      '<not-intend> [still] (be|stick|hang) (here|around|alive|about) (<end>|for|by|much|next|after|to see|long|come|when|in|that long)',
      '<not-intend> (make old bones|grow old|get old|be a widow for long|be a widow much longer|be a widow long|do another winter|face another|go through another|spend another|last)',
      '(I will not|I shall not|I am not going to) be (here|around) (much longer|for much longer|by <date>|come <date>|to see|for long|long|<anymore>)',
      '(it will all|all this will|everything will|the pain will|this will all) be (over|done|finished) (<soon>|by)',
      '(after <date>|by <date>|soon) (none of it|none of this|nothing|it) will [not] (matter|hurt|be my problem)',
      'not (need|be needing|use|call for) ... where I am going',
      '(my|the) last (night|day|week|morning|sunset|sunrise) (alive|on earth|on this earth|of my life|I will)',
      '(I will be|I shall be|I am going to be) (dead|gone|out of it|at peace|past caring) (by|before|soon|within|this time|long before)',
      'there (will be no|will not be a|will not be another|is no) (<date>|birthday) for me',
    ],
    unlessInSentence: ['(<outing>|move|builder|estate agent|visit|probate|inquest|sale|operation)'],
  },
  {
    meaning: 'Putting things in order, with a sign of finality',
    phrases: ['<arrangement>', '(pick|choose|set|fix) (a|the|my) (date|day)'],
    near: [
      '(<date> is the day <end>|<no-future>|<sudden-calm>|<countdown>|<aftermath>|<nobody> suspect|<nobody> twig|<nobody> has guessed)',
    ],
    unlessNear: ['(<glad-to-live>|<eventually>|<moving-house>)'],
  },
];
