import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile');

/** `relativePath` is relative to apps/mobile. */
export function writeAppFile(relativePath: string, content: string | Buffer): void {
  const filePath = path.join(APP_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/** With a `backgroundColor`, the PNG has no alpha channel. */
export function renderPng(svg: string, backgroundColor?: string): Promise<Buffer> {
  return sharp(Buffer.from(svg))
    .flatten(backgroundColor ? { background: backgroundColor } : false)
    .png({ compressionLevel: 9 })
    .toBuffer();
}
