import fc from 'fast-check';

import { LESSONS } from '../../content';
import { mentionsSelfHarm } from '../../safety';
import { reframeThought } from '.';

const PREFIX = 'I am noticing the thought';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function splitThoughts(text) {
  return text.trim().split(/\s*[|\n]\s*/);
}

const ORDINARY_SENTENCES = splitThoughts(`
  It was my fault | It’s my fault | Its all my fault | My children blame me | No-one calls
  Losing him was my fault | Selling the house was a mistake | Being happy feels like betrayal
  Crying won't bring her back | Going out is pointless | Putting him in a home was unforgivable
  The doctors missed it | The way I spoke was cruel | The house is too quiet
  Nobody understands | No one will look after me if I get ill | Nothing matters any more
  Everything reminds me of him | Everyone has forgotten her | Life has no colour now
  Weekends are the worst | Evenings never end | Money is going to run out | Grief has made me stupid
  Friends avoid me | People think I should be over it | Chemo was a mistake | Cancer took everything
  He died alone | She'd be ashamed of me | We never got our holiday | They all pity me
  You should have known | There's nothing left to look forward to | This will never get better
  That was our last chance | Maybe I never loved him enough | Sometimes I feel relieved
  If I had called sooner he would be alive | Without him I am nothing | All I did was shout
  His family hates me | Our friends only liked him | Even the dog misses him | Part of me is glad
  In the end he was frightened | When he needed me, I was asleep | Other widows cope better
`);

const UNCHANGED_SENTENCES = splitThoughts(`
  I missed the signs | I'm a bad mother | I’ll never cope | I've let everyone down | I'd have gone
  Will was alone | Will would be ashamed of me | Will never forgave me | Will's mother blames me
  Will and I never made it up | May needed me | May is not coming back | Mark died because of me
  Don's family blames me | Rose deserved better | Pat knew and said nothing | Hope trusted me
  John would have known what to do | Héloïse was right | Priya blames me | Oluwaseun suffered
  God is punishing me | Mum was right about him | Christmas will be unbearable | Sundays are too long
  IT WAS MY FAULT | ICU was the wrong choice | 3 years is too long to feel this | it was too soon
  Clement was alone
`);

const FRAGMENTS = splitThoughts(`
  Should have called the ambulance | should have known | Shouldn't have gone to work that day
  Could've done more | Can't do the garden alone | Don't deserve to laugh | Didn't say goodbye
  Will never see him again | May have missed the signs | Must be something wrong with me
  Wish I had been kinder | Hope he knew I loved him | Hope it was quick | Miss him so much
  Never told her I loved her | Failed him | Left him alone that night | Feel so guilty
  My fault | All my fault | My fault he died | Too late | So tired | Alone forever | Useless
  Not good enough | Never again | Guilt | You idiot | Stupid, stupid woman | Forty years wasted
  The way he looked at me | All the things I never said | The night the ambulance came
  That last night in the hospital | Losing him | Being alone when I am old | Nobody to talk to
  If only I had known | If only I had known he was ill | If I had stayed | Because I was asleep
  Scared the money will run out | So many wasted years | Too much left unsaid | Tom
  The phone calls | All those hospital visits | On the day he died | wish things were different
  But I should have known | And I wasn't there | Wishing things were different | His endless love
  Knowing John was alone | Hoping things get better | Worried money will run out | John's care
`);

const QUESTIONS = splitThoughts(`
  What will become of me? | It was my fault? | why didn't I call | What if I forget his voice
  Will I ever sleep | Will the pain ever stop | Will things get better | May I laugh again
  Did he know | Was it my fault | How could he leave me | Who will look after me
  What did I do wrong | How long will this last | Where is he now | What's wrong with me
  If he loved me, why did he leave | If I had stayed would he be alive | Tom where are you
`);

const anyThought = fc
  .tuple(
    fc.constantFrom(
      'It',
      'That',
      "That's",
      'I',
      'i',
      'Will',
      'Why',
      'José',
      'NOBODY',
      '3',
      'Losing'
    ),
    fc.array(
      fc.oneof(fc.constantFrom('was', 'my', 'I', 'that', '?'), fc.string({ unit: 'grapheme' }))
    )
  )
  .map(([firstWord, words]) => [firstWord, ...words].join(' ').replace(/\s+/g, ' ').trim())
  .filter((thought) => !mentionsSelfHarm(thought));

