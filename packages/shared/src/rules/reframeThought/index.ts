import { mentionsSelfHarm } from '../../safety';
import { classifyFirstWord } from './classifyFirstWord';
import { isClause } from './isClause';

const PREFIX = 'I am noticing the thought';

const TYPED_PREFIX_PATTERN =
  /^(?:i(?:(?: am|['’]?m| keep) (?:noticing|having)| notice| have) the thought\b(?: that\b(?!['’]))?[ :,.…]*)+/i;

const AUXILIARY =
  "(?:am|is|are|was|were|do|does|did|have|has|had|can|could|will|won|would|should)(?:n?['’]?t)?";

/** Also matches a question without its mark. One that opens with a verb is not a clause anyway. */
const QUESTION_PATTERN = new RegExp(
  [
    '\\?',
    `^(?:why|how|who|what if|what['’]?s|(?:what|when|where) ${AUXILIARY})\\b`,
    `\\b(?:why|how|what|when|where) ${AUXILIARY} (?:i|you|he|she|we|they)\\b`,
    '\\b(?:could|should|would) (?:i|he|she|we|they) (?:be|have|still)\\b',
  ].join('|'),
  'i'
);

/** Returns null for a question, a fragment or a doubtful case. */
function toEmbeddedClause(thought: string, partnerName: string | null): string | null {
  if (QUESTION_PATTERN.test(thought) || !isClause(thought)) return null;
  switch (classifyFirstWord(thought, partnerName)) {
    case 'ordinary':
      return thought.charAt(0).toLowerCase() + thought.slice(1);
    case 'fixedCase':
      return thought.replace(/^i(?=[ '’])/, 'I');
    case 'unknown':
      return null;
  }
}

/**
 * Restyles text as "I am noticing the thought that…". What cannot safely follow "that" follows a
 * colon, as written. Text that mentions self-harm is unchanged.
 */
export function reframeThought(text: string, partnerName: string | null = null): string {
  if (mentionsSelfHarm(text)) return text;

  const thought = text.replace(/\s+/g, ' ').trim().replace(TYPED_PREFIX_PATTERN, '');
  if (thought === '') return PREFIX;
  const clause = toEmbeddedClause(thought, partnerName);
  return clause === null ? `${PREFIX}: ${thought}` : `${PREFIX} that ${clause}`;
}
