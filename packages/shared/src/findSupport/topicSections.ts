import { CIRCUMSTANCES, TOPICS, type TopicId } from '../content';
import { listPieces, type Piece } from './pieces';

interface TopicSection {
  title: string;
  pieces: Piece[];
}

interface SectionRule {
  title: string;
  includesPiece: (piece: Piece) => boolean;
}

function listSectionRules(topicId: TopicId): SectionRule[] {
  if (topicId === 'circumstances') {
    return CIRCUMSTANCES.map(({ id, title }) => ({
      title,
      includesPiece: (piece) => 'circumstanceIds' in piece && piece.circumstanceIds.includes(id),
    }));
  }
  if (topicId === 'isThisNormal') {
    // Each reading is listed once, under the first of its other topics.
    return TOPICS.map(({ id, title }) => ({
      title,
      includesPiece: (piece) => piece.topicIds.find((otherId) => otherId !== topicId) === id,
    }));
  }
  return [
    { title: 'Read or listen', includesPiece: ({ kind }) => kind === 'reading' },
    { title: 'Guided practices', includesPiece: ({ kind }) => kind === 'practice' },
    { title: 'Write about it', includesPiece: ({ kind }) => kind === 'prompt' },
    {
      title: 'More that can help',
      includesPiece: ({ kind }) => kind === 'tool' || kind === 'lesson',
    },
  ];
}

/** Returns the non-empty sections of a topic's page, in display order. */
export function listTopicSections(topicId: TopicId): TopicSection[] {
  const pieces = listPieces().filter((piece) => piece.topicIds.some((id) => id === topicId));
  return listSectionRules(topicId)
    .map(({ title, includesPiece }) => ({ title, pieces: pieces.filter(includesPiece) }))
    .filter((section) => section.pieces.length > 0);
}
