import type { Lexicon } from './lexicon';
import { normalizeText } from './tokenize';

/** The part of a phrase that is still to be matched, and the label of the list it belongs to. */
interface PhraseSuffix {
  label: string;
  elements: readonly string[];
}

interface Branches {
  /** Children by symbol: a word or a `<word-class>`. */
  children: Map<string, TrieNode>;
  /** The child after a `...` gap. */
  gapChild: TrieNode | undefined;
  /** Labels of the phrases that end here. */
  labels: string[];
}

export interface TrieNode {
  suffixes: PhraseSuffix[];
  branches: Branches | undefined;
}

export interface PhraseTrie {
  root: TrieNode;
  /** Every word that some phrase uses. */
  vocabulary: ReadonlySet<string>;
}

export type PhraseList = readonly [label: string, phrases: readonly string[]];

const GAP = '...';
const PHRASE_ELEMENTS = /\([^)]*\)|\[[^\]]*\]|\S+/g;

function createNode(): TrieNode {
  return { suffixes: [], branches: undefined };
}

function addSuffix(branches: Branches, { label, elements }: PhraseSuffix, lexicon: Lexicon): void {
  const element = elements[0];
  if (element === undefined) {
    branches.labels.push(label);
    return;
  }
  const remainder = { label, elements: elements.slice(1) };
  if (element === GAP) {
    branches.gapChild ??= createNode();
    branches.gapChild.suffixes.push(remainder);
    return;
  }
  const isOptional = element.startsWith('[');
  if (isOptional) addSuffix(branches, remainder, lexicon);

  const body = isOptional || element.startsWith('(') ? element.slice(1, -1) : element;
  for (const alternative of body.split('|')) {
    const symbols = alternative
      .split(' ')
      .flatMap((word) => lexicon.replacements.get(word) ?? word);
    const firstSymbol = symbols.shift();
    if (firstSymbol === undefined) {
      // `alternative` holds only filler words, which the tokenizer skips too.
      addSuffix(branches, remainder, lexicon);
      continue;
    }
    const child = branches.children.get(firstSymbol) ?? createNode();
    child.suffixes.push({ label, elements: symbols.concat(remainder.elements) });
    branches.children.set(firstSymbol, child);
  }
}

/** Expands `node` on its first visit. The whole trie would hold every combination of alternatives. */
export function getBranches(node: TrieNode, lexicon: Lexicon): Branches {
  if (!node.branches) {
    node.branches = { children: new Map(), gapChild: undefined, labels: [] };
    for (const suffix of node.suffixes) addSuffix(node.branches, suffix, lexicon);
  }
  return node.branches;
}

export function createPhraseTrie(lists: readonly PhraseList[]): PhraseTrie {
  const root = createNode();
  const vocabulary = new Set<string>();
  for (const [label, phrases] of lists) {
    const source = normalizeText(phrases.join('\n'));
    for (const word of source.match(/[a-z0-9]+/g) ?? []) vocabulary.add(word);
    for (const phrase of source.split('\n')) {
      root.suffixes.push({ label, elements: phrase.match(PHRASE_ELEMENTS) ?? [] });
    }
  }
  return { root, vocabulary };
}
