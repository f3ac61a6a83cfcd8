import { spawnSync } from 'node:child_process';
import { SAMPLE_RATE, parsePcm, toAmplitude } from './pcm';

export interface Loudness {
  loudnessLufs: number;
  truePeakDbtp: number;
}

// Leaves headroom for inter-sample peaks and encoder overshoot.
const LIMITER_CEILING = toAmplitude(-4);
const BIT_RATE = '56k';
const PCM_FORMAT_ARGS = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const PCM_INPUT_ARGS = [...PCM_FORMAT_ARGS, '-i', 'pipe:0'];

function runFfmpeg(args: string[], input: Float32Array = new Float32Array()) {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-nostats', ...args], {
    input,
    maxBuffer: Infinity,
  });
  if (result.error) throw result.error;
  const stderr = result.stderr.toString();
  if (result.status !== 0) throw new Error(`ffmpeg exited with status ${result.status}: ${stderr}`);
  return { stdout: result.stdout, stderr };
}

/** Measures integrated loudness and true peak according to EBU R 128. */
export function measureLoudness(samples: Float32Array): Loudness {
  const { stderr } = runFfmpeg(
    [...PCM_INPUT_ARGS, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'],
    samples
  );
  const summary = /I:\s+(-?[\d.]+) LUFS.*Peak:\s+(-?[\d.]+) dBFS/s.exec(
    stderr.slice(stderr.lastIndexOf('Summary:'))
  );
  if (!summary) throw new Error(`No ebur128 summary in ffmpeg output: ${stderr}`);
  return { loudnessLufs: Number(summary[1]), truePeakDbtp: Number(summary[2]) };
}

/** Returns the gain in decibels that brings `samples` to `targetLufs`. */
export function calculateGainDb(samples: Float32Array, targetLufs: number): number {
  return targetLufs - measureLoudness(samples).loudnessLufs;
}

/** Amplifies `samples` by `gainDb` and writes mono AAC to `outputPath`. */
export function encodeAudio(samples: Float32Array, gainDb: number, outputPath: string): void {
  const outputArgs = [
    ['-af', `volume=${gainDb}dB,alimiter=limit=${LIMITER_CEILING}:level=false`],
    ['-c:a', 'aac'],
    ['-b:a', BIT_RATE],
    // With noise substitution or temporal noise shaping, this encoder adds occasional clicks.
    ['-aac_pns', '0'],
    ['-aac_tns', '0'],
    ['-movflags', '+faststart'],
    ['-fflags', '+bitexact'],
  ].flat();
  runFfmpeg([...PCM_INPUT_ARGS, ...outputArgs, '-y', outputPath], samples);
}

export function decodeAudio(inputPath: string): Float32Array {
  return parsePcm(runFfmpeg(['-i', inputPath, ...PCM_FORMAT_ARGS, 'pipe:1']).stdout);
}
