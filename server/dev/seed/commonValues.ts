export const MANCHESTER_HOME = { homeCity: 'Manchester', homeLat: 53.481, homeLon: -2.237 };
export const ROAD = { road: 1, gravel: 0, trail: 0 };
