import type { Html } from '../../packages/shared/src';

/** The unit that a reviewer comments on. */
export interface Entry {
  /** Unique in the pack, and derived from ids so that rewording or reordering keeps it. */
  reference: string;
  title: string;
  blocks: readonly (Html | null)[];
}

export interface Section {
  title: string;
  entries: readonly Entry[];
}

export interface Chapter {
  /** The file name, without its extension. */
  id: string;
  title: string;
  summary: string;
  sections: readonly Section[];
}
