import { existsSync, rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { listNarrationScripts, type NarrationScript } from '../../../packages/shared/src/content';
import { getAudioPath } from '../../audio/audioPaths';
import { hashFile, hashJson } from '../../audio/hash';
import { readManifest, writeManifest, type Manifest, type ManifestEntry } from './manifest';
import { CACHE_DIRECTORY } from './paths';
import { createRenderPlan, type RenderPlan } from './renderPlan';
import { renderRecording } from './renderRecording';
import { measureWordErrors } from './wordErrors';

const NARRATION_SCRIPTS = listNarrationScripts();

/** Deletes the recordings that no longer have a script, and returns the remaining entries. */
function pruneRecordings(manifest: Manifest): Manifest {
  const remaining: Manifest = {};
  for (const [audioAsset, entry] of Object.entries(manifest)) {
    if (NARRATION_SCRIPTS.some((script) => script.audioAsset === audioAsset)) {
      remaining[audioAsset] = entry;
    } else {
      rmSync(getAudioPath(audioAsset), { force: true });
    }
  }
  return remaining;
}

function isUpToDate(entry: ManifestEntry, plan: RenderPlan, audioPath: string): boolean {
  return (
    entry.planHash === hashJson(plan) &&
    existsSync(audioPath) &&
    entry.fileHash === hashFile(audioPath)
  );
}

function formatReport(script: NarrationScript, entry: ManifestEntry): string {
  const scriptText = script.segments.map((segment) => segment.text).join(' ');
  const { wordErrorRate, wordErrors } = measureWordErrors(scriptText, entry.transcript);
  const measurements = [
    `${entry.durationSec} s`,
    `${entry.loudnessLufs} LUFS`,
    `${entry.truePeakDbtp} dBTP`,
    `${(entry.speechRatio * 100).toFixed(0)}% speech`,
    `${(wordErrorRate * 100).toFixed(1)}% word errors`,
  ];
  return `${script.audioAsset}: ${measurements.join(', ')} [${wordErrors.join(', ')}]\n`;
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { all: { type: 'boolean' } } });
  if (options.all) rmSync(CACHE_DIRECTORY, { recursive: true, force: true });

  const manifest = pruneRecordings(readManifest());
  await writeManifest(manifest);

  for (const script of NARRATION_SCRIPTS) {
    const plan = createRenderPlan(script);
    const audioPath = getAudioPath(script.audioAsset);
    let entry = manifest[script.audioAsset];
    if (options.all || !entry || !isUpToDate(entry, plan, audioPath)) {
      entry = renderRecording(plan, audioPath);
      manifest[script.audioAsset] = entry;
      // Saved after each recording, so that an interrupted run can resume.
      await writeManifest(manifest);
    }
    process.stdout.write(formatReport(script, entry));
  }
}

void main();
