/** Unique across devices, but not secret: Hermes has no crypto.getRandomValues. */
export function createRecordId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
