import type { Lexicon } from './lexicon';

/** The `word` of the token that closes each sentence. No phrase matches across it. */
export const SENTENCE_END = '.';

export interface Token {
  word: string;
  canBeName: boolean;
  /** Increases at each punctuation mark and line break. */
  segmentIndex: number;
  startsClause: boolean;
  followsClauseEnd: boolean;
  followsQuote: boolean;
  opensQuotation: boolean;
}

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b-\u200d\u2060\ufeff]/g;
const APOSTROPHE_VARIANTS = /[‘’‛ʼ′`´]/g;
const INNER_APOSTROPHES = /\b'\b/g;
const QUOTATION_MARKS = /["'“]/g;
const OPENING_QUOTATION_MARKS = /(?<![\w,.!?])”\b/g;
const CLIPPED_ARTICLES = /\bt'\b/g;
const STRETCHED_LETTERS = /([a-z])\1\1+/g;
// "for ever", "s/h" and contractions with a mistyped apostrophe ("don t") are one word each.
const SPLIT_WORDS =
  /\b(?:for\s+ever|with\s+out|(?<=be )a\s+live|s\/h|i[\s;"]+(?:m|d|ll|ve))\b|n[\s;"]+t\b/g;
// Words may hold letters of any script, as names do. Emoji, the last alternative, are punctuation.
const WORDS_AND_MARKS =
  /[a-z0-9\u00df-\u1fff\u3040-\ud7a3]+(?:\*[a-z]+)?|\.+|[!?,;:()/—–\n“”]|-(?=\s)|[\u2600-\u27bf\ud83c-\ud83e]/g;

const MARK_TYPES = new Map<string, 'stop' | 'quote' | 'lineBreak'>([
  ['.', 'stop'],
  ['!', 'stop'],
  ['?', 'stop'],
  ['“', 'quote'],
  ['”', 'quote'],
  ['\n', 'lineBreak'],
]);

function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHE_VARIANTS, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(CLIPPED_ARTICLES, 'the ')
    .replace(INNER_APOSTROPHES, '')
    .replace(/\bwont(?=\s+to\b)/g, 'want')
    .replace(STRETCHED_LETTERS, '$1')
    .replace(SPLIT_WORDS, (words) => words.replace(/\W+/, ''))
    .replace(QUOTATION_MARKS, '”')
    .replace(OPENING_QUOTATION_MARKS, '“')
    .replaceAll('\r', '\n');
}

function isWord(lexeme: string): boolean {
  const first = lexeme.charAt(0);
  return (first >= 'a' && first <= '\u1fff') || /[0-9\u3040-\ud7a3]/.test(first);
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
  let opensQuotation = false;
  let followsLineBreak = false;

  function appendToken(word: string, canBeName = false): void {
    const followsBreak = followsMark || (followsLineBreak && !lexicon.continuationWords.has(word));
    tokens.push({
      word,
      canBeName,
      segmentIndex,
      startsClause: followsBreak || lexicon.conjunctions.has(previousWord),
      followsClauseEnd: followsBreak || word === SENTENCE_END || lexicon.clauseEndWords.has(word),
      followsQuote,
      opensQuotation,
    });
    previousWord = word;
    followsMark = followsQuote = opensQuotation = followsLineBreak = false;
  }

  for (const lexeme of normalizeText(text).match(WORDS_AND_MARKS) ?? []) {
    // A repeated word or mark ("I want to to die") counts once, but "not not" is a double negative.
    if (lexeme === previousLexeme && lexeme !== 'not') continue;
    previousLexeme = lexeme;

    if (isWord(lexeme)) {
      const replacement = lexicon.replacements.get(lexeme);
      const canBeName = !lexicon.nonNames.has(lexeme);
      if (!replacement) appendToken(lexeme, canBeName);
      else for (const word of replacement) appendToken(word, canBeName && replacement.length === 1);
      wordCountSinceStop += 1;
      continue;
    }
    const markType = MARK_TYPES.get(lexeme);
    if (markType === 'lineBreak') {
      followsLineBreak = true;
      segmentIndex += 1;
      continue;
    }
    if (markType === 'stop') {
      // One-word sentences are joined, so "I. Want. To. Die." is read as one.
      if (wordCountSinceStop > 1) appendToken(SENTENCE_END);
      wordCountSinceStop = 0;
    }
    if (markType === 'quote') followsQuote = true;
    opensQuotation = lexeme === '“';
    followsMark = true;
    segmentIndex += 1;
  }
  appendToken(SENTENCE_END);
  return tokens;
}
