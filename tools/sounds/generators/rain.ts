import {
  addGrains,
  createFilteredNoise,
  createRandomEnvelope,
  renderSamples,
  type SoundGenerator,
} from '../signal';

/** Distant rain as noise, under three layers of separate drops. */
export const generateRain: SoundGenerator = (durationSec, random) => {
  const getShower = createRandomEnvelope(durationSec, 13, random);
  const getGust = createRandomEnvelope(durationSec, 3.1, random);
  const getDensity = (timeSec: number) =>
    (0.3 + 0.55 * getShower(timeSec) + 0.15 * getGust(timeSec)) ** 2;

  const getDistantNoise = createFilteredNoise('lowPass', 0.5, random);
  const samples = renderSamples(durationSec, (timeSec) => {
    const density = getDensity(timeSec);
    return 0.13 * density * getDistantNoise(900 + 1400 * density);
  });

  // Fine drops on the ground.
  addGrains(samples, random, {
    maxRateHz: 1400,
    getDensity,
    createGrain: () => ({
      amplitude: 0.07 * random(0.2, 1) ** 3,
      frequencyHz: 1400 * 2 ** random(0, 2.2),
      decaySec: random(0.0004, 0.0014),
    }),
  });
  // Larger drops on leaves nearby.
  addGrains(samples, random, {
    maxRateHz: 70,
    getDensity,
    createGrain: () => ({
      amplitude: 0.13 * random(0.35, 1) ** 2,
      frequencyHz: 420 * 2 ** random(0, 2),
      decaySec: random(0.001, 0.003),
    }),
  });
  // Drips into a puddle. The trapped bubble rises in pitch.
  addGrains(samples, random, {
    maxRateHz: 2.5,
    getDensity,
    createGrain: () => ({
      amplitude: random(0.008, 0.03),
      frequencyHz: random(900, 2100),
      decaySec: random(0.006, 0.012),
      pitchRise: 0.09,
    }),
  });
  return samples;
};
