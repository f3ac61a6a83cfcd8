/** The entries of the menu on the app's icon. */
export type Shortcut = 'CalmNow' | 'HelpNow';

export interface Shortcuts {
  /**
   * Reports each chosen shortcut exactly once, including the one that launched the app.
   * Returns a function that unsubscribes.
   */
  subscribe(listener: (shortcut: Shortcut) => void): () => void;
}
