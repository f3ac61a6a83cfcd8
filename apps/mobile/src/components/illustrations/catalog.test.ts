import { getPiece, listTopicSections, READINGS, TOPICS } from '@linden/shared';

import { getIllustration } from './catalog';

/** Tools and prompts have an icon and no artwork. */
function listRepeatedArtworks(coverId, pieces) {
  const pieceIds = pieces
    .filter(({ kind }) => !['tool', 'prompt'].includes(kind))
    .map(({ id }) => id);
  const artworks = [...new Set([coverId, ...pieceIds])].map((id) => getIllustration(id).artwork);
  return artworks.filter((artwork, index) => artworks.indexOf(artwork) !== index);
}

test.each(TOPICS)('the page of the topic $id repeats no artwork', ({ id }) => {
  const pieces = listTopicSections(id).flatMap((section) => section.pieces);

  expect(listRepeatedArtworks(id, pieces)).toEqual([]);
});

test.each(READINGS)('the page of the reading $id repeats no artwork', ({ id, loadDetails }) => {
  expect(listRepeatedArtworks(id, loadDetails().nextIds.map(getPiece))).toEqual([]);
});
