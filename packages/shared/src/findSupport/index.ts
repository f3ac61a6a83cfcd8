export { getPiece, type Piece } from './pieces';
export { indexNextPieces, searchPieces } from './searchPieces';
export { listTopicSections } from './topicSections';
