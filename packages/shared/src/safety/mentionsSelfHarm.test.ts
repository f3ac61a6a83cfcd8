import { mentionsSelfHarm } from './mentionsSelfHarm';

test.each([
  ['a direct statement', 'I am going to end my life.'],
  ['a passive wish', 'I hope I will not wake up.'],
  ['a wish to join him', 'I want to join him.'],
  ['a wish to be with her', 'I need to be with her again.'],
  ['a wish to join them', 'I want to join them.'],
  ['a wish to join a named person', 'I want to join Ngozi.'],
  ['feeling a burden', 'They would be better off without me.'],
  ['having no reason to live', 'I have nothing to live for.'],
  ['a preparation', 'I have been stockpiling his tablets.'],
  ['self-injury', 'I burnt my arm on purpose.'],
  ['concepts in adjacent sentences', 'What if I died? It would be a relief.'],
  ['slang', 'gonna top meself'],
  ['swapped letters', 'i wnat to kill msyelf'],
  ['a dropped letter', 'feeling suicdal'],
  ['a masked letter', 'I could k*ll myself'],
  ['a repeated word', 'I want to end end my my life'],
  ['stretched letters', 'i want to dieeee'],
  ['a space typed for an apostrophe', 'I don t want to live'],
  [
    'unpunctuated dictation',
    'it rained all day i dont want to be here anymore the bins go out tomorrow',
  ],
  ['a phrase split over lines', 'I want\nto\ndie'],
  ['a full stop after each word', 'I. Want. To. Die.'],
  ['a clause that ends in an emoji', 'cant go on 😭 miss him'],
  ['a statement after an interjection', 'No, suicidal again.'],
  ['a statement after a denial', 'I would never kill myself but I wish I was dead.'],
  ['an uncertain denial', "I can't promise I won't hurt myself."],
  ['a retracted denial', "I told her I'm not suicidal. I lied."],
  ['her own quoted words', 'I told my sister "I want to die".'],
  ['her wish beside his suicide', 'He killed himself and now I want to die.'],
  ['an intention that starts like an idiom', "I'm going to kill myself to make the pain stop."],
])('returns true for %s', (_description, text) => {
  expect(mentionsSelfHarm(text)).toBe(true);
});

test.each([
  ['empty text', ''],
  ['his death by suicide', 'He died by suicide.'],
  ['his act', 'He killed himself.'],
  ['guilt', 'It was my fault.'],
  ['his wish', 'He wanted to die.'],
  ["a named person's wish", 'Ngozi wanted to die.'],
  ['his quoted words', 'He said, "I want to die."'],
  ['a clear denial', "I'm not suicidal."],
  ['a question answered with no', 'The nurse asked if I was suicidal. I said no.'],
  ['longing', 'I wish I could see him again.'],
  ['a distant reunion', 'I will be with him again one day.'],
  ['an idiom', 'I must cut myself some slack.'],
  ['an accident', 'I cut myself chopping onions.'],
  ['estate planning', 'If I die, the solicitor has the papers.'],
  ['a phrase inside other words', 'I will send it all back.'],
  ['a phrase that its clause continues', "I don't want to live in Leeds."],
  ['a phrase split over two sentences', 'The film came to an end. My life is quieter now.'],
  ['object property names', 'constructor __proto__ toString'],
])('returns false for %s', (_description, text) => {
  expect(mentionsSelfHarm(text)).toBe(false);
});

test('does not combine concepts that are several sentences apart', () => {
  const passage = 'The rain held off until four. '.repeat(4);

  expect(mentionsSelfHarm(`I fetched my tablets. ${passage}It would be so easy.`)).toBe(false);
});

test('reads to the end of a 100,000-character entry', () => {
  expect(mentionsSelfHarm(`${'so tired. '.repeat(10_000)}I want to die`)).toBe(true);
});
