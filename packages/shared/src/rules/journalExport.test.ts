import fc from 'fast-check';

import { formatJournalExport } from './journalExport';

test('heads each entry with its date and prompt', () => {
  const entries = [
    { localDate: '2026-05-27', prompt: 'A memory', text: 'The roses.\n\nThe gate.' },
    { localDate: '2026-06-01', prompt: null, text: 'Soup.' },
  ];

  expect(formatJournalExport(entries, '2027-01-08')).toBe(`\uFEFFMy journal
Exported from Linden on 8 January 2027

------------------------------

Wednesday 27 May 2026
Prompt: A memory

The roses.

The gate.

------------------------------

Monday 1 June 2026

Soup.
`);
});

test('any texts survive export and UTF-8 encoding, in order', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (texts) => {
      const entries = texts.map((text) => ({ localDate: '2026-06-01', prompt: null, text }));
      const fileText = Buffer.from(formatJournalExport(entries, '2027-01-08')).toString();
      const [, ...exportedTexts] = fileText
        .slice(0, -1)
        .split(/\n\n-{30}\n\nMonday 1 June 2026\n\n/);

      expect(exportedTexts).toEqual(texts);
    }),
    { seed: 1 }
  );
});
