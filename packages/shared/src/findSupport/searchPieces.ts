import { foldForSearch } from '../rules/search';
import { mentionsSelfHarm } from '../safety';
import { replacePhrases, splitWords } from './analyzer';
import { createPieceIndex } from './pieceIndex';
import { getPiece, listPieces, type Piece } from './pieces';

const MAX_RESULT_COUNT = 8;
const MAX_RANKED_WORD_COUNT = 40;
const PIECES_PER_BATCH = 2;
/** Multiplies the score of a piece that presumes a suicide, by whether the query mentions one. */
const SUICIDE_PIECE_BOOSTS = { mentioned: 1.5, unmentioned: 0.6 };

/** Suicide or self-harm as a subject, whoever it concerns. mentionsSelfHarm covers only the writer. */
const SUICIDE_SUBJECT_PATTERN =
  /suicid|overdos|unaliv|self ?harm|\b(kill|top|hang|hung|shot|shoot|harm|hurt|cut)\w* (my|him|her|them|your) ?sel|\b(took|tak\w+|end\w*) (my|his|her|their|your) (own )?life|\b(tak|took|swallow)\w* all (\w+ ){0,3}(pills|tablets|med)/;

/** Signs that need an emergency call, and must not be answered only with a piece on panic. */
const EMERGENCY_SIGN_PATTERN =
  /\bchest (\w+ )?(pain|hurt|tight)|\b(pains?|tight\w*) (in my )?chest|\bcan ?(no)?t breath|\bdroop|\bslurr|\bfaint(ed|ing)/;

let searchState: { index: ReturnType<typeof createPieceIndex>; pendingPieces: Piece[] } | undefined;

function indexPendingPieces(maxCount: number) {
  searchState ??= { index: createPieceIndex(), pendingPieces: listPieces() };
  searchState.pendingPieces.splice(0, maxCount).forEach(searchState.index.addPiece);
  return searchState;
}

/** Builds a small part of the index ahead of the first search. Returns whether any part remains. */
export function indexNextPieces(): boolean {
  if (indexPendingPieces(PIECES_PER_BATCH).pendingPieces.length > 0) return true;
  // Compiles the phrase list, which would otherwise delay the first keystroke.
  mentionsSelfHarm('');
  return false;
}

function presumesSuicide(piece: Piece): boolean {
  return 'circumstanceIds' in piece && piece.circumstanceIds.every((id) => id === 'suicide');
}

/** Returns the pieces that best match `query`. Help now is first for suicide or an emergency. */
export function searchPieces(query: string): Piece[] {
  const { index } = indexPendingPieces(Infinity);
  const typedWords = splitWords(foldForSearch(query.replace(/\p{Pd}/gu, ' ')));
  const rankedText = replacePhrases(typedWords.slice(0, MAX_RANKED_WORD_COUNT).join(' '));
  const words = index.resolveWords(splitWords(rankedText));
  const typedAndResolvedText = [...typedWords, ...words].join(' ');
  const mentionsSuicide = SUICIDE_SUBJECT_PATTERN.test(typedAndResolvedText);
  const mentionsEmergencySign = EMERGENCY_SIGN_PATTERN.test(typedAndResolvedText);
  const suicideBoost = SUICIDE_PIECE_BOOSTS[mentionsSuicide ? 'mentioned' : 'unmentioned'];
  const matches = index.rankPieces(words, (piece) => (presumesSuicide(piece) ? suicideBoost : 1));
  const isAtRisk =
    matches[0]?.id === 'suicidalThoughts' || [query, words.join(' ')].some(mentionsSelfHarm);

  const urgentIds = [
    ...(isAtRisk || mentionsSuicide || mentionsEmergencySign ? ['helpNow'] : []),
    ...(isAtRisk ? ['suicidalThoughts'] : []),
  ];
  return [...new Set([...urgentIds.map(getPiece), ...matches])].slice(0, MAX_RESULT_COUNT);
}