const realThought = fc.constantFrom(
  ...ORDINARY_SENTENCES,
  ...UNCHANGED_SENTENCES,
  ...FRAGMENTS,
  ...QUESTIONS
);

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

test.each(ORDINARY_SENTENCES)('lower-cases the first word of %j', (text) => {
  expect(reframeThought(text)).toBe(`${PREFIX} that ${text[0].toLowerCase()}${text.slice(1)}`);
});

test.each(UNCHANGED_SENTENCES)('keeps the case of %j', (text) => {
  expect(reframeThought(text)).toBe(`${PREFIX} that ${text}`);
});

test.each([...FRAGMENTS, ...QUESTIONS])('puts %j after a colon, as written', (text) => {
  expect(reframeThought(text)).toBe(`${PREFIX}: ${text}`);
});

test.each(['Hope is gone', 'Warfarin was the cause', 'So-yeon was frightened'])(
  'puts %j after a colon, because its first word may or may not be a name',
  (text) => {
    expect(reframeThought(text)).toBe(`${PREFIX}: ${text}`);
  }
);

test.each([
  ['So-yeon was frightened', 'So-yeon'],
  ['Sterling was alone', 'sterling'],
  ['Hope is gone', 'Hope Adeyemi'],
])("keeps the partner's name in %j", (text, partnerName) => {
  expect(reframeThought(text, partnerName)).toBe(`${PREFIX} that ${text}`);
});

test('a partner called "my love" does not make "My" a name', () => {
  expect(reframeThought('My life is small', 'my love')).toBe(`${PREFIX} that my life is small`);
});

test('capitalizes a leading "i"', () => {
  expect(reframeThought("i'm too old")).toBe(`${PREFIX} that I'm too old`);
});

test('collapses spaces and line breaks', () => {
  expect(reframeThought('  It was\r\nmy\u00A0 fault ')).toBe(`${PREFIX} that it was my fault`);
});

test.each([
  'I am noticing the thought that it was my fault',
  'i’m noticing the thought that… It was my fault',
  'I am having the thought that it was my fault',
  'I notice the thought that it was my fault',
  'I keep having the thought that it was my fault',
])('does not double the prefix of %j', (text) => {
  expect(reframeThought(text)).toBe(`${PREFIX} that it was my fault`);
});

test.each([
  'I want to die',
  'They would be better off without me',
  'I will kill myself at work tomorrow',
])('returns %j unchanged', (text) => {
  expect(reframeThought(text)).toBe(text);
});

test("of the lessons' examples, only the fragment follows a colon", () => {
  const examples = LESSONS.flatMap(({ steps }) => steps).flatMap(
    (step) => step.exampleThoughts ?? []
  );

  expect(examples.filter((text) => reframeThought(text).includes(':'))).toEqual([
    'If only I had known',
  ]);
});

test('reframing is idempotent', () => {
  assertProperty(fc.oneof(anyThought, realThought), (thought) => {
    const reframed = reframeThought(thought);
    expect(reframeThought(reframed)).toBe(reframed);
  });
});

test('only the case of the first letter can change, and only after "that"', () => {
  assertProperty(anyThought, (thought) => {
    const rest = thought.slice(1);
    expect([
      `${PREFIX}: ${thought}`,
      `${PREFIX} that ${thought[0].toLowerCase()}${rest}`,
      `${PREFIX} that ${thought[0].toUpperCase()}${rest}`,
    ]).toContain(reframeThought(thought));
  });
});

test('a question mark always brings the colon', () => {
  assertProperty(realThought, (thought) => {
    expect(reframeThought(`${thought}?`)).toBe(`${PREFIX}: ${thought}?`);
  });
});

test('spacing, curly apostrophes and a full stop do not change the form', () => {
  assertProperty(realThought, fc.constantFrom(' ', '  ', '\u00A0'), (thought, space) => {
    const typed = `${space}${thought.replaceAll(' ', space).replaceAll("'", '’')}.`;
    expect(reframeThought(typed)).toBe(`${reframeThought(thought).replaceAll("'", '’')}.`);
  });
});
