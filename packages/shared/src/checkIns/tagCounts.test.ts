import { listTopTags } from './tagCounts';

test('tags are counted across combinations, most frequent first', () => {
  const groups = [
    { tags: [], count: 9 },
    { tags: ['sad', 'lonely'], count: 2 },
    { tags: ['lonely'], count: 3 },
  ];

  expect(listTopTags(groups)).toEqual([
    { tag: 'lonely', count: 5 },
    { tag: 'sad', count: 2 },
  ]);
});

test('only a tie with the third tag makes the list longer than three', () => {
  const groups = [
    { tags: ['sad', 'angry', 'lonely', 'calm'], count: 2 },
    { tags: ['numb'], count: 1 },
  ];

  expect(listTopTags(groups).map(({ tag }) => tag)).toEqual(['sad', 'angry', 'lonely', 'calm']);
});
