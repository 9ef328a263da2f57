import { createPhrasePattern } from './normalizeText.js';

function createWordSet(...lines: string[]): Set<string> {
  return new Set(lines.join(' ').split(' '));
}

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

/** Words that start a remark, as in "drop Berlin because I'm injured". */
export const REMARK_OPENINGS = createWordSet(
  ', because cos coz cause cuz since due so but as with after before while until through via though tho instead not for i im ive id ill my it its',
);

export const NAME_CONNECTORS = createWordSet('the of to and de du des di del dles la le von van');

/** Words that never identify a race, in messages or in race names. */
export const FILLER_WORDS = createWordSet(
  ...NAME_CONNECTORS,
  'a an in on at from into onto off out up about there here',
  'me myself we weve us our you that this these is am are was be been have has had got do will shall',
  'please pls plz thanks thank thx ta cheers hi hey hello ok okay yes yeah yep no right well um uh er erm oh sorry',
  'just now today tonight yesterday morning finally already officially actually also too again anymore any more all',
  'longer then sadly unfortunately afraid definitely really like want wanna need needs going gonna lets go ahead',
  'list calendar plan plans season schedule diary races events event upcoming tracked tracking radar watchlist',
  'mark set status down entry place spot registration ballot confirmed edition next last week night decided having',
  'fee fees lottery miss yay woohoo lol mate guess think reckon looks',
);

/** Words that count when the race name has them and are ignored otherwise. */
export const OPTIONAL_WORDS = createWordSet('race run ride sportive bike cycle cycling running city ultra 1');
