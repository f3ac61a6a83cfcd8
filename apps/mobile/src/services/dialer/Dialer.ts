export interface Dialer {
  /** Never rejects. */
  canCall(): Promise<boolean>;
  /** Rejects when the dialer cannot be opened. */
  openDialer(phone: string): Promise<void>;
  /** Rejects when the messaging app cannot be opened. */
  openTextMessage(phone: string): Promise<void>;
}
