// Common cockpit abbreviations, in the form that normalizeText gives: "l/g" is "lg".
// Each maps to the words that it can stand for.
const LONG_FORMS = {
  acft: ['aircraft', 'airplane'],
  aice: ['antiice', 'anti ice'],
  alt: ['altitude'],
  altn: ['alternate'],
  ap: ['autopilot'],
  apch: ['approach'],
  appr: ['approach'],
  athr: ['autothrust', 'autothrottle'],
  avncs: ['avionics'],
  bat: ['battery', 'batteries'],
  batt: ['battery', 'batteries'],
  brk: ['brake', 'brakes'],
  cab: ['cabin'],
  cb: ['circuit breaker'],
  ckpt: ['cockpit'],
  clb: ['climb'],
  config: ['configuration'],
  crz: ['cruise'],
  ctl: ['control', 'controls'],
  ctr: ['centre', 'center'],
  des: ['descent'],
  disch: ['discharge'],
  dist: ['distance'],
  elec: ['electrical'],
  emer: ['emergency'],
  eng: ['engine', 'engines'],
  evac: ['evacuation'],
  extn: ['extension'],
  fail: ['failure'],
  fctl: ['flight control', 'flight controls'],
  flt: ['flight'],
  fwd: ['forward'],
  ga: ['goaround', 'go around'],
  gen: ['generator'],
  gnd: ['ground'],
  grvty: ['gravity'],
  hdg: ['heading'],
  hi: ['high'],
  hyd: ['hydraulic', 'hydraulics'],
  ias: ['airspeed'],
  inop: ['inoperative'],
  ldg: ['landing', 'landings'],
  lg: ['landing gear', 'gear'],
  lo: ['low'],
  lvl: ['level'],
  nav: ['navigation'],
  oei: ['one engine inoperative'],
  ovht: ['overheat'],
  oxy: ['oxygen'],
  pax: ['passenger', 'passengers'],
  pr: ['pressure'],
  press: ['pressure'],
  pwr: ['power'],
  qty: ['quantity'],
  ra: ['radio altimeter'],
  rev: ['reverser'],
  rsvr: ['reservoir'],
  rto: ['rejected takeoff'],
  rwy: ['runway'],
  spd: ['speed', 'speeds', 'airspeed'],
  speed: ['airspeed'],
  splr: ['spoiler', 'spoilers'],
  stab: ['stabiliser', 'stabilizer'],
  stby: ['standby'],
  sys: ['system'],
  temp: ['temperature'],
  thr: ['thrust'],
  tk: ['tank'],
  tkof: ['takeoff', 'take off'],
  tyre: ['tire', 'tires'],
  vib: ['vibration'],
  vlv: ['valve'],
  wo: ['without'],
  ws: ['windshear'],
  wt: ['weight'],
  wx: ['weather'],
  xbleed: ['crossbleed'],
  xfeed: ['crossfeed'],
  xfr: ['transfer'],
  xpdr: ['transponder'],
  xwind: ['crosswind'],
};

// Other names that pilots use for a word or phrase of a heading.
const SYNONYMS = {
  'all engines': ['dual', 'double', 'both'],
  'cabin altitude': ['decompression', 'depressurisation', 'depressurization', 'pressure'],
  ditching: ['water landing'],
  'emergency descent': ['decompression', 'depressurisation', 'depressurization'],
  'engine failure': ['flameout', 'out'],
  'engine inoperative': ['failure', 'flameout', 'out', 'shutdown', 'single'],
  'engines failure': ['flameout', 'out'],
  evacuation: ['evacuate'],
  fault: ['failure'],
  'go around': ['balked landing', 'missed approach'],
  goaround: ['balked landing', 'missed approach'],
  'gravity extension': ['manual', 'alternate'],
  inspection: ['walkaround'],
  'pressure low': ['failure', 'loss'],
  relight: ['restart'],
  restart: ['relight'],
};

const equivalentsByForm = new Map();
for (const [abbreviation, longForms] of Object.entries(LONG_FORMS)) {
  for (const longForm of longForms) {
    equivalentsByForm.set(abbreviation, [...listEquivalents(abbreviation), longForm]);
    equivalentsByForm.set(longForm, [...listEquivalents(longForm), abbreviation]);
  }
}

/** Returns the long forms of an abbreviation, or the abbreviations of a long form. */
export function listEquivalents(form) {
  return equivalentsByForm.get(form) ?? [];
}

const PHRASES = [...equivalentsByForm.keys()].filter((form) => form.includes(' '));
const SYNONYM_KEYS = Object.keys(SYNONYMS);

/** Returns the equivalents and synonyms of the normalised `words`, and of the phrases that they form. */
export function expandWords(words) {
  const text = words.join(' ');
  const phrases = PHRASES.filter((phrase) => text.includes(phrase));
  const synonyms = SYNONYM_KEYS.filter((key) => text.includes(key)).flatMap((key) => SYNONYMS[key]);
  return [...words, ...phrases].flatMap(listEquivalents).concat(synonyms);
}
