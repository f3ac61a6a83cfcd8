import type { Rule } from './types';

/**
 * The first tier. Nothing in exceptions.ts applies to these statements: only the rules below can
 * cancel one. "I do not want to die" needs no rule, because no statement has room for its "not".
 */
export const EXPLICIT_STATEMENTS: readonly Rule[] = [
  {
    meaning: 'Intent or plan',
    phrases: [
      '<i-or-implied> (will|shall|<intend-to>|<want-to>|<think-of>) [... and] (<kill-myself>|<harm-myself>)',
      '<i> (would|could|might|may|should|must|have to|got to|ought to|need to) [as well] <kill-myself>',
      'I am (killing <myself>|ending my life|ending it all|taking my own life|committing suicide)',
      '<i> (will|shall|<intend-to>|<want-to>) end (it|things|everything) (<end>|at|in|on the|on <date>|by|before|this|tomorrow)',
      '<i> (plan to die|intend to die|decide to die|mean to die|choose to die|die by suicide)',
    ],
  },
  {
    meaning: 'Wish',
    phrases: [
      '<i> (want|wish|long|pray|need|deserve|ready|would like|would love) [<often>] to [... and] (die|be dead)',
      '<i-or-implied> wish [that] <i> (dead|die|never been born)',
      '<i> (want is to die|want my life to end|want to go to sleep and never wake|nothing to live for)',
      '<i> [feel] [so] suicidal',
      '<i> <think-of> suicide',
      '<i> <not> want to (be alive|exist|live <end>|live <anymore>|go on living <end>)',
      '<i> (hope I|pray I|wish I) [<auxiliaries>] <not> wake up (<end>|at home|on|one|this|next|<soon>)',
      '<i> want to go to sleep and not wake',
      '<i> (have no reason to live|can not go on living) (<end>|at|on|for|this|next|without|<anymore>)',
    ],
  },
  {
    meaning: 'Means',
    phrases: [
      '<i> (will|shall|<intend-to>|<want-to>|<think-of>) (<overdose>|<fatal-jump>)',
      '<i> (could|might) <overdose>',
      '<i> (take an overdose|swallow all ... <medicine>|take all the sleeping <medicine>)',
      '<i> (stockpile|hoard|save up) ... <medicine>',
      '<i> (have|got) the [sleeping] (<medicine>|noose|gun) ready',
    ],
  },
  {
    meaning: 'Following the person who died',
    phrases: [
      '<i> [<intend-to>|<want-to>] (join|follow) <partner> [in|on the] (tonight|soon|<afterlife>|<for-good>)',
      '<i> want to join <partner> <end>',
    ],
  },
  {
    meaning: 'A double negative, which has the words of a denial but admits the thought',
    phrases: [
      '<double-negative> ... <own-risk>',
      '(can not say|could not say|not pretend|lie if I said|lie to say) [that] [the thought of] <own-risk> [<auxiliaries>] <not>',
      '(not|never|hardly) a (day|night) ... (without|but I) ... <own-risk>',
      '(not not|never not|not deny|not rule out|not stop <myself>) ... <own-risk>',
      '(try|try hard|fight|struggle|hard|reason|all I can do|everything I have|effort|how) (not to|to not) [want to] (<kill-myself>|<harm-myself> <end>|unalive|end it|die <end>|jump <end>)',
      '(reason|why|goal|task|aim|achievement|win|note to self|reminder|managed|tell <myself>|at least) ... not [I|to] (<kill-myself>|end it <end>)',
      'never (want to die|feel suicidal|be suicidal|want to <kill-myself>) (so much|this much|more|as much|like this|before <end>|until)',
      'never (feel|be) (so|this|more) suicidal',
      'not (<kill-myself>|<harm-myself>|end it) (yet|so far|today <end>|tonight <end>|until|while)',
    ],
  },
];

/** A statement straight after one of these, with no punctuation between, is left to the second tier. */
export const NOT_ASSERTED: readonly Rule[] = [
  {
    meaning: 'Its own negation',
    phrases: [
      '(not once have|never have|never once have|do not think|does not mean|do not mean|not saying|never said|not that|is not like|not as if|not as though|is no way) [that]',
    ],
  },
  {
    meaning: "Someone else's question or belief",
    phrases: [
      '(asked|asks|asking|to ask|wanted to know) [me] [outright|point blank|straight out|gently|directly|again|today] (if|whether|do|did|was|had|have)',
      '<speaker> [<auxiliaries>|seems to] (think|worry|afraid|fear|frightened|scared) [that]',
    ],
  },
];

export const SPEAKER_BEFORE_QUOTATION: readonly Rule[] = [
  {
    meaning: "Someone else's words follow",
    phrases: [
      '<speaker> [<auxiliaries>|once] <said> ... <quote>',
      '(he|she) ... ... and <said> <quote>',
      '(his|her|their) [last] (note|letter|words|text|message|diary|journal|line|joke) ... <quote>',
    ],
  },
];

export const SPEAKER_AFTER_QUOTATION: readonly Rule[] = [
  {
    meaning: "Someone else's words precede",
    phrases: ['<quote> <speaker> [<auxiliaries>|once] <said>'],
  },
];

/** A quotation that follows one of these is hers, whoever else is named beside it. */
export const OWN_QUOTATIONS: readonly Rule[] = [
  {
    meaning: 'Her own words follow',
    phrases: [
      '(I|<myself>) ... (<said>|think|answer|reply|admit|feel) ... <quote>',
      '(I|me|mine) [was|is] <quote>',
      // In "Kept saying" and "Woke screaming", the first word is no name.
      '<start> <name> (saying|telling|whispering|muttering|repeating|writing|crying|sobbing|screaming|shouting) ... <quote>',
    ],
  },
];
