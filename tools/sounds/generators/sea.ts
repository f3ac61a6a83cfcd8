import type { Random } from '../random';
import {
  addGrains,
  createFilteredNoise,
  createRandomEnvelope,
  getSmoothStep,
  renderSamples,
  type Envelope,
  type SoundGenerator,
} from '../signal';

interface Wave {
  breakSec: number;
  height: number;
}

function createWaves(durationSec: number, random: Random): Wave[] {
  const waves: Wave[] = [];
  for (let breakSec = 7; breakSec < durationSec - 6; breakSec += random(8.5, 12.5)) {
    waves.push({ breakSec, height: random(0.6, 1) });
  }
  return waves;
}

/** Sums one pulse per wave. Each peaks `delaySec` after its wave breaks. */
function createWaveEnvelope(
  waves: Wave[],
  { delaySec, riseSec, decaySec }: { delaySec: number; riseSec: number; decaySec: number }
): Envelope {
  return (timeSec) =>
    waves.reduce((level, { breakSec, height }) => {
      const offsetSec = timeSec - breakSec - delaySec;
      const decay = Math.exp(-Math.max(0, offsetSec) / decaySec);
      return level + height * getSmoothStep(offsetSec, -riseSec, 0) * decay;
    }, 0);
}

/** Each wave is a low swell, a break, hissing foam and a backwash over pebbles. */
export const generateSea: SoundGenerator = (durationSec, random) => {
  const waves = createWaves(durationSec, random);
  const getSwell = createWaveEnvelope(waves, { delaySec: -0.3, riseSec: 4, decaySec: 1.6 });
  const getBreak = createWaveEnvelope(waves, { delaySec: 0, riseSec: 1.9, decaySec: 1.9 });
  const getFoam = createWaveEnvelope(waves, { delaySec: 1.6, riseSec: 2.2, decaySec: 1.7 });
  const getBackwash = createWaveEnvelope(waves, { delaySec: 4.6, riseSec: 2.4, decaySec: 1 });
  const getTurbulence = createRandomEnvelope(durationSec, 0.11, random);

  const getSwellNoise = createFilteredNoise('lowPass', 0.6, random);
  const getBreakNoise = createFilteredNoise('lowPass', 0.6, random);
  const getFoamNoise = createFilteredNoise('bandPass', 0.9, random);
  const samples = renderSamples(durationSec, (timeSec) => {
    const swell = getSwell(timeSec);
    const breaking = getBreak(timeSec) * (0.85 + 0.3 * getTurbulence(timeSec));
    return (
      (0.09 + 0.35 * swell) * getSwellNoise(300 + 200 * swell) +
      0.25 * breaking * getBreakNoise(600 + 1300 * breaking) +
      0.05 * getFoam(timeSec) * getFoamNoise(3600)
    );
  });

  addGrains(samples, random, {
    maxRateHz: 500,
    getDensity: getBackwash,
    createGrain: () => ({
      amplitude: 0.03 * random(0.2, 1) ** 2,
      frequencyHz: random(1300, 4200),
      decaySec: random(0.0006, 0.002),
    }),
  });
  return samples;
};
