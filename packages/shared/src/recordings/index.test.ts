import { listNarrationScripts } from '../content';
import { getRecordingTiming } from '.';

describe('getRecordingTiming', () => {
  it.each(listNarrationScripts())('returns one offset per segment of $audioAsset', (script) => {
    expect(getRecordingTiming(script.audioAsset).segmentStartsSec).toHaveLength(
      script.segments.length
    );
  });

  it.each(['missing_asset', 'constructor'])(
    'throws for the unknown audioAsset %s',
    (audioAsset) => {
      expect(() => getRecordingTiming(audioAsset)).toThrow(`"${audioAsset}"`);
    }
  );
});
