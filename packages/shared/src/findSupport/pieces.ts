import { LESSONS, PRACTICES, READINGS, type Lesson, type Practice, type Reading } from '../content';
import { TOOLS, type Tool } from '../content/tools';
import { TOPIC_PROMPTS, type TopicPrompt } from '../content/topicPrompts';

/** Anything that Find support lists. Ids are unique across kinds. */
export type Piece = Reading | Practice | Tool | TopicPrompt | Lesson;

export function listPieces(): Piece[] {
  return [...READINGS, ...PRACTICES, ...TOOLS, ...TOPIC_PROMPTS, ...LESSONS];
}

export function getPiece(id: string): Piece {
  const piece = listPieces().find((candidate) => candidate.id === id);
  if (!piece) throw new Error(`Unknown piece id: ${id}`);
  return piece;
}
