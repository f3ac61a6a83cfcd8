import fc from 'fast-check';
import { measureWordErrors } from './wordErrors';

describe('measureWordErrors', () => {
  it.each([
    ['substitution', 'feel the door', 'floor -> door'],
    ['deletion', 'feel floor', 'the -> (none)'],
    ['insertion', 'feel the cold floor', '(none) -> cold'],
  ])('counts a %s', (_editType, transcript, expectedError) => {
    expect(measureWordErrors('Feel the floor.', transcript)).toEqual({
      wordErrorRate: 1 / 3,
      wordErrors: [expectedError],
    });
  });

  it('ignores case, punctuation and spelling variants', () => {
    expect(measureWordErrors('Don’t name the colour.', "don't name, the Color").wordErrors).toEqual(
      []
    );
  });

  it('counts every word as an error when the transcript is empty', () => {
    expect(measureWordErrors('Feel the floor.', '').wordErrorRate).toBe(1);
  });

  it('reports exactly one error per omitted word', () => {
    const words = 'you can stop when you want and you can start again'.split(' ');
    fc.assert(
      fc.property(fc.subarray(words), (spokenWords) => {
        const { wordErrors } = measureWordErrors(words.join(' '), spokenWords.join(' '));
        expect(wordErrors).toHaveLength(words.length - spokenWords.length);
      }),
      { seed: 1 }
    );
  });
});
