interface WordErrorResult {
  wordErrorRate: number;
  /** One `expected -> actual` entry per substitution, deletion or insertion. */
  wordErrors: string[];
}

// Maps the recognizer's American spellings to those in the scripts.
const CANONICAL_SPELLINGS = new Map([
  ['color', 'colour'],
  ['counselor', 'counsellor'],
  ['counselors', 'counsellors'],
  ['gray', 'grey'],
  ['neighbor', 'neighbour'],
  ['neighbors', 'neighbours'],
]);

function tokenizeWords(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\d]+/gu) ?? [];
  return words.map((word) => CANONICAL_SPELLINGS.get(word) ?? word);
}

function formatEdit(expectedWord = '(none)', actualWord = '(none)'): string {
  return `${expectedWord} -> ${actualWord}`;
}

/** Returns a minimal list of edits, by Levenshtein distance over words. */
function findEdits(expected: string[], actual: string[]): string[] {
  const columnCount = actual.length + 1;
  const distances = new Uint16Array((expected.length + 1) * columnCount);
  const getDistance = (row: number, column: number) => distances[row * columnCount + column] ?? 0;
  const getDiagonalCost = (row: number, column: number) =>
    getDistance(row - 1, column - 1) + (expected[row - 1] === actual[column - 1] ? 0 : 1);

  for (let row = 0; row <= expected.length; row++) {
    for (let column = 0; column <= actual.length; column++) {
      distances[row * columnCount + column] =
        row === 0 || column === 0
          ? row + column
          : Math.min(
              getDiagonalCost(row, column),
              getDistance(row - 1, column) + 1,
              getDistance(row, column - 1) + 1
            );
    }
  }

  const edits: string[] = [];
  let row = expected.length;
  let column = actual.length;
  while (row > 0 || column > 0) {
    const distance = getDistance(row, column);
    if (row > 0 && column > 0 && distance === getDiagonalCost(row, column)) {
      row--;
      column--;
      if (expected[row] !== actual[column]) edits.push(formatEdit(expected[row], actual[column]));
    } else if (row > 0 && distance === getDistance(row - 1, column) + 1) {
      row--;
      edits.push(formatEdit(expected[row], undefined));
    } else {
      column--;
      edits.push(formatEdit(undefined, actual[column]));
    }
  }
  return edits.reverse();
}

export function measureWordErrors(scriptText: string, transcript: string): WordErrorResult {
  const expectedWords = tokenizeWords(scriptText);
  const wordErrors = findEdits(expectedWords, tokenizeWords(transcript));
  return { wordErrorRate: wordErrors.length / expectedWords.length, wordErrors };
}
