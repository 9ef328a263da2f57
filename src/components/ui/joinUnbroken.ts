/** Joins the phrases that are defined, so that a line can break between two of them but not inside one. */
export function joinUnbroken(phrases: (string | undefined)[], separator: string): string {
  return phrases
    .flatMap((phrase) => phrase?.replaceAll(' ', '\u00a0').replaceAll('–', '–\u2060') ?? [])
    .join(separator);
}
