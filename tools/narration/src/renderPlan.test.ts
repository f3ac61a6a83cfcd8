import { hashJson } from '../../audio/hash';
import { createRenderPlan } from './renderPlan';

function createPlan({ audioAsset = 'lesson_example', text = 'Rest here.', pauseSec = 3 } = {}) {
  return createRenderPlan({ audioAsset, segments: [{ text, pauseSec }] });
}

describe('createRenderPlan', () => {
  it('splits a segment into sentences without quotation marks', () => {
    const plan = createPlan({ text: 'Say, "That is enough." Is it? Then rest.' });
    expect(plan.segments[0].sentences).toEqual(['Say, That is enough.', 'Is it?', 'Then rest.']);
  });

  it('applies the lexicon to whole words in any case', () => {
    const plan = createPlan({ text: 'Tuck in what is stuck.' });
    expect(plan.segments[0].sentences).toEqual(['[Tuck](/tʌk/) in what is stuck.']);
  });

  it('uses a lower speed for night practices', () => {
    expect(createPlan({ audioAsset: 'night_example' }).speed).toBeLessThan(createPlan().speed);
  });

  it.each([{ text: 'Rest there.' }, { pauseSec: 4 }])('has a different hash after %j', (edit) => {
    expect(hashJson(createPlan(edit))).not.toBe(hashJson(createPlan()));
  });

  it('throws for an unknown audioAsset prefix', () => {
    expect(() => createPlan({ audioAsset: 'song_example' })).toThrow('"song_example"');
  });
});
