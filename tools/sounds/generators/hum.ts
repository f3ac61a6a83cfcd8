import {
  createFilteredNoise,
  createRandomEnvelope,
  renderSamples,
  type SoundGenerator,
} from '../signal';

const FUNDAMENTAL_HZ = 98;
// A phone's speaker reproduces little below 300 Hz, so the upper harmonics carry the pitch there.
const HARMONIC_AMPLITUDES = [0.8, 1, 0.7, 0.55, 0.2, 0.22, 0.04, 0.06];
const SWELL_PERIOD_SEC = 12;

/** Harmonics of one note. Each beats slowly against a slightly detuned copy. */
export const generateHum: SoundGenerator = (durationSec, random) => {
  const partials = HARMONIC_AMPLITUDES.flatMap((amplitude, index) => {
    const frequencyHz = FUNDAMENTAL_HZ * (index + 1);
    return [
      { amplitude, frequencyHz, phase: random(0, 1) },
      { amplitude: 0.3 * amplitude, frequencyHz: frequencyHz + random(0.04, 0.16), phase: 0 },
    ];
  });
  const getDrift = createRandomEnvelope(durationSec, 19, random);
  const getAirNoise = createFilteredNoise('lowPass', 0.6, random);

  return renderSamples(durationSec, (timeSec) => {
    const tone = partials.reduce(
      (sum, { amplitude, frequencyHz, phase }) =>
        sum + amplitude * Math.sin(2 * Math.PI * (frequencyHz * timeSec + phase)),
      0
    );
    const swell = Math.sin((Math.PI * timeSec) / SWELL_PERIOD_SEC) ** 2;
    const level = 0.35 + 0.45 * swell + 0.2 * getDrift(timeSec);
    return level * (0.04 * tone + 0.04 * getAirNoise(380));
  });
};
