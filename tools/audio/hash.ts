import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

export function hashJson(value: unknown): string {
  return hash('sha256', JSON.stringify(value));
}

export function hashFile(filePath: string): string {
  return hash('sha256', readFileSync(filePath));
}
