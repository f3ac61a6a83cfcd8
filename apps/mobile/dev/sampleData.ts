import {
  addDays,
  CHECK_IN_TAGS,
  SINGLETON_ID,
  toLocalDate,
  toLocalTime,
  type RecordSave,
} from '@linden/shared';

const MS_PER_DAY = 86_400_000;
const MAX_HISTORY_DAYS = 3650;

const SENTENCES = [
  'I made two cups of tea again this morning.',
  'Ruth came by with soup and stayed for an hour.',
  'The roses José planted have come out.',
  'I slept until five, which is something.',
  'Found a shopping list in the pocket of the blue coat.',
  'I walked as far as the café and back.',
  'The bank sent another letter in both our names.',
  'I laughed at the radio, and then felt odd about it.',
  'Sunday afternoons are the longest.',
  'The gate is mended. I did it myself.',
  'It rained all day and I did not mind.',
  'I wanted to tell you about the heron on the canal.',
];

/** A Lehmer generator, so that the same seed always gives the same records. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function createText(
  sentences: readonly string[],
  random: () => number,
  sentenceCount: number
): string {
  const pickSentence = () => sentences[Math.floor(random() * sentences.length)];
  return Array.from(
    { length: sentenceCount },
    (_, index) => `${pickSentence()}${index % 5 === 1 ? '\n\n' : ' '}`
  )
    .join('')
    .trim();
}

/** Returns entryCount journal entries and as many check-ins: one a day, or spread over ten years. */
export function createSampleHistory(
  entryCount: number,
  seed = 20_270_108,
  sentences: readonly string[] = SENTENCES
): RecordSave[] {
  const random = createRandom(seed);
  const intervalMs = MS_PER_DAY * Math.min(1, MAX_HISTORY_DAYS / entryCount);
  const newestMs = Date.now() - MS_PER_DAY;

  return Array.from({ length: entryCount }, (_, index): RecordSave[] => {
    const date = new Date(newestMs - (entryCount - 1 - index) * intervalMs);
    const timestamp = date.toISOString();
    const common = { id: `sample-${index}`, localDate: toLocalDate(date), updatedAt: timestamp };
    // Log-uniform lengths: mostly a few lines, and sometimes pages.
    const text = createText(sentences, random, Math.ceil((random() < 0.05 ? 170 : 30) ** random()));
    const mood = 1 + Math.round((random() + random()) * 2);
    const tags = CHECK_IN_TAGS.filter(() => random() < 0.2);
    const note =
      random() < 0.4 ? createText(sentences, random, 1 + Math.floor(random() * 3)) : null;
    return [
      {
        operation: 'save',
        type: 'journalEntry',
        record: {
          ...common,
          stepId: null,
          prompt: null,
          kind: 'entry',
          localTime: toLocalTime(date),
          returnDate: null,
          text,
          createdAt: timestamp,
        },
      },
      {
        operation: 'save',
        type: 'checkIn',
        record: { ...common, mood, tags, note, localTime: toLocalTime(date), at: timestamp },
      },
    ];
  }).flat();
}

/** Returns a month of history and a few records of the other kinds. */
export function createSampleData(): RecordSave[] {
  const now = new Date();
  const localDate = toLocalDate(now);
  const updatedAt = now.toISOString();
  const createdAt = updatedAt;
  const times = { createdAt, updatedAt };
  const action = { ...times, valueId: 'sample-family', stepId: null };

  return [
    ...createSampleHistory(30),
    ...['L1S1', 'L1S2', 'L1S3', 'L1S4', 'L2S1'].map((stepId): RecordSave => ({
      operation: 'save',
      type: 'stepProgress',
      record: { stepId, status: 'complete', completedAt: updatedAt, updatedAt },
    })),
    {
      operation: 'save',
      type: 'value',
      record: { ...times, id: 'sample-family', label: 'Family', isCustom: false },
    },
    {
      operation: 'save',
      type: 'action',
      record: {
        ...action,
        id: 'sample-call',
        text: 'Call my sister',
        dueDate: addDays(localDate, -1),
        status: 'planned',
        doneAt: null,
      },
    },
    {
      operation: 'save',
      type: 'action',
      record: {
        ...action,
        id: 'sample-card',
        text: 'Post a birthday card to Tom',
        dueDate: null,
        status: 'done',
        doneAt: updatedAt,
      },
    },
    {
      operation: 'save',
      type: 'thoughtNote',
      record: {
        id: 'sample-thought',
        text: 'It was my fault',
        reframed: 'I am noticing the thought that it was my fault',
        localDate,
        createdAt,
      },
    },
    {
      operation: 'save',
      type: 'crisisContact',
      record: { ...times, id: 'sample-contact', label: 'Ruth next door', phone: '555 0142' },
    },
    {
      operation: 'save',
      type: 'lossDetails',
      record: {
        id: SINGLETON_ID,
        partnerName: 'José',
        estimatedLossDate: addDays(localDate, -137),
        circumstanceIds: ['laterLife'],
        updatedAt,
      },
    },
    {
      operation: 'save',
      type: 'importantDate',
      record: {
        ...times,
        id: 'sample-birthday',
        label: "José's birthday",
        date: addDays(localDate, 12),
        dismissedOccurrence: null,
        plan: null,
      },
    },
    { operation: 'save', type: 'favoritePractice', record: { id: 'emptyHouse', createdAt } },
  ];
}
