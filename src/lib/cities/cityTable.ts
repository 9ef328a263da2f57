import type { Coordinates } from '../../api/schema.generated';
import cityColumns from '../../data/cities.json';

export interface City extends Coordinates {
  /** Unique within one version of the city list, and not to be stored. */
  id: number;
  name: string;
  /** "Maine, United States", or the country alone. */
  area: string;
}

/**
 * `scripts/generateCityList.ts` writes each column as one string with a line per row, so that loading the module parses
 * nothing. Cities are in descending order of population.
 */
interface CityTable {
  names: string[];
  /** Each normalized spelling between bars: "|koln|koeln|cologne|". */
  searchKeys: string[];
  /** "lat,lon,areaIndex", followed by ",d" for a district of a city. */
  locations: string[];
  areaNames: string[];
  /** The normalized words of an area's names and codes, each after a space. */
  areaSearchKeys: string[];
}

let cityTable: CityTable | undefined;

export function getCityTable(): CityTable {
  cityTable ??= {
    names: cityColumns.names.split('\n'),
    searchKeys: cityColumns.searchKeys.split('\n'),
    locations: cityColumns.locations.split('\n'),
    areaNames: cityColumns.areaNames.split('\n'),
    areaSearchKeys: cityColumns.areaSearchKeys.split('\n'),
  };
  return cityTable;
}

export function getCityLocation(cityIndex: number): Coordinates & { areaIndex: number; isDistrict: boolean } {
  const fields = getCityTable().locations[cityIndex]?.split(',');
  if (!fields) throw new Error(`Invalid cityIndex: expected a row of the city table, received ${cityIndex}`);
  return {
    lat: Number(fields[0]),
    lon: Number(fields[1]),
    areaIndex: Number(fields[2]),
    isDistrict: fields[3] === 'd',
  };
}

export function getCity(cityIndex: number): City {
  const { names, areaNames } = getCityTable();
  const { lat, lon, areaIndex } = getCityLocation(cityIndex);
  return { id: cityIndex, name: names[cityIndex] ?? '', area: areaNames[areaIndex] ?? '', lat, lon };
}
