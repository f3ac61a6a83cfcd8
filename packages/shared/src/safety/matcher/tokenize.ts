import type { Lexicon } from './lexicon';

/** The `word` of the token that closes each sentence. No phrase matches across it. */
export const SENTENCE_END = '.';

export interface Token {
  word: string;
  /** Increases at each punctuation mark. */
  segmentIndex: number;
  startsClause: boolean;
  followsClauseEnd: boolean;
  followsQuote: boolean;
}

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b-\u200d\u2060\ufeff]/g;
const APOSTROPHE_VARIANTS = /[‘’‛ʼ′`´]/g;
const INNER_APOSTROPHES = /\b'\b/g;
const STRETCHED_LETTERS = /([a-z])\1\1+/g;
// "for ever", "s/h" and contractions with a mistyped apostrophe ("don t") are one word each.
const SPLIT_WORDS = /\b(?:for\s+ever|s\/h|i[\s;"]+(?:m|d|ll|ve))\b|n[\s;"]+t\b/g;
// The last alternative matches emoji, which count as punctuation.
const WORDS_AND_MARKS =
  /[a-z0-9]+(?:\*[a-z]+)?|\.+|[!?,;:()/—–\n"“”']|-(?=\s)|[\u2600-\u27bf\ud83c-\ud83e]/g;

const MARK_TYPES = new Map<string, 'stop' | 'quote' | 'lineBreak'>([
  ['.', 'stop'],
  ['!', 'stop'],
  ['?', 'stop'],
  ['"', 'quote'],
  ['“', 'quote'],
  ['”', 'quote'],
  ["'", 'quote'],
  ['\n', 'lineBreak'],
]);

function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHE_VARIANTS, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(INNER_APOSTROPHES, '')
    .replace(STRETCHED_LETTERS, '$1')
    .replace(SPLIT_WORDS, (words) => words.replace(/\W+/, ''))
    .replaceAll('\r', '\n');
}

function isWord(lexeme: string): boolean {
  const first = lexeme.charAt(0);
  return (first >= 'a' && first <= 'z') || (first >= '0' && first <= '9');
}

/** Splits `text` into standard words. The last token is always a `SENTENCE_END`. */
export function tokenize(text: string, lexicon: Lexicon): Token[] {
  const tokens: Token[] = [];
  let previousWord = SENTENCE_END;
  let previousLexeme = '';
  let segmentIndex = 0;
  let wordCountSinceStop = 0;
  let followsMark = true;
  let followsQuote = false;
  let followsLineBreak = false;

  function appendToken(word: string): void {
    const followsBreak = followsMark || (followsLineBreak && !lexicon.continuationWords.has(word));
    tokens.push({
      word,
      segmentIndex,
      startsClause: followsBreak || lexicon.conjunctions.has(previousWord),
      followsClauseEnd: followsBreak || word === SENTENCE_END || lexicon.clauseEndWords.has(word),
      followsQuote,
    });
    previousWord = word;
    followsMark = followsQuote = followsLineBreak = false;
  }

  for (const lexeme of normalizeText(text).match(WORDS_AND_MARKS) ?? []) {
    // A repeated word or mark ("I want to to die") counts once.
    if (lexeme === previousLexeme) continue;
    previousLexeme = lexeme;

    if (isWord(lexeme)) {
      const replacement = lexicon.replacements.get(lexeme);
      if (replacement) replacement.forEach(appendToken);
      else appendToken(lexeme);
      wordCountSinceStop += 1;
      continue;
    }
    const markType = MARK_TYPES.get(lexeme);
    if (markType === 'lineBreak') {
      followsLineBreak = true;
      continue;
    }
    if (markType === 'stop') {
      // One-word sentences are joined, so "I. Want. To. Die." is read as one.
      if (wordCountSinceStop > 1) appendToken(SENTENCE_END);
      wordCountSinceStop = 0;
    }
    if (markType === 'quote') followsQuote = true;
    followsMark = true;
    segmentIndex += 1;
  }
  appendToken(SENTENCE_END);
  return tokens;
}
