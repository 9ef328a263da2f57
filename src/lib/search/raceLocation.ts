import type { Race } from '../../api/schema.generated';

/** "Paris, CA", since a city's name alone is ambiguous. Undefined when the catalog has neither part. */
export function formatRaceLocation({ city, countryCode }: Race): string | undefined {
  return [city, countryCode].filter(Boolean).join(', ') || undefined;
}
