import fc from 'fast-check';
import { renderTemplate, splitParagraphs } from './templates';

const TEMPLATE = "{Partner} cooked. This is {partner}'s pan.";

describe('renderTemplate', () => {
  it('replaces every token with the name', () => {
    expect(renderTemplate(TEMPLATE, 'Ruth')).toBe("Ruth cooked. This is Ruth's pan.");
  });

  it.each([null, '', '  '])('falls back to "your partner" when the name is %j', (partnerName) => {
    expect(renderTemplate(TEMPLATE, partnerName)).toBe(
      "Your partner cooked. This is your partner's pan."
    );
  });

  it('trims the name', () => {
    expect(renderTemplate("{partner}'s pan", ' Ruth ')).toBe("Ruth's pan");
  });

  it.each(['$&', "$'", '$$', '{partner}', '{Partner}'])('inserts %s literally', (partnerName) => {
    expect(renderTemplate(TEMPLATE, partnerName)).toBe(
      `${partnerName} cooked. This is ${partnerName}'s pan.`
    );
  });

  it('inserts any trimmed name unchanged', () => {
    const nameArbitrary = fc
      .string({ unit: 'grapheme', minLength: 1 })
      .filter((partnerName) => partnerName === partnerName.trim());

    fc.assert(
      fc.property(nameArbitrary, (partnerName) => {
        expect(renderTemplate(TEMPLATE, partnerName)).toBe(
          `${partnerName} cooked. This is ${partnerName}'s pan.`
        );
      }),
      { seed: 1 }
    );
  });
});

describe('splitParagraphs', () => {
  it.each(['\n\n', '\r\n\r\n', '\n  \n', '\n\n\n\n'])('splits at the separator %j', (separator) => {
    expect(splitParagraphs(`One.${separator}Two.`)).toEqual(['One.', 'Two.']);
  });

  it('does not split at a single line break', () => {
    expect(splitParagraphs('One.\nTwo.')).toEqual(['One.\nTwo.']);
  });

  it('returns no paragraphs for blank text', () => {
    expect(splitParagraphs(' \n\n ')).toEqual([]);
  });
});
