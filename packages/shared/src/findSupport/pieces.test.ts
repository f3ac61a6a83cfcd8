import { CIRCUMSTANCES, READINGS, TOPICS } from '../content';
import { STEPS } from '../content/lessons';
import { listPieces } from './pieces';
import { listTopicSections } from './topicSections';

const PIECES = listPieces();
const PIECE_IDS = PIECES.map((piece) => piece.id);

function listTopicPieces(topicId) {
  return listTopicSections(topicId).flatMap((section) => section.pieces);
}

it('gives each piece and topic a unique id', () => {
  const ids = [...PIECE_IDS, ...TOPICS.map((topic) => topic.id)];

  expect(ids).toEqual([...new Set(ids)]);
});

it('writes search terms in lower case, without apostrophes', () => {
  const invalidPieces = PIECES.filter(
    (piece) => !/^[a-z\d,\s]+$/.test(piece.loadDetails().searchTerms)
  );

  expect(invalidPieces.map((piece) => piece.id)).toEqual([]);
});

describe('topics', () => {
  it('lists every reading and practice under a topic', () => {
    const listedPieces = TOPICS.flatMap((topic) => listTopicPieces(topic.id));
    const unlistedPieces = PIECES.filter(
      (piece) => 'audioAsset' in piece && !listedPieces.includes(piece)
    );

    expect(unlistedPieces.map((piece) => piece.id)).toEqual([]);
  });

  it('lists 24 readings under Is this normal, once each', () => {
    expect(listTopicPieces('isThisNormal')).toHaveLength(24);
  });

  it('has a section for each circumstance', () => {
    expect(listTopicSections('circumstances').map((section) => section.title)).toEqual(
      CIRCUMSTANCES.map((circumstance) => circumstance.title)
    );
  });

  it.each(TOPICS)('repeats no artwork within $id', ({ id }) => {
    const artworks = [...new Set(listTopicPieces(id))].flatMap(
      (piece) => piece.scene?.artwork ?? []
    );

    expect(artworks).toEqual([...new Set(artworks)]);
  });
});

describe('readings', () => {
  it.each(READINGS)('$id leads to another piece besides Help now', ({ id, loadDetails }) => {
    expect(
      loadDetails().nextIds.filter((nextId) => nextId !== id && nextId !== 'helpNow')
    ).not.toEqual([]);
  });

  it('links only to existing pieces', () => {
    const nextIds = [...READINGS.map((reading) => reading.loadDetails()), ...STEPS].flatMap(
      (item) => item.nextIds ?? []
    );

    expect(nextIds.filter((id) => !PIECE_IDS.includes(id))).toEqual([]);
  });

  it.each(listTopicPieces('isThisNormal'))('$id says when to tell a doctor', ({ loadDetails }) => {
    expect(loadDetails().body).toMatch(/\bdoctor\b/);
  });

  describe.each(READINGS.filter((reading) => reading.circumstanceIds?.[0] === 'suicide'))(
    '$id',
    (reading) => {
      it('warns that it is about suicide', () => {
        expect(reading.contentWarning).toContain('suicide');
      });

      it('ends with Help now', () => {
        const { body, nextIds } = reading.loadDetails();

        expect(body.split('\n').at(-1)).toContain('Help now');
        expect(nextIds).toContain('helpNow');
      });
    }
  );
});
