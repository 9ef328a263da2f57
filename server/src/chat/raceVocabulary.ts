import { createPhrasePattern, createWordSet } from './normalizeText.js';

/** Applied in order to messages and race names alike, so that equivalent spellings compare equal. */
export const CANONICAL_SPELLINGS: [RegExp, string][] = (
  [
    [['marato(?:n|na|ne)?', 'mara', '26[.,]2(?: miles?)?'], 'marathon'],
    [['full marathon', 'full'], 'marathon'],
    [['(?:half|halve|halb|semi|media|meia|mitja|mezza|1 2) ?marathon', 'semi', 'hm', '13[.,]1(?: miles?)?'], 'half'],
    [['(5|10)[,.]?000(?: (?:m|metres|meters))?'], '$1000'],
    [['(\\d+(?:\\.\\d+)?) (?:k|kms?|kay|kilomet(?:er|re)s?)'], '$1k'],
    [['(\\d+(?:\\.\\d+)?) (?:mi|miles?|miler)'], '$1mi'],
    [['20 (\\d\\d)'], '20$1'],
    [['gran fondo', 'grand fondo'], 'granfondo'],
    [['ultra ?trail'], 'ultra trail'],
    [['saint', 'sankt'], 'st'],
    [['mount'], 'mt'],
    [['nyc', 'ny', 'new york city'], 'new york'],
    [['la(?= marathon)'], 'los angeles'],
    [['sf', 'san fran'], 'san francisco'],
    [['philly'], 'philadelphia'],
    [['brum'], 'birmingham'],
    [['cologne'], 'koln'],
    [['gothenburg'], 'goteborg'],
    [['snowdonia'], 'eryri'],
    [['utmb'], 'ultra trail mont blanc'],
    [['gnr'], 'great north run'],
    [['cim'], 'california international marathon'],
  ] satisfies [string[], string][]
).map(([phrases, spelling]) => [createPhrasePattern(phrases, 'g'), spelling]);

/** Conjunctions, pronouns, auxiliaries and prepositions that end a race name, as in "drop Berlin I'm injured". */
export const REMARK_OPENINGS = createWordSet(
  ', ? because cos coz cause cuz since due so but though tho instead not',
  'i im ive id ill me my we weve it its this that thats',
  'is was looks sounds should will cant wont gonna hoping aiming doing',
  'as with after before while until through via for about into',
);

export const NAME_CONNECTORS = createWordSet('the of to and de du des di del dles la le von van');

/** Words that never identify a race, in messages or in race names. */
const FILLER_WORDS = createWordSet(
  ...NAME_CONNECTORS,
  'a an another in on at from onto off out up there here',
  'myself us our you these am are be been have has had got do shall',
  'please thanks thank thx ta cheers hi hey hello ok okay yes yeah yep no right well um uh er erm oh sorry',
  'just now today tonight yesterday morning already also too again anymore any more all',
  'longer then sadly afraid really like want wanna need needs going lets go ahead time',
  'list calendar plan plans season schedule diary races events event upcoming tracked tracking radar watchlist',
  'mark set status down entry place spot registration ballot confirmed edition next last week night decided having',
  'fee fees lottery miss yay woohoo lol mate guess think reckon must change participation done complete sorted secured',
);
const ADVERB = /^[a-z]{2,}(?:fully|ally|ately|itely|ively|ently)$/;

/** Words that count when the race name has them and are ignored otherwise. */
export const OPTIONAL_WORDS = createWordSet('race run ride sportive bike cycle cycling running city ultra 1');

/** Words of race names that are too common to name a race without another word ("I'm not doing great"). */
export const COMMON_WORDS = createWordSet(
  'great big grand new nice cool fun way road trail track hill park tour challenge classic north south spring winter',
);

export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word) || REMARK_OPENINGS.has(word) || ADVERB.test(word);
}
