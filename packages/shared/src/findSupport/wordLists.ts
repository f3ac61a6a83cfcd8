// Words are lower-case, without apostrophes, and separated by whitespace.

/** Dropped from queries and from the index. */
export const STOP_WORDS = `
  a an the this that these those it its i im ive id me my mine we our us you your they them their
  am is are was were be been being have has had having does did can could would might may
  to of for at in on with about since from by as into than and or but because if then when while
  so very really just quite even ever also always some any anymore please like lot bit
  there here which where something thing things`;

/** Too general to identify a piece alone, but significant next to another word. */
export const WEAK_WORDS = `
  him cant not no never keep feel die dead death what why how who do now want need go get make
  should will still all too much more time day out up off over back after before without again
  grief grieve widow loss lost lose know think say tell take come stop help cope deal handle normal
  ok every everything everyone anything people life year month week one own last first long way
  hard bad good well right wrong see look find put give try start new old other same only left myself
  wish ask someone face happen thought today through next two
  hate anyone`;

/** One group a line. Each word is indexed and searched as the first of its group. */
export const SYNONYM_GROUPS = `
  him he hes his she shes her hers husband hubby hubs partner spouse
  himself herself themselves
  cant cannot couldnt unable
  not dont doesnt didnt wont isnt arent wasnt werent havent hasnt
  die died dies dying passed
  scared afraid frightened frightening terrified petrified fear fearful scary
  child children kid kiddos kiddies bairns tamariki
  dad father daddy papa
  mum mom mam mummy mommy mother
  grandchild grandchildren grandkid grandbaby mokopuna
  family whanau
  doctor gp dr doc
  anxious anxiety
  angry anger
  guilt guilty
  lonely loneliness lonesome
  depressed depression
  exhausted exhaustion
  panic panicking panicked panicky
  jealous jealousy envy envious
  house home
  photo photograph pic
  pill tablet meds medication medicine
  money cash finances financial financially
  lawyer solicitor attorney advocate
  counselling counseling counsellor counselor
  neighbour neighbor
  honour honor
  night nite nighttime tonight
  sleep slept
  wake woke woken
  dream dreamt
  forget forgot forgotten
  feel felt
  keep kept
  go going goes went
  get got
  see seeing saw seen
  hear heard
  say said
  tell told
  take took taken
  eat ate
  drink drank
  sell sold
  hold held
  everyone everybody
  someone somebody
  ill sick poorly`;

/** Applied in order to space-separated words, before they become terms. */
export const PHRASE_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // True of every user, so it says nothing about what is sought.
  [/ (since|after) (he|she|my \w+) (died|passed away|passed)\b/g, ''],
  [/\b(on (my|his|her) own|by (my|him|her)self)\b/g, 'alone'],
  [/\bno ?one\b/g, 'nobody'],
  [/\bpassed away\b/g, 'died'],
  [/\b(can not|not able)\b/g, 'cant'],
  [/\bmov(e|ed|ing) on\b/g, 'moveon'],
  [/\b(the|his|her|a|no) will\b|^wills?$/g, 'testament'],
  // Ages, spans and hours are matched by range. Any other number is dropped.
  [/\b([1-5]|two|three|four|five) (years? old|yr old|yo)\b|\b\d+ months? old\b/g, 'toddler'],
  [/\b([6-9]|1[01]|six|seven|eight|nine|ten) (years? old|yr old|yo)\b/g, 'child pupil'],
  [/\b(1[2-9]|\w+teen) (years? old|yr old|yo)\b|\bis 1[2-9]\b/g, 'teenager'],
  [/\b(im|am|at|aged?) (6[5-9]|[7-9]\d)\b/g, 'elderly'],
  [/\b([3-7]\d|thirty|forty|fifty|sixty) (years?|yrs)\b/g, 'lifetime'],
  [/\b([3-9]|[12]\d|three|four|five|six|seven|eight|ten|twenty) (years|yrs)\b/g, 'several years'],
  [/\b(1[3-9]|2[0-3]|\w+teen) months\b/g, 'second year'],
  [/\b([1-5]|two|three|four|five) (am|a m|oclock|in the morning)\b/g, 'smallhours'],
  [/\b2 nd year\b|\byear 2\b/g, 'second year'],
  [/\b\d\d?\b/g, ''],
];
