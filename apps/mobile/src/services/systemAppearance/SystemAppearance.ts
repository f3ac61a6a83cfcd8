export interface SystemAppearance {
  /** Sets the scheme of what the system draws for the app: its navigation bar, dialogs and pickers. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
}
