import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import type { RecordingTiming } from '../../../packages/shared/src/recordings';
import type { Loudness } from '../../audio/ffmpeg';
import { MANIFEST_PATH, TIMINGS_PATH } from './paths';

/** Hashes, timings and measurements of one encoded recording. */
export interface ManifestEntry extends RecordingTiming, Loudness {
  planHash: string;
  fileHash: string;
  speechRatio: number;
  /** The recognizer's unedited output. */
  transcript: string;
}

/** Keyed by audioAsset. */
export type Manifest = Record<string, ManifestEntry>;

async function writeJson(filepath: string, value: unknown): Promise<void> {
  const options = await resolveConfig(filepath);
  writeFileSync(filepath, await format(JSON.stringify(value), { ...options, filepath }));
}

export function readManifest(): Manifest {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Manifest;
}

/** Writes the manifest, and the subset of it that the app bundles. */
export async function writeManifest(manifest: Manifest): Promise<void> {
  const timings = Object.entries(manifest).map(
    ([audioAsset, { durationSec, segmentStartsSec }]) => [
      audioAsset,
      { durationSec, segmentStartsSec },
    ]
  );
  await writeJson(MANIFEST_PATH, manifest);
  await writeJson(TIMINGS_PATH, Object.fromEntries(timings));
}
