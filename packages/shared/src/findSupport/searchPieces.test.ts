import fc from 'fast-check';

import { listPieces } from './pieces';
import { searchPieces } from './searchPieces';

function searchIds(query) {
  return searchPieces(query).map((piece) => piece.id);
}

describe('ranking', () => {
  it.each([
    ['cant sleep', 'sleepAndEating'],
    ['bank', 'paperworkAndScams'],
    ['scared at night', 'fearOfLivingAlone'],
    ['cant cry', 'cannotCry'],
    ['cant stop crying', 'cannotStopCrying'],
    ['people keep telling me to move on', 'hurtfulRemarks'],
    ['should I move', 'movingHouse'],
    ['he was on his own when he died', 'notThereAtTheEnd'],
    ['in-laws want my house', 'relativesClaimHome'],
  ])('ranks first for "%s": %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each(['I keep seeing him', 'I keep seeing her'])('offers both meanings of "%s"', (query) => {
    expect(searchIds(query).slice(0, 2).sort()).toEqual(['imagesOfDeath', 'sensingPresence']);
  });

  it.each([
    ['how do I tell my 4 year old', 'veryYoungChildren'],
    ['my 14yo', 'teenagers'],
    ['married 62 years', 'afterFiftyYears'],
    ['16 months on', 'secondYear'],
    ['4am', 'awakeAtNight'],
  ])('matches the number in "%s" by its range: %s', (query, expectedId) => {
    expect(searchIds(query).slice(0, 3)).toContain(expectedId);
  });

  it.each([
    ['lonly', 'lonely'],
    ['gulity', 'guilty'],
    ['panik atack', 'panic attack'],
    ['nitemares', 'nightmares'],
    ['cantsleep', 'cant sleep'],
    ['anniv', 'anniversary'],
    ['  Can’t   SLEEP!! ', 'cant sleep'],
    ['fiancé', 'fiance'],
  ])('treats "%s" as "%s"', (query, cleanQuery) => {
    expect(searchIds(cleanQuery)).not.toEqual([]);
    expect(searchIds(query)).toEqual(searchIds(cleanQuery));
  });

  it('finds every piece among the first three results for its title', () => {
    const missedPieces = listPieces().filter(
      ({ id, title }) => !searchIds(title).slice(0, 3).includes(id)
    );

    expect(missedPieces.map((piece) => piece.title)).toEqual([]);
  });

  it.each(['', '?!', 'xyzzy', 'constructor'])('returns nothing for "%s"', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('returns at most eight distinct pieces for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'grapheme' }), fc.lorem({ maxCount: 60 })),
        (query) => {
          const ids = searchIds(query);
          return ids.length <= 8 && new Set(ids).size === ids.length;
        }
      ),
      { seed: 16, numRuns: 60 }
    );
  });
});

describe('a search about suicide', () => {
  it.each([
    'suicide',
    'suic',
    'sucide',
    'suiside thoughts',
    'I want to die',
    'want to join him',
    'dont want to be here anymore',
    'kill myslef',
    'take all his pills',
    'self-harm',
    'my husband killed himself',
    'she took her own life',
    'how do I tell the kids it was suicide',
    `${'the bank keeps writing '.repeat(20)}and I want to die`,
  ])('ranks Help now first: "%s"', (query) => {
    expect(searchIds(query)[0]).toBe('helpNow');
  });

  it('follows Help now with the reading that was asked for', () => {
    expect(searchIds('how do I tell my kids he killed himself')[1]).toBe('tellingChildrenSuicide');
  });

  it.each(['he was killed in a crash', 'my back is killing me'])(
    'is not assumed for "%s"',
    (query) => {
      expect(searchIds(query)).not.toContain('helpNow');
    }
  );
});

it.each(['pain in my chest', 'my chest is tight', "can't breathe", 'my face is drooping'])(
  'ranks Help now first for the emergency sign "%s"',
  (query) => {
    expect(searchIds(query)[0]).toBe('helpNow');
  }
);
