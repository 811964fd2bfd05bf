export type QueryKind = 'link' | 'coordinates' | 'name';

/** Infers what a query without results was meant to be, so that its message can name the cause. */
export function classifyQuery(query: string): QueryKind {
  if (/https?:\/\//i.test(query)) return 'link';
  return /^\W*[NS]?\s*\d/i.test(query) ? 'coordinates' : 'name';
}
