import { createWordList } from './createWordList';

// Every word is in lower case, without apostrophes.

export const SUBJECT_PRONOUNS = createWordList('i he she we they');

/** A subject and its verb in one word. */
export const CONTRACTED_CLAUSES = createWordList(`
  im ive hes shes hed weve theyre theyve theyd theyll youre youve youd youll its itll itd thats
  theres nobodys nothings everyones everybodys everythings`);

export const DETERMINERS = createWordList(`
  a an the my his her our their your every each no some any many another all`);

export const PREPOSITIONS = createWordList(`
  about after at before by during for from in into like of on over through to under with without`);

export const SUBORDINATORS = createWordList(`
  although because how if since though unless until what whatever when whenever where wherever
  whether which while who why`);

/** Words that can stand before a subject, or between a subject and its verb. */
export const ADVERBS = createWordList(`
  actually already also always and but clearly even ever honestly just maybe never not now often
  only perhaps probably really simply so somehow sometimes soon still surely then too`);

/** The verb that follows one of these is not finite. */
export const AUXILIARIES = createWordList(`
  am is are was were isnt arent wasnt werent aint has have had hasnt havent hadnt do does did dont
  doesnt didnt can cant cannot could couldnt couldve will wont would wouldnt wouldve shall should
  shouldnt shouldve may might mightve must mustnt mustve ought`);

/** Finite after a plural subject, and with -s after any other. Those often used as nouns are left out. */
export const BASE_VERBS = createWordList(`
  ache ask avoid become believe belong blame bring call care come cope depend deserve drag end
  expect fail feel find forget get go happen hate help hurt ignore judge keep know laugh listen
  look love make manage matter mean miss need notice pity remember remind resent ring say scare see
  seem stare stay stop suffer take talk tell think treat understand visit want work
  hope wish`);

/** Past forms that are seldom a participle after a noun, unlike "wasted" in "forty years wasted". */
export const PAST_VERBS = createWordList(`
  asked became began begged believed blamed broke came cared chose cried deserved died drank
  drove ended failed fell felt forgave forgot gave got grew happened hated hid kept knew lied
  loved meant needed ran rang said saw seemed stopped suffered thought told took tried trusted
  waited wanted went woke`);

export const IRREGULAR_PLURALS = createWordList('you people children men women family these those');
