/** One meaning and the ways of saying it. docs/safety.md explains the phrase notation. */
export interface Rule {
  meaning: string;
  phrases: readonly string[];
  /** If set, a phrase counts only when one of these occurs nearby. */
  near?: readonly string[];
  /** A phrase does not count when one of these occurs nearby. */
  unlessNear?: readonly string[];
  /** Like `unlessNear`, but limited to the sentence of the phrase. */
  unlessInSentence?: readonly string[];
}

/** A rule that counts only together with others. */
export interface Sign extends Rule {
  weight: number;
}

export type WordClasses = Readonly<Record<string, readonly string[]>>;
