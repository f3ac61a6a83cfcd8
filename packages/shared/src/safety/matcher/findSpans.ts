import type { Lexicon } from './lexicon';
import { getBranches, type PhraseTrie, type TrieNode } from './phraseTrie';
import { SENTENCE_END, type Token } from './tokenize';

/** The tokens from `start` (inclusive) to `end` (exclusive). */
export interface Span {
  start: number;
  end: number;
}

/** A linked list of the symbols that match from one token index. */
interface SymbolMatch {
  symbol: string;
  end: number;
  next: SymbolMatch | undefined;
}

const MAX_GAP_LENGTH = 4;

/** A gap never skips a word that would reverse the meaning of the phrase. */
function canSkip(word: string | undefined): boolean {
  return word !== SENTENCE_END && word !== 'not' && word !== 'never' && word !== 'but';
}

/**
 * Returns the matches of each phrase list by label. Tokens are visited from last to first, so the
 * word classes that a phrase continues with are already matched. Phrases have bounded length,
 * so the time is linear in the token count.
 */
export function findSpans(
  tokens: readonly Token[],
  trie: PhraseTrie,
  lexicon: Lexicon
): Map<string, Span[]> {
  const rootChildren = getBranches(trie.root, lexicon).children;
  const spansByLabel = new Map<string, Span[]>();
  const matchesByIndex = tokens.map((): SymbolMatch | undefined => undefined);

  function addSymbol(symbol: string, start: number, end: number): void {
    matchesByIndex[start] = { symbol, end, next: matchesByIndex[start] };
    const child = rootChildren.get(symbol);
    if (child) visitNode(child, start, end);
  }

  function addSpan(label: string, start: number, end: number): void {
    for (let match = matchesByIndex[start]; match; match = match.next) {
      if (match.end === end && match.symbol === label) return;
    }
    const spans = spansByLabel.get(label);
    if (spans) spans.push({ start, end });
    else spansByLabel.set(label, [{ start, end }]);
    addSymbol(label, start, end);
  }

  function visitNode(node: TrieNode, start: number, index: number): void {
    const { labels, children, gapChild } = getBranches(node, lexicon);
    for (const label of labels) addSpan(label, start, index);
    if (children.size > 0) {
      for (let match = matchesByIndex[index]; match; match = match.next) {
        const child = children.get(match.symbol);
        if (child) visitNode(child, start, match.end);
      }
    }
    if (gapChild) {
      for (let gapEnd = index; gapEnd <= index + MAX_GAP_LENGTH; gapEnd += 1) {
        visitNode(gapChild, start, gapEnd);
        if (!canSkip(tokens[gapEnd]?.word)) break;
      }
    }
  }

  tokens.toReversed().forEach((token, offset) => {
    const index = tokens.length - 1 - offset;
    const baseForm = lexicon.baseForms.get(token.word);
    if (baseForm) addSymbol(baseForm, index, index + 1);
    if (trie.vocabulary.has(token.word)) addSymbol(token.word, index, index + 1);
    else if (!baseForm && token.word !== SENTENCE_END) addSymbol('<name>', index, index + 1);
    // Zero-width symbols come last: a phrase that starts with one continues at the same index.
    if (token.followsQuote) addSymbol('<quote>', index, index);
    if (token.followsClauseEnd) addSymbol('<end>', index, index);
    if (token.startsClause) addSymbol('<start>', index, index);
  });
  return spansByLabel;
}
