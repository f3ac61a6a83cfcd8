export interface KeepAwake {
  /** Not reference-counted: the last call wins. */
  setEnabled(isEnabled: boolean): void;
}
