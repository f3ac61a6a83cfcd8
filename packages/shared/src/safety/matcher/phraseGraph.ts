import type { Lexicon } from './lexicon';
import { normalizeText } from './tokenize';

export interface GraphNode {
  /** Successors by symbol: a word or a `<word-class>`. */
  edges: Map<string, GraphNode[]> | undefined;
  /** Successors after a `...` gap. */
  gapTargets: GraphNode[] | undefined;
  /** Labels of the phrase lists that have a phrase ending here. */
  labels: string[] | undefined;
}

export interface PhraseGraph {
  root: GraphNode;
  /** Every symbol that some phrase uses. */
  symbols: ReadonlySet<string>;
}

export type PhraseList = readonly [label: string, phrases: readonly string[]];

const GAP = '...';
const PHRASE_ELEMENTS = /\([^)]*\)|\[[^\]]*\]|\S+/g;

function createNode(): GraphNode {
  return { edges: undefined, gapTargets: undefined, labels: undefined };
}

/** Compiles `lists` into one acyclic automaton, in time linear in their total length. */
export function buildPhraseGraph(lists: readonly PhraseList[], lexicon: Lexicon): PhraseGraph {
  const root = createNode();
  const symbols = new Set<string>();
  // Phrases with equal leading elements share nodes, so a common word starts one traversal.
  const nodesByPrefix = new Map<string, GraphNode[]>();

  function addEdge(sources: readonly GraphNode[], symbol: string, target: GraphNode): void {
    symbols.add(symbol);
    for (const source of sources) {
      source.edges ??= new Map();
      const targets = source.edges.get(symbol);
      if (targets) targets.push(target);
      else source.edges.set(symbol, [target]);
    }
  }

  function addPath(sources: readonly GraphNode[], alternative: string, target: GraphNode): void {
    const path = alternative.split(' ').flatMap((word) => lexicon.replacements.get(word) ?? word);
    if (path.length === 0) throw new Error(`Phrase element "${alternative}" is a filler word`);
    let nodes = sources;
    path.forEach((symbol, index) => {
      const next = index === path.length - 1 ? target : createNode();
      addEdge(nodes, symbol, next);
      nodes = [next];
    });
  }

  /** Returns the nodes from which the element after `element` continues. */
  function addElement(sources: readonly GraphNode[], element: string): GraphNode[] {
    const target = createNode();
    if (element === GAP) {
      for (const source of sources) (source.gapTargets ??= []).push(target);
      return [target];
    }
    const isOptional = element.startsWith('[');
    const body = isOptional || element.startsWith('(') ? element.slice(1, -1) : element;
    for (const alternative of body.split('|')) addPath(sources, alternative, target);
    return isOptional ? [...sources, target] : [target];
  }

  for (const [label, phrases] of lists) {
    for (const phrase of phrases) {
      let nodes = [root];
      let prefix = '';
      for (const element of normalizeText(phrase).match(PHRASE_ELEMENTS) ?? []) {
        prefix += ` ${element}`;
        nodes = nodesByPrefix.get(prefix) ?? addElement(nodes, element);
        nodesByPrefix.set(prefix, nodes);
      }
      for (const node of nodes) (node.labels ??= []).push(label);
    }
  }
  return { root, symbols };
}
