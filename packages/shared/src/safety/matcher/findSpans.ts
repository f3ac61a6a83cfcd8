import { getBaseForms, type Lexicon } from './lexicon';
import type { PhraseTrie, TrieNode } from './phraseTrie';
import type { Span } from './spans';
import { SENTENCE_END, type Token } from './tokenize';

/** A linked list of the symbols that match from one token index. */
interface SymbolMatch {
  symbolId: number;
  end: number;
  next: SymbolMatch | undefined;
}

/** A gap never skips these: they end a phrase or reverse its meaning. */
const GAP_BARRIERS = new Set([SENTENCE_END, 'not', 'never', 'but']);

/**
 * Returns the matches of each phrase, keyed by its pattern. Tokens are visited from last to first,
 * so the word classes that a phrase continues with are already matched. Phrases have bounded
 * length, so the time is linear in the token count.
 */
export function findSpans(
  tokens: readonly Token[],
  { root, symbolIds, expandNode }: PhraseTrie,
  lexicon: Lexicon
): Map<string, Span[]> {
  const rootChildren = (root.branches ?? expandNode(root)).children;
  const spansByPattern = new Map<string, Span[]>();
  const matchesByIndex = tokens.map((): SymbolMatch | undefined => undefined);
  const isGapBarrier = tokens.map(({ word }) => GAP_BARRIERS.has(word));

  function addSymbol(symbolId: number | undefined, start: number, end: number): void {
    if (symbolId === undefined) return;
    for (let match = matchesByIndex[start]; match; match = match.next) {
      if (match.symbolId === symbolId && match.end === end) return;
    }
    matchesByIndex[start] = { symbolId, end, next: matchesByIndex[start] };
    const child = rootChildren?.get(symbolId);
    if (child) visitNode(child, start, end);
  }

  function addSpan(pattern: string, start: number, end: number): void {
    const spans = spansByPattern.get(pattern);
    if (spans) spans.push({ start, end });
    else spansByPattern.set(pattern, [{ start, end }]);
  }

  function visitNode(node: TrieNode, start: number, index: number): void {
    const { completions, children, childMask, gaps } = node.branches ?? expandNode(node);
    if (completions) {
      for (const { phrase, classId } of completions) {
        if (!phrase.isInternal) addSpan(phrase.pattern, start, index);
        addSymbol(classId, start, index);
      }
    }
    if (children) {
      for (let match = matchesByIndex[index]; match; match = match.next) {
        if ((childMask & (1 << match.symbolId)) === 0) continue;
        const child = children.get(match.symbolId);
        if (child) visitNode(child, start, match.end);
      }
    }
    if (gaps) {
      for (const { maxLength, child } of gaps) {
        for (let gapEnd = index; gapEnd <= index + maxLength; gapEnd += 1) {
          visitNode(child, start, gapEnd);
          if (isGapBarrier[gapEnd]) break;
        }
      }
    }
  }

  const symbolIdsByWord = new Map<string, number[]>();
  function getSymbolIds(word: string): number[] {
    let ids = symbolIdsByWord.get(word);
    if (!ids) {
      ids = [word, ...getBaseForms(word, lexicon)]
        .map((form) => symbolIds.get(form))
        .filter((id) => id !== undefined);
      symbolIdsByWord.set(word, ids);
    }
    return ids;
  }

  const [nameId, quoteId, endId, startId] = ['<name>', '<quote>', '<end>', '<start>'].map(
    (symbol) => symbolIds.get(symbol)
  );
  tokens.toReversed().forEach((token, offset) => {
    const index = tokens.length - 1 - offset;
    for (const symbolId of getSymbolIds(token.word)) addSymbol(symbolId, index, index + 1);
    if (token.canBeName) addSymbol(nameId, index, index + 1);
    // Zero-width symbols come last: a phrase that starts with one continues at the same index.
    if (token.followsQuote) addSymbol(quoteId, index, index);
    if (token.followsClauseEnd) addSymbol(endId, index, index);
    if (token.startsClause) addSymbol(startId, index, index);
  });
  return spansByPattern;
}
