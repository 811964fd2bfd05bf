/** Joins a count and a noun whose plural ends in "s" with a no-break space: "1 unit", "2 units". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count}\u00A0${singularNoun}${count === 1 ? '' : 's'}`;
}
