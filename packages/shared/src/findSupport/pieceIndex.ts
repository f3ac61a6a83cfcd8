import MiniSearch from 'minisearch';

import { appendNgrams, createAnalyzer, replacePhrases, splitWords } from './analyzer';
import type { Piece } from './pieces';
import { createVocabulary } from './spelling';

const FIELD_BOOSTS = { title: 0.45, searchTerms: 1, wholePhrases: 0.5, text: 0.2 };
const TERM_SEPARATOR = ',';
/** A result that scores less than this share of the best result is dropped. */
const MIN_RELATIVE_SCORE = 0.3;

/** By the number of weak words in the term. */
const UNIGRAM_BOOSTS = [1, 0.15];
const NGRAM_BOOSTS = [1, 0.8, 0.45, 0.45];

type FieldName = keyof typeof FIELD_BOOSTS;

function getPieceText(piece: Piece): string {
  if (piece.kind === 'reading') return `${piece.summary} ${piece.loadDetails().body}`;
  return 'recognition' in piece ? `${piece.summary} ${piece.recognition}` : piece.summary;
}

export function createPieceIndex() {
  const { getTerm, isWeakTerm } = createAnalyzer();
  const vocabulary = createVocabulary();
  const termsByWord = new Map<string, string>();
  const piecesById = new Map<unknown, Piece>();
  const knownTerms = new Set<string>();
  // Fields and queries arrive already analyzed.
  const miniSearch = new MiniSearch<Record<FieldName | 'id', string>>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (text) => text.split(TERM_SEPARATOR),
    processTerm: (term) => term,
  });

  function registerWords(text: string, fieldName: FieldName): string[] {
    return splitWords(text)
      .map((word) => {
        const term = termsByWord.get(word) ?? getTerm(word);
        termsByWord.set(word, term);
        knownTerms.add(term);
        vocabulary.addWord(word, FIELD_BOOSTS[fieldName]);
        return term;
      })
      .filter(Boolean);
  }

  function addPiece(piece: Piece) {
    const phrases = replacePhrases(piece.loadDetails().searchTerms)
      .split(',')
      .map((phrase) => registerWords(phrase, 'searchTerms'));
    piecesById.set(piece.id, piece);
    miniSearch.add({
      id: piece.id,
      title: appendNgrams(registerWords(piece.title, 'title')).join(TERM_SEPARATOR),
      searchTerms: phrases.flatMap(appendNgrams).join(TERM_SEPARATOR),
      wholePhrases: phrases.map((terms) => terms.join(' ')).join(TERM_SEPARATOR),
      text: [...new Set(registerWords(getPieceText(piece), 'text'))].join(TERM_SEPARATOR),
    });
  }

  /** Corrects unknown words. The last one may be unfinished, so it is completed if possible. */
  function resolveWords(words: readonly string[]): string[] {
    return words.flatMap((word, index) => {
      if (knownTerms.has(getTerm(word))) return word;
      const completion = index === words.length - 1 ? vocabulary.findCompletion(word) : undefined;
      return completion ?? vocabulary.correctWord(word);
    });
  }

  function getTermBoost(term: string): number {
    const parts = term.split(' ');
    const boosts = parts.length === 1 ? UNIGRAM_BOOSTS : NGRAM_BOOSTS;
    return boosts[parts.filter(isWeakTerm).length] ?? 1;
  }

  /** Returns matching pieces by descending score. `getPieceBoost` multiplies each score. */
  function rankPieces(words: readonly string[], getPieceBoost: (piece: Piece) => number): Piece[] {
    const terms = new Set(appendNgrams(words.map(getTerm).filter(Boolean)));
    const matches = miniSearch
      .search([...terms].join(TERM_SEPARATOR), {
        boost: FIELD_BOOSTS,
        boostTerm: getTermBoost,
        // Low `k` and `b`: neither repeating a word nor listing many terms should move a piece much.
        bm25: { k: 0.8, b: 0.15, d: 0.2 },
      })
      .flatMap(({ id, score, queryTerms }) => {
        const piece = piecesById.get(id);
        // MiniSearch multiplies by the count of matched terms, which favors many weak matches.
        return piece ? { piece, score: (score / queryTerms.length) * getPieceBoost(piece) } : [];
      })
      .sort((left, right) => right.score - left.score);
    const minScore = (matches[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
    return matches.filter(({ score }) => score >= minScore).map(({ piece }) => piece);
  }

  return { addPiece, resolveWords, rankPieces };
}
