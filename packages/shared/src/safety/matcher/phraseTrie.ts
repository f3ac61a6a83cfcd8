interface Phrase {
  pattern: string;
  /** The word class through which other phrases refer to this one. */
  className?: string;
  /** Set when only other phrases need the matches, so that no spans are collected. */
  isInternal?: boolean;
}

/** The part of a phrase that is still to be matched. */
interface PhraseSuffix {
  phrase: Phrase;
  /** Empty, or elements that are each followed by one space. */
  text: string;
}

interface Branches {
  /** Children by symbol ID. A symbol is a word or a `<word-class>`. */
  children: Map<number, TrieNode> | undefined;
  /** Has bit `symbolId % 32` set for each child, which rules out most symbols without a lookup. */
  childMask: number;
  gaps: { maxLength: number; child: TrieNode }[] | undefined;
  /** The phrases that end here. */
  completions: { phrase: Phrase; classId: number | undefined }[] | undefined;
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

const GAP = '... ';
const WORDS_PER_GAP = 4;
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
export function createPhraseTrie(phrases: readonly Phrase[]): PhraseTrie {
  const root = createNode();
  const symbolIds = new Map<string, number>();

  function internSymbol(symbol: string): number {
    const existingId = symbolIds.get(symbol);
    if (existingId !== undefined) return existingId;
    symbolIds.set(symbol, symbolIds.size);
    return symbolIds.size - 1;
  }

  function addCompletion(branches: Branches, phrase: Phrase): void {
    branches.completions ??= [];
    if (branches.completions.some((completion) => completion.phrase === phrase)) return;
    const classId = phrase.className === undefined ? undefined : internSymbol(phrase.className);
    branches.completions.push({ phrase, classId });
  }

  function addSuffix(branches: Branches, phrase: Phrase, text: string): void {
    if (text === '') {
      addCompletion(branches, phrase);
    } else if (text[0] === '(' || text[0] === '[') {
      const isOptional = text[0] === '[';
      const groupEnd = text.indexOf(isOptional ? ']' : ')');
      const remainder = text.slice(groupEnd + 2);
      if (isOptional) addSuffix(branches, phrase, remainder);
      for (const alternative of text.slice(1, groupEnd).split('|')) {
        addSuffix(branches, phrase, `${alternative} ${remainder}`);
      }
    } else if (text[0] === '.') {
      let gapCount = 1;
      while (text.startsWith(GAP, gapCount * GAP.length)) gapCount += 1;
      const child = getGapChild(branches, gapCount * WORDS_PER_GAP);
      child.suffixes.push({ phrase, text: text.slice(gapCount * GAP.length) });
    } else {
      const symbolEnd = text.indexOf(' ');
      const child = getChild(branches, internSymbol(text.slice(0, symbolEnd)));
      child.suffixes.push({ phrase, text: text.slice(symbolEnd + 1) });
    }
  }

  function expandNode(node: TrieNode): Branches {
    const branches: Branches = {
      children: undefined,
      childMask: 0,
      gaps: undefined,
      completions: undefined,
    };
    for (const { phrase, text } of node.suffixes) addSuffix(branches, phrase, text);
    node.branches = branches;
    node.suffixes = [];
    return branches;
  }

  for (const phrase of phrases) {
    root.suffixes.push({ phrase, text: `${phrase.pattern.toLowerCase()} ` });
  }
  const allText = root.suffixes.map(({ text }) => text).join('');
  new Set(allText.match(SYMBOLS)).forEach(internSymbol);
  return { root, symbolIds, expandNode };
}
