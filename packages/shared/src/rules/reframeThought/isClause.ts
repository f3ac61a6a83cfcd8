import {
  ADVERBS,
  AUXILIARIES,
  BASE_VERBS,
  CONTRACTED_CLAUSES,
  DETERMINERS,
  IRREGULAR_PLURALS,
  PAST_VERBS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from './grammarWords';

const OBJECT_PATTERN = /^(?:me|him|her|us|them|it|everything|the|a|my|his|our)$/;
const NOUN_OR_VERB_PATTERN = /^(?:ache|call|end|laugh|look|need|ring|stare|stay|talk|visit)s$/;
const TIME_PHRASE_PATTERN = /\b(?:day|night|morning|week|year|moment) (?:i|he|she|we|they)\b/i;
/** A conjunction, or a word that takes the rest of the sentence as its object. */
const DEPENDENT_OPENING_PATTERN =
  /^(?:and|but|or|so|yet|if only|afraid|hoping|knowing|scared|thinking|wishing|wondering|worried),? /i;
const POSSESSIVE_ENDING_PATTERN = /['’]s (?:care|help|laugh|love|work)\W*$/i;
const MAIN_CLAUSE_MARKER_PATTERN = /,| (?:would|will|won|might)|['’]ll /i;

/** Returns the first sentence's words in lower case, without adverbs or apostrophes. */
export function listWords(text: string): string[] {
  const [sentence = ''] = text.toLowerCase().split(/[.!;:…–—]| - /);
  // "I'll" and "she'd" would otherwise become "ill" and "shed".
  const expanded = sentence.replace(/['’](?:ll|d|re)\b/g, ' would').replace(/['’]/g, '');
  return (expanded.match(/[\p{L}\p{M}\d-]+/gu) ?? []).filter((word) => !ADVERBS.has(word));
}

function isSubject(word: string): boolean {
  return SUBJECT_PRONOUNS.has(word) || CONTRACTED_CLAUSES.has(word);
}

function canEndNounPhrase(word: string): boolean {
  return word === 'her' || word === 'all' || !(DETERMINERS.has(word) || PREPOSITIONS.has(word));
}

function isFiniteVerb(word: string, index: number, words: readonly string[]): boolean {
  const previous = words[index - 1] ?? '';
  if (CONTRACTED_CLAUSES.has(word) || SUBJECT_PRONOUNS.has(previous)) return true;
  if (index === 0 || !canEndNounPhrase(previous)) return false;
  if (word === 'is' || word === 'was') return true;
  if (AUXILIARIES.has(previous) || CONTRACTED_CLAUSES.has(previous)) return false;
  if (AUXILIARIES.has(word) || PAST_VERBS.has(word)) return true;
  if (BASE_VERBS.has(word)) return /[^s]s$/.test(previous) || IRREGULAR_PLURALS.has(previous);
  if (BASE_VERBS.has(word.replace(/s$/, '')) || BASE_VERBS.has(word.replace(/es$/, '')))
    return true;
  return /ed$|^(?:left|let|made)$/.test(word) && OBJECT_PATTERN.test(words[index + 1] ?? '');
}

/** True for the start of a second subject in "the night the ambulance came" or "hope it was". */
function startsSecondNounPhrase(word: string, previous: string): boolean {
  if (!/^(?:the|my|his|our|it|that|there|you)$/.test(word)) return false;
  return !DETERMINERS.has(previous) && !PREPOSITIONS.has(previous) && !previous.endsWith('ing');
}

/** True when a finite verb belongs to the opening noun phrase, and not to a clause inside it. */
function hasMainVerb(words: readonly string[]): boolean {
  let isInsideClause = false;
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1];
    if (previous === undefined) continue;
    if (isSubject(word) || SUBORDINATORS.has(word) || startsSecondNounPhrase(word, previous)) {
      isInsideClause = true;
    }
    if (isFiniteVerb(word, index, words)) {
      if (!isInsideClause) return true;
      isInsideClause = false;
    }
  }
  return false;
}

/** True when text surely has a subject and a finite verb, so that it can follow "that". */
export function isClause(text: string): boolean {
  const words = listWords(text);
  const [first = '', ...rest] = words;
  if (rest.length === 0 || DEPENDENT_OPENING_PATTERN.test(text)) return false;
  if (isSubject(first) || /^\S+ and I \S/i.test(text)) return true;
  if (POSSESSIVE_ENDING_PATTERN.test(text)) return false;

  // A word that can be a verb, such as Will or Work, is the subject only if its own verb is next.
  if (first === 'will' || first === 'may' || BASE_VERBS.has(first)) {
    const [verb = ''] = rest;
    return verb !== 'have' && verb !== 'do' && isFiniteVerb(verb, 1, ['name', ...rest]);
  }
  if (AUXILIARIES.has(first) || PAST_VERBS.has(first)) return false;
  if (SUBORDINATORS.has(first) || first === 'after' || first === 'before') {
    return words.filter(isFiniteVerb).length > 1 && MAIN_CLAUSE_MARKER_PATTERN.test(text);
  }
  if (PREPOSITIONS.has(first)) {
    const hasInnerClause = words.some(SUBORDINATORS.has) || TIME_PHRASE_PATTERN.test(text);
    return words.some(isFiniteVerb) && !hasInnerClause;
  }
  const endsInNoun = DETERMINERS.has(first) && NOUN_OR_VERB_PATTERN.test(rest.at(-1) ?? '');
  return hasMainVerb(endsInNoun ? words.slice(0, -1) : words);
}
