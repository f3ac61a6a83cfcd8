/** Two values are duplicates when their keys are equal. Ignores case, spacing and apostrophe style. */
export function getValueLabelKey(label: string): string {
  return (
    label
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/[‘’ʼ]/g, "'")
      .replace(/\s+/g, ' ')
      .trim()
      // Upper-casing first makes "ß" equal to "SS".
      .toUpperCase()
      .toLowerCase()
  );
}
