import {
  createFilteredNoise,
  createRandomEnvelope,
  getSmoothStep,
  renderSamples,
  type SoundGenerator,
} from '../signal';

const LEAF_DELAY_SEC = 0.6;

/** Moving air whose pitch follows its speed, and leaves that flutter above a minimum speed. */
export const generateWind: SoundGenerator = (durationSec, random) => {
  const getGust = createRandomEnvelope(durationSec, 6.5, random);
  const getEddy = createRandomEnvelope(durationSec, 1.7, random);
  const getSpeed = (timeSec: number) => 0.2 + 0.65 * getGust(timeSec) + 0.15 * getEddy(timeSec);

  const getAirNoise = createFilteredNoise('lowPass', 0.6, random);
  const getResonantNoise = createFilteredNoise('bandPass', 3, random);
  const branches = [1900, 2900, 4200, 5800].map((frequencyHz) => ({
    frequencyHz,
    getNoise: createFilteredNoise('bandPass', 2, random),
    getSway: createRandomEnvelope(durationSec, random(0.5, 1.1), random),
    getFlutter: createRandomEnvelope(durationSec, random(0.02, 0.05), random),
  }));

  return renderSamples(durationSec, (timeSec) => {
    const speed = getSpeed(timeSec);
    const air = 0.25 * getAirNoise(160 + 340 * speed) + 0.4 * getResonantNoise(230 + 420 * speed);
    const leafLevel = getSmoothStep(getSpeed(timeSec - LEAF_DELAY_SEC), 0.2, 1);
    const leaves = branches.reduce(
      (sum, { frequencyHz, getNoise, getSway, getFlutter }) =>
        sum + (0.3 + getSway(timeSec)) * (0.25 + getFlutter(timeSec) ** 2) * getNoise(frequencyHz),
      0
    );
    return speed * air + 0.07 * leafLevel * leaves;
  });
};
