/** Formats a count with a noun whose plural ends in "s": "1 unit", "2 units". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
