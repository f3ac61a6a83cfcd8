/** The leaf's words outside Lesson 2. */
export const LEAF_EXERCISE = {
  title: 'Put a thought on a leaf',
  body: 'One line is enough.',
  prompt: 'What keeps going round?',
  exampleThoughts: [
    'I could have done more',
    'If only I had known',
    "I won't manage on my own",
    'It will always hurt this much',
  ],
};
