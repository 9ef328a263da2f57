import { getCity, getCityLocation, getCityTable, type City } from './cityTable';
import { normalizeName } from './normalizeName';

export const MIN_CITY_NAME_LENGTH = 2;
const DEFAULT_RESULT_LIMIT = 8;
/** More than any city's name with its region and country, and a bound on the scans for one query. */
const MAX_WORD_COUNT = 12;

function isInArea(cityIndex: number, areaWords: string[]): boolean {
  const areaSearchKey = getCityTable().areaSearchKeys[getCityLocation(cityIndex).areaIndex] ?? '';
  return areaWords.every((word) => areaSearchKey.includes(` ${word}`));
}

/** Whole names first, then names that start with `name`, then names with a later word that does. */
function findCityIndexes(name: string, areaWords: string[], limit: number): number[] {
  const { searchKeys } = getCityTable();
  const cityIndexes = new Set<number>();
  for (const pattern of [`|${name}|`, `|${name}`, ` ${name}`]) {
    for (let index = 0; index < searchKeys.length && cityIndexes.size < limit; index += 1) {
      if (searchKeys[index]?.includes(pattern) && isInArea(index, areaWords)) cityIndexes.add(index);
    }
  }
  return Array.from(cityIndexes);
}

/** Cities for a typed name, which a region or country may follow. Equally good matches come largest first. */
export function searchCities(query: string, limit = DEFAULT_RESULT_LIMIT): City[] {
  const words = normalizeName(query).split(' ').slice(0, MAX_WORD_COUNT);

  // The longest run of leading words that names a city is its name, so the comma in "Portland, Maine" is optional.
  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount -= 1) {
    const name = words.slice(0, nameWordCount).join(' ');
    if (name.length < MIN_CITY_NAME_LENGTH) break;

    const cityIndexes = findCityIndexes(name, words.slice(nameWordCount), limit);
    if (cityIndexes.length > 0) return cityIndexes.map(getCity);
  }
  return [];
}
