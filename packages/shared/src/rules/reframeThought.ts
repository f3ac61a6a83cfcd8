import { mentionsSelfHarm } from '../safety';

const PREFIX = 'I am noticing the thought';

const TYPED_PREFIX_PATTERN =
  /^(?:i(?: am|['’]?m) (?:noticing|having) the thought\b(?: that\b(?!['’]))?[ :,.…]*)+/i;

/** Includes hyphens and "n't", so that "So-yeon" is not read as "So", nor "Don't" as "Don". */
const FIRST_WORD_PATTERN = /^[\p{L}\p{M}-]+(?:['’]t\b)?/u;

/** Words that are also common names, such as Will, May and Hope, are left out. */
const COMMON_OPENERS = new Set(
  `it its he hes she shes we they you my his her our their your me
  this that thats these those there theres here a an the
  if when what how where who whatever because since without with after before until
  but and so in on at for to by
  no not none nobody no-one nothing never all every everyone everybody everything
  some someone somebody something somehow sometimes anyone anything one other others
  maybe perhaps only even just now too today tonight tomorrow always
  people friends things life nights money being living
  should could would must cant dont wont didnt couldnt shouldnt`.split(/\s+/)
);

const AUXILIARY =
  "(?:am|is|are|was|were|do|does|did|have|has|had|can|could|will|won|would|should)(?:n?['’]?t)?";
const SUBJECT = '(?:i|it|he|she|we|they|you|this|that|there|anyone)';

/** Matches the start of a question typed without a question mark. */
const QUESTION_OPENING_PATTERN = new RegExp(
  `^(?:why|what if|what['’]?s|(?:what|how|who|when|where) ${AUXILIARY}|${AUXILIARY} ${SUBJECT})\\b`,
  'i'
);

function isQuestion(thought: string): boolean {
  return thought.includes('?') || QUESTION_OPENING_PATTERN.test(thought);
}

function toMidSentenceCase(word: string): string {
  if (word === 'i') return 'I';
  const lowerCaseWord = word.toLowerCase();
  return COMMON_OPENERS.has(lowerCaseWord.replace(/['’]/, '')) ? lowerCaseWord : word;
}

/** Restyles text as "I am noticing the thought that…". Text that mentions self-harm is unchanged. */
export function reframeThought(text: string): string {
  if (mentionsSelfHarm(text)) return text;

  const thought = text.replace(/\s+/g, ' ').trim().replace(TYPED_PREFIX_PATTERN, '');
  if (thought === '') return PREFIX;
  if (isQuestion(thought)) return `${PREFIX}: ${thought}`;

  const isUpperCase = thought === thought.toUpperCase();
  const clause = isUpperCase ? thought : thought.replace(FIRST_WORD_PATTERN, toMidSentenceCase);
  return `${PREFIX} that ${clause}`;
}
