/** Messages whose meaning depends on their other clauses, in the format and for the athlete of `racePhrases.ts`. */
export const CONTEXT_PHRASES = [
  // Small talk and reasons
  ["Hi! Hope you're well. I'd like to add the Cardiff Half.", 'add cardiff-half-marathon-2027'],
  ['how are you? add the bath half', 'add bath-half-marathon-2027'],
  ['could we add the Loch Ness marathon please', 'add loch-ness-marathon-2027'],
  ['add the bath half if possible', 'add bath-half-marathon-2027'],
  ['wanna run chicago marathon this fall', 'add chicago-marathon-2027'],
  ['signed up for berlin, hoping for sub 3', 'register berlin-marathon-2027'],
  ['signed up for berlin, nice', 'register berlin-marathon-2027'],
  ['entered GNR w/ my dad', 'register great-north-run-2027'],
  ["I can't run, drop berlin", 'drop berlin-marathon-2027'],
  ['drop berlin because I was injured last year', 'drop berlin-marathon-2027'],
  ['im pregnant 🥰 withdrawing from berlin', 'drop berlin-marathon-2027'],
  ['add boston not the 5k', 'add? boston-5k-2027 boston-marathon-2027'],
  // The sender as the subject
  ['knee is shot gonna have to skip the spring half', 'drop spring-half'],
  ['me and my wife signed up for the bath half', 'register bath-half-marathon-2027'],
  ['took the plunge and entered Lakeland 50', 'register lakeland-50-2027'],
  ['successfully registered for the spring half ✅', 'register spring-half'],
  ["my sister's wedding is that weekend so drop berlin", 'drop berlin-marathon-2027'],
  // The race in an earlier clause
  ['my mate talked me into the sheffield half so stick it on the list', 'add sheffield-half-marathon-2027'],
  ['thinking of doing the marmotte, add it', 'add marmotte-granfondo-alpes-2027'],
  ['berlin is too far, drop it', 'drop berlin-marathon-2027'],
  ["Berlin's off sadly", 'drop berlin-marathon-2027'],
  ['I cannot participate in Leeds 10K, please cancel it', 'drop leeds-10k-2027'],
  // Entries
  ['got a charity place in the london marathon', 'register london-marathon-2027'],
  ['won the lottery for NYC marathon', 'register new-york-city-marathon-2027'],
  ['registration done for Amsterdam half', 'register amsterdam-half-marathon-2027'],
  ['signed up 4 leeds half', 'register leeds-half-marathon-2027'],
  // Numbers
  ['did a ramp test today and my ftp is 281', 'power60m 281 ride'],
  ['FTP 198 after the winter 😅', 'power60m 198 ride'],
  ["threshold's 4:28 these days", 'thresholdPace 268 run'],
  ['my longest run so far is 14 miles', 'longestKm 22.53 run'],
];

export const CONTEXT_PHRASES_WITHOUT_ACTION = [
  // Other people
  'my mate signed up for berlin',
  'my friend wants to drop the spring half',
  'Dave from work got into the London Marathon',
  'you dropped the spring half',
  'signed up for the bath half as a volunteer',
  "my wife's ftp is 200",
  'Pogacar has an ftp of 420',
  // Questions and hypotheticals
  'quick question should i drop berlin',
  'should I... drop berlin',
  'thinking about... dropping berlin',
  "don't 🙅 drop berlin",
  'would it be crazy to add UTMB',
  'suppose I dropped the spring half',
  "once I get paid I'll enter the dublin marathon",
  // Actions that are past or taken back
  'I was signed up for the bath half but got injured',
  "entered the bath half but didn't get in",
  "I want to run the london marathon but I can't",
  'entry to the bath half is not confirmed',
  'sign up for bath half is closed',
  // A race that is not the object
  'drop it because of berlin',
  "can't run until berlin",
  'taking time off for berlin',
  'add a race like the bath half',
  'remove berlin as my goal',
  'signed up for a marathon',
  'I booked a week in Paris',
  'I want to go to Paris',
  'add winchester half',
  // Two races
  'add london marathon, chicago marathon',
  'drop berlin, leeds',
  "I'm running the london marathon so drop berlin",
  // Numbers that are not the current value
  'my ftp was 300 last year',
  'ran at 5:30 pace today',
  'did 5k at threshold',
  'I did a 10k last week',
  'my long run tomorrow is 30k',
  'longest swim 3k',
  'my rent is 200 a week',
];
