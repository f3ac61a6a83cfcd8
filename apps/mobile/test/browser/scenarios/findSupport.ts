import { openKeyboard, pressControls } from '../previewDriver';

const SEARCH_LABEL = 'Search in your own words';

function openFindSupport(page, ...controlNames) {
  return pressControls(page, 'Lessons', /^Find support/, ...controlNames);
}

async function searchFor(page, query) {
  await openFindSupport(page);
  await page.getByLabel(SEARCH_LABEL).fill(query);
}

export const scenarios = [
  {
    name: 'support-topics',
    open: (page) => openFindSupport(page),
    inView: [SEARCH_LABEL, 'Is this normal?'],
  },
  {
    name: 'support-results',
    open: (page) => searchFor(page, 'cant sleep'),
    inView: [/^Sleep and eating,/],
  },
  {
    name: 'support-no-results',
    open: (page) => searchFor(page, 'xyzzy'),
    inView: [/^Nothing here matches/],
  },
  {
    name: 'support-results-suicide',
    open: (page) => searchFor(page, 'he killed himself'),
    inView: [/^Help now, Crisis/],
  },
  {
    name: 'support-keyboard',
    open: async (page) => {
      await searchFor(page, 'he killed himself');
      await openKeyboard(page);
    },
  },
  { name: 'support-topic', open: (page) => openFindSupport(page, 'Guilt and anger') },
  { name: 'support-topic-normal', open: (page) => openFindSupport(page, 'Is this normal?') },
  {
    name: 'support-topic-narrowed',
    open: (page) => openFindSupport(page, 'Your own situation', 'Work'),
    inView: [/^Going back to work,/],
  },
  {
    name: 'support-reading-message',
    open: (page) => openFindSupport(page, 'Money, home and work', /^What to tell your manager/),
  },
];
