export interface Dialer {
  /** Never rejects. */
  canCall(): Promise<boolean>;
  /** Rejects when the dialer cannot be opened. */
  openDialer(phone: string): Promise<void>;
  /** Fills in body without sending it. Rejects when the messaging app cannot be opened. */
  openTextMessage(phone: string, body?: string): Promise<void>;
}
