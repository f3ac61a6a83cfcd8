/** Returns up to two initials. A bracket, a comma or a lower-case word starts a description. */
export function getInitials(label: string): string {
  const name = label.split(/[\p{Ps},]| - /u).find((part) => /\p{L}/u.test(part)) ?? '';
  const [first = '', second = ''] = name.split(' ').flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return first.toUpperCase() + (/\p{Lu}/u.test(second) ? second : '');
}
