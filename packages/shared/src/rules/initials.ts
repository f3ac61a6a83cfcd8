/** Returns up to two initials. Anything after a bracket or comma describes the person. */
export function getInitials(label: string): string {
  const name = label.split(/[\p{Ps},]| - /u).find((part) => /\p{L}/u.test(part)) ?? '';
  return name
    .split(' ')
    .flatMap((word) => /\p{L}/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
