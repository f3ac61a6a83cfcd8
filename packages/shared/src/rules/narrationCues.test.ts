import fc from 'fast-check';

import { listNarrationScripts } from '../content';
import { getRecordingTiming } from '../recordings';
import { createCaptionCues, createRegionCues, findActiveCue } from './narrationCues';

const SINGLE_SEGMENT_TIMING = { segmentStartsSec: [0], durationSec: 20 };

describe('createCaptionCues', () => {
  it.each([
    ['Rest here. Is it warm? Good.', ['Rest here.', 'Is it warm?', 'Good.']],
    ['Say "not today." "Later" is fine too.', ['Say "not today."', '"Later" is fine too.']],
    ['It is 3 a.m. again.', ['It is 3 a.m. again.']],
  ])('splits %j into sentences', (text, expected) => {
    const cues = createCaptionCues([{ text, pauseSec: 2 }], SINGLE_SEGMENT_TIMING);

    expect(cues.map((cue) => cue.text)).toEqual(expected);
  });

  it('splits a sentence longer than maxLength at its comma', () => {
    const segments = [
      { text: 'When you are ready, look for one thing that is blue.', pauseSec: 2 },
    ];

    expect(createCaptionCues(segments, SINGLE_SEGMENT_TIMING, 40)).toMatchObject([
      { text: 'When you are ready,' },
      { text: 'look for one thing that is blue.' },
    ]);
  });

  it("excludes the segment's pause from the speech time", () => {
    const cues = createCaptionCues([{ text: 'One. Two.', pauseSec: 12 }], SINGLE_SEGMENT_TIMING);

    expect(cues.map((cue) => cue.startSec)).toEqual([0, expect.closeTo(4)]);
  });

  it('returns ascending cues for every recording', () => {
    for (const { audioAsset, segments } of listNarrationScripts()) {
      const cues = createCaptionCues(segments, getRecordingTiming(audioAsset), 45);
      const startsSec = cues.map((cue) => cue.startSec);

      expect(startsSec).toEqual(startsSec.toSorted((first, second) => first - second));
    }
  });
});

describe('region cues', () => {
  const segments = [undefined, 'feet', 'feet', 'legs', undefined].map((region) => ({
    text: 'Rest.',
    pauseSec: 1,
    region,
  }));
  const cues = createRegionCues(segments, {
    segmentStartsSec: [0, 10, 20, 30, 40],
    durationSec: 50,
  });

  it('merges consecutive segments with the same region', () => {
    expect(cues).toEqual([
      { region: null, startSec: 0, endSec: 10 },
      { region: 'feet', startSec: 10, endSec: 30 },
      { region: 'legs', startSec: 30, endSec: 40 },
      { region: null, startSec: 40, endSec: 50 },
    ]);
  });

  it('finds the cue that contains any position', () => {
    const property = fc.property(fc.integer({ min: 0, max: 49 }), (positionSec) => {
      const { startSec, endSec } = findActiveCue(cues, positionSec);
      return startSec <= positionSec && positionSec < endSec;
    });

    fc.assert(property, { seed: 1 });
  });

  it('tolerates a seek that stops just before its cue', () => {
    expect(findActiveCue(cues, 29.95).region).toBe('legs');
  });
});
