import type { Lexicon } from './lexicon';
import { normalizeText } from './tokenize';

/** Phrases that are matched together. With a `className`, other phrases can refer to them. */
export interface PhraseList {
  phrases: readonly string[];
  className?: string;
}

/** The part of a phrase that is still to be matched. */
interface PhraseSuffix {
  list: PhraseList;
  elements: readonly string[];
}

interface Branches {
  /** Children by symbol ID. A symbol is a word or a `<word-class>`. */
  children: Map<number, TrieNode> | undefined;
  /** Has bit `symbolId % 32` set for each child, which rules out most symbols without a lookup. */
  childMask: number;
  gaps: { maxLength: number; child: TrieNode }[] | undefined;
  /** The lists that have a phrase ending here. */
  completions: { list: PhraseList; classId: number | undefined }[] | undefined;
}

export interface TrieNode {
  suffixes: PhraseSuffix[];
  branches: Branches | undefined;
}

export interface PhraseTrie {
  root: TrieNode;
  /** The ID of every word and word class that some phrase uses. */
  symbolIds: ReadonlyMap<string, number>;
  /** Computes and stores `node.branches`. */
  expandNode: (node: TrieNode) => Branches;
}

const WORDS_PER_GAP = 4;
const PHRASE_ELEMENTS = /\([^)]*\)|\[[^\]]*\]|\.\.\.(?: \.\.\.)*|\S+/g;
const SYMBOLS = /<[a-z-]+>|[a-z0-9]+/g;

function createNode(): TrieNode {
  return { suffixes: [], branches: undefined };
}

function getGapChild(branches: Branches, maxLength: number): TrieNode {
  branches.gaps ??= [];
  const existingGap = branches.gaps.find((gap) => gap.maxLength === maxLength);
  if (existingGap) return existingGap.child;
  const child = createNode();
  branches.gaps.push({ maxLength, child });
  return child;
}

function getChild(branches: Branches, symbolId: number): TrieNode {
  branches.children ??= new Map();
  const child = branches.children.get(symbolId) ?? createNode();
  branches.children.set(symbolId, child);
  branches.childMask |= 1 << symbolId;
  return child;
}

/**
 * Creates a trie whose nodes expand on their first visit. Expanded in full, it would hold every
 * combination of every phrase's alternatives.
 */
export function createPhraseTrie(lists: readonly PhraseList[], lexicon: Lexicon): PhraseTrie {
  const root = createNode();
  const symbolIds = new Map<string, number>();

  function internSymbol(symbol: string): number {
    const symbolId = symbolIds.get(symbol) ?? symbolIds.size;
    symbolIds.set(symbol, symbolId);
    return symbolId;
  }

  function addCompletion(branches: Branches, list: PhraseList): void {
    branches.completions ??= [];
    if (branches.completions.some((completion) => completion.list === list)) return;
    const classId = list.className === undefined ? undefined : internSymbol(list.className);
    branches.completions.push({ list, classId });
  }

  function addSuffix(branches: Branches, { list, elements }: PhraseSuffix): void {
    const element = elements[0];
    if (element === undefined) {
      addCompletion(branches, list);
      return;
    }
    const remainder = { list, elements: elements.slice(1) };
    if (element.startsWith('...')) {
      getGapChild(branches, element.split(' ').length * WORDS_PER_GAP).suffixes.push(remainder);
      return;
    }
    const isOptional = element.startsWith('[');
    if (isOptional) addSuffix(branches, remainder);

    const body = isOptional || element.startsWith('(') ? element.slice(1, -1) : element;
    for (const alternative of body.split('|')) {
      const symbols = alternative
        .split(' ')
        .flatMap((word) => lexicon.replacements.get(word) ?? word);
      const firstSymbol = symbols.shift();
      if (firstSymbol === undefined) continue;
      const child = getChild(branches, internSymbol(firstSymbol));
      child.suffixes.push({ list, elements: symbols.concat(remainder.elements) });
    }
  }

  function expandNode(node: TrieNode): Branches {
    const branches: Branches = {
      children: undefined,
      childMask: 0,
      gaps: undefined,
      completions: undefined,
    };
    for (const suffix of node.suffixes) addSuffix(branches, suffix);
    node.branches = branches;
    node.suffixes = [];
    return branches;
  }

  for (const list of lists) {
    const source = normalizeText(list.phrases.join('\n'));
    source.match(SYMBOLS)?.forEach(internSymbol);
    for (const phrase of source.split('\n')) {
      root.suffixes.push({ list, elements: phrase.match(PHRASE_ELEMENTS) ?? [] });
    }
  }
  return { root, symbolIds, expandNode };
}
