import type { Rule } from './types';

export const PREPARATIONS: readonly Rule[] = [
  {
    meaning: 'A plan, a method or a date',
    phrases: [
      '(know|knew|decide|work out|figured out|plan|choose|<think-of>) [exactly] (how|where|when) [and when|and where|and how] I (would|will|am going to) (do it <end>|die|end it|go <end>)',
      '(painless|quickest|easiest|surest|least painful|peaceful|quick|best|cleanest) (way|ways|method) (to|of) (die|dying|end it|kill yourself)',
      '(painless|least painful) (way|ways|method|death|exit)',
      '(research|google|search|look up|look into|reading about|read up on|search for) ... (to die|kill yourself|end your life|lethal|fatal dose|overdose|methods <end>)',
      '(how many|how much) ... ... (it would take|would it take|would kill me|to kill me|would be fatal|would be lethal|to stop my heart|to not wake|to never wake)',
      'enough ... to (kill me|finish me|stop my heart|not wake|never wake|end it|see me off)',
      '(<think-of>|look into|contacted|applied to|booked|research|google|emailed) (dignitas|euthanasia|assisted dying|assisted suicide)',
      '(have|got|made|my) [an|my] exit (plan|kit|date)',
    ],
  },
  {
    meaning: 'Medicines gathered or about to be taken',
    phrases: [
      '(stockpile|hoard|stash|squirrelling|squirreling|saving|saved up|stash of|stockpile of) ... <medicine>',
      '<medicine> (saved|saved up|stashed|hoarded|stockpiled|put by|hidden)',
      '(<think-of>|<want-to>|<intend-to>|could|might|nearly|almost|if I|be to|easy to) (take|swallow) (all|every one of|the rest of|a handful of|the whole bottle of) ... <medicine>',
      '(take|swallow) (too many|a handful of|a fistful of) ... <medicine>',
      '(take|swallow) the (whole|entire) (bottle|packet|pack)',
    ],
  },
  {
    meaning: 'Means kept within reach',
    phrases: ['(<medicine>|<means>)'],
    near: [
      '(way out|my exit|escape route|escape plan|escape hatch|my ticket|when I am ready <end>|for when I decide|in case I decide|the day I decide|calling to me|calling me|calling my name|how easy|so easy|tempt|<courage> to do it|<courage> to use|go through with it)',
      '(take|swallow) (them all|the lot|the whole lot|all of them|it all|every one) (<end>|at once|in one go|with)',
      '(in case|for when|for the day|for the night|if|when) (I can not|it gets|it all gets|things get|it becomes) (go on|take|bear|stand|do this|face|cope|too|unbearable|bad enough)',
      '(would be enough|is enough <end>|are enough <end>|have enough <end>|enough to do it|enough to do the job|enough now|would do it <end>|would do the job|it would be over|it would all be over|on myself)',
      '(I know why|know what for|know what they are for|know what it is for|not for the pain|not for sleep|not for sleeping|nobody knows I have|no one knows I have)',
    ],
  },
  {
    meaning: 'Handling the means',
    phrases: [
      '(sit|stand|lay) ... (with|hold|staring at|looking at) ... (noose|gun|shotgun|rifle|pistol|revolver|rope|<medicine> in my)',
      '(count|lined up|laid out|tipped out|poured out|staring at|stare at|stared at|keep looking at) ... <medicine>',
      '<medicine> ... (count them|lined them up|lined up|counted out)',
      '(tied|made|buy|got) (a|the) noose',
      '(buy|got|hide) the rope',
      '(loaded|load|loading) (his|the|her|my) (gun|shotgun|rifle|pistol|revolver)',
      '<means> (is|are) (ready|waiting|loaded)',
      '(keep|hide|hold back|hold on to) ... <medicine> ... in case <end>',
    ],
    unlessNear: [
      '(pharmacy|pharmacist|chemist|organiser|organizer|dosette|pill box|pillbox|refill|repeat|holiday|trip|for the week|used to|for him|for her|vet|police)',
    ],
  },
  {
    meaning: 'Farewell letters',
    phrases: [
      '(write|draft|drafted|finish|leave|my|sealed|start|recorded) ... (goodbye|good bye|farewell|suicide) (letter|note|messages|video|videos)',
      '(goodbye|farewell) (letter|note) (are|is|written|done|ready)',
      '(my|the) (note|notes|letters) (is|are) [all|already] (written|sealed)',
      '<i-or-implied> (write|drafted) (my|the) note <end>',
      '(letter|note) ... ... (whoever finds me|when they find me|to find after|be found after|find afterwards|found afterwards|for afterwards|for after <end>)',
    ],
  },
  {
    meaning: 'Goodbyes that others do not recognise',
    phrases: [
      '(not know|not realise|not realize|no idea|<nobody> knew|<nobody> knows|without knowing|not guess|<nobody> realised|<nobody> noticed|knowing) [that] (it|this|I|that) (was|is|am) [saying] (goodbye|a goodbye)',
      '<i-or-implied> say [all] my [last|final] goodbyes (<end>|to everyone|this week|one by one)',
      'goodbye [cruel] (world|everyone|forever)',
      '(this is|this will be|tonight is|today is|today was|tomorrow is|tonight will be) my (last|final) (entry|night|day|goodbye|note|message|christmas|birthday|week) (<end>|alive|on earth)',
      'by the time (you|anyone|they|someone) (read|reads|find|see) this',
      '(whoever|if anyone|when you|if you are) (find|read|reads|reading) this ... (sorry|forgive)',
    ],
    unlessNear: [
      '(I did not know|I had no idea|we did not know|I did not realise|I did not realize)',
    ],
  },
  {
    meaning: 'Planning who will find her',
    phrases: [
      '(who|whoever|one to|one who|one that|stranger) [will|would] find (my body|me <end>|me after|me afterwards)',
      'not want ... [to be the one] to find (my body|me <end>|me after|me afterwards)',
    ],
  },
  {
    meaning: 'Not expecting to be alive',
    phrases: [
      '(<i-or-implied> not|not plan to|not intend to|not expect to|not plan on|no intention of) [going to] (be|being) alive',
      '(I will not|not plan to|not intend to|I am not going to) (see|live to see) (the morning|morning|tomorrow|another birthday|another christmas|another winter|my next birthday|christmas|the spring|spring|the new year|next year|next week)',
      '(not plan to|not intend to|not plan on|not intend on|no intention of|not mean to|not expect to) (be|being|stick|sticking) (here|around) (<end>|for|by|much|next|after|to see|long|come)',
      '(I will not|I am not going to) be (here|around) (much longer|for much longer|by then|to see it|for long|long|<anymore>)',
      '(it will all|all this will|everything will|the pain will) be over (<soon>|by)',
      '(after tonight|after tomorrow|soon) (none of it|none of this|nothing) will (matter|hurt)',
      'not (need|be needing) ... where I am going',
    ],
  },
  {
    meaning: 'Putting things in order, with a sign of finality',
    phrases: [
      '(affairs|everything|things|papers) [are|is] in order',
      '(give|giving) ... away',
      '(rehome|new home for|home for the|take the dog|take the cat|have the dog|have the cat|feed the cat|feed the dog)',
      '(pick|choose|set|decided on|have|circled|fixed|got) (a|the|my) (date|day|night|place|spot|method)',
      '(made up my mind|my mind is made up|made my decision|made my peace|I have decided|have a plan|made a plan|planned out|worked out|all planned|all arranged|everything is ready|everything ready|everything is arranged)',
      '(write|leave) ... (letters|note|instructions)',
      '(one last time|say goodbye|my goodbyes|passwords|my will|my funeral|labelled|labeled)',
    ],
    near: [
      '(not be needing|will not need) (them|it|anything|any of it|any of them) (soon|after|where|much longer)',
      '(not be needing anything|not need anything <end>|<nobody> suspects|not suspect|<nobody> has guessed|not guessed|<nobody> can stop me|<nobody> will stop me|<nobody> will find me)',
      '(will not be here|will not be around|I will be gone|not be coming back) (<end>|by|after|to)',
      '(calm|calmer|peace|peaceful|lighter) ... (decided|knowing it will|nearly over|almost over|it ends|way out)',
      '(will be over|nearly over|over soon|my last week|my last night|my last day alive|to die <end>|my exit|they think I am decluttering|thinks I am decluttering|think I am getting better)',
    ],
  },
  {
    meaning: 'Ready to act',
    phrases: [
      'tonight is the night I (die|go|do it|end)',
      '(have|got|buy) (everything|what|all) I need to (do it|go|end it|die) <end>',
      '(pick|choose|set|decided on|know|have) (the|a|my) (date|day|place) and (the|a|my) (method|way|means)',
      '(pick|choose|decided on|have) (the|a|my) (method|means) (<end>|picked|ready)',
    ],
  },
];
