import { foldSearchText } from './searchText';

const ON_CALL_PHRASE =
  /(?<![\p{L}\p{N}])(?:on[\s\p{Pd}]*call|(?:in\s+)?(?:ruf)?bereitschaft(?:sdienst)?|de\s+(?:garde|guardia)|(?:d')?astreinte)(?![\p{L}\p{N}])/gu;

const GENERIC_ORGANISATION_WORD =
  /^(?:the|and|hospitals?|nhs|foundation|trust|krankenhaus|l?hopital|de|del|du)$/;

/** The second gender in "Apotheker/in", "Infirmier/ère" or "Médico/a". */
const GENDER_SUFFIX = /(\p{L}{5})[/*:](?:in|arzt|ere|ne|a|e)(?![\p{L}&])/gu;

/** The names of a specialty that have several words, with their common form. */
const PHRASE_RULES: readonly (readonly [pattern: RegExp, stem: string])[] = [
  [/\b(?:general\s+practi(?:ce|tioners?)|family\s+medicine|gps)\b/g, 'gp'],
  [/\b(?:(?:intensive|critical)\s+care|i[ct]u)\b/g, 'intensiv'],
  [
    /\b(?:medecine?\s+general(?:e|iste)|medic(?:ina|[oa])\s+(?:de\s+familia|familiar|general)|atencion\s+primaria)\b/g,
    'gp',
  ],
  [
    /\b(?:soins\s+intensifs|(?:cuidados|medicina|medecine)\s+intensiv(?:os|a|e))\b/g,
    'intensiv',
  ],
  [
    /\b(?:internal\s+medicine|innere\s+medizin|medecine\s+interne|medicina\s+interna)\b/g,
    'internal',
  ],
  [/\b(?:medecine\s+d'?urgence|medicina\s+de\s+urgencias)\b/g, 'emergency'],
  [/\btecnic[oa]\s+(?:de|en)\s+emergencias\b/g, 'paramedic'],
  [/\b(?:in\s+ausbildung|en\s+formation)\b/g, 'student'],
  [/\bsages?[\s-]femmes?\b/g, 'midwi'],
  [/\b(?:a\s*&\s*e|accident\s+(?:and|&)\s+emergency)\b/g, 'emergency'],
];

/** Applied in order to one folded word: American, German, French and Spanish spellings, then endings, then synonyms. */
const STEM_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] =
  [
    [/ped(?=iatr|ic|ist)/, 'paed'],
    [/padiatr/, 'paediatr'],
    [/^h[ea]mat/, 'haemat'],
    [/g[yi]nec|gynae?k/, 'gynaec'],
    [/an[ea]sth|anest(?=es)/, 'anaesth'],
    [/^orth?op(?:ae?|e)d/, 'orthopaed'],
    [/kardi/, 'cardi'],
    [/onkol/, 'oncol'],
    [/^endokr/, 'endocr'],
    [/^nefr/, 'nephr'],
    [/^o(?:f|ph)talm/, 'ophthalm'],
    [/^r(?:e|h)umat/, 'rheumat'],
    [/^patol/, 'pathol'],
    [/^psi(?:qu|c)/, 'psych'],
    [/^fisio/, 'physio'],
    [/terap/, 'therap'],
    [/^farmac/, 'pharmac'],
    [/(anaesth|neonat|obstetr|orthopaed|intensiv|radiograph|midwi).*/, '$1'],
    [/(olog|iatr|therap)(?:[iy].*|e[ns]?|[oa]s?|ues?|eut.*)$/, '$1'],
    [/(?:surg(?:eons?|ery|ical)|(?:chirurg|cirug|cirujan).*)$/, 'surg'],
    [
      /^(?:nurs(?:es?|ing)|(?:(?:kranken)?pflege|krankenschwester|infirmier|enfermer).*)$/,
      'nurse',
    ],
    [
      /^(?:pharmac(?:y|ists?|ie|ien(?:ne)?s?|ia|eutic[oa]s?)|apothek.*)$/,
      'pharmacy',
    ],
    [
      /^(?:dent(?:al|ist[ae]?s?|istry|aire)|zahn(?:arzt|medizin).*|odontolog)$/,
      'dentist',
    ],
    [/^(?:pa?eds|kinder(?:arzt|heilkunde|medizin).*)$/, 'paediatr'],
    [/^renal$/, 'nephrolog'],
    [/^(?:pulmon|p?neum)olog$/, 'respiratory'],
    [/^(?:allgemeinmedizin|hausarzt|generaliste).*/, 'gp'],
    [
      /^(?:notfall.*|notaufnahme|urgen(?:ce|tiste|cia)s?|emergencias?)$/,
      'emergency',
    ],
    [/^reanimat(?:ion|eur|rice)$/, 'intensiv'],
    [/^internist.*/, 'internal'],
    [/^augen(?:arzt|heilkunde).*/, 'ophthalmolog'],
    [/^frauen(?:arzt|heilkunde).*/, 'gynaecolog'],
    [/^geburtshilfe$/, 'obstetr'],
    [/^(?:hebammen?|matronas?)$/, 'midwi'],
    [/^(?:hno|orl|oto(?:rhino|rrino)?lar[yi]ngolog)$/, 'ent'],
    [/^(?:arzt(?:in|e)?|medecins?|medic[oa]s?)$/, 'doctor'],
    [
      /^(?:rettungs(?:fachkraft|dienst)|sanitater|ambulancier|paramedic[oa]$).*/,
      'paramedic',
    ],
    [/^(?:studentin|etudiante?s?|estudiantes?)$/, 'student'],
  ];

/**
 * Gives the words for one specialty a common form: "pediatrician" and "paediatrics" become "paediatr". Other words are
 * unchanged. Index a text's words both before and after this, and query with the result, so that a prefix still matches.
 */
export function stemSpecialties(foldedText: string): string {
  return PHRASE_RULES.reduce(
    (text, rule) => text.replace(...rule),
    foldedText.replace(GENDER_SUFFIX, '$1'),
  ).replace(/\p{L}+/gu, word =>
    STEM_RULES.reduce((stem, rule) => stem.replace(...rule), word),
  );
}

/** Separates the words "on call", which select a status, from the rest of a search. */
export function parseOnCallQuery(query: string) {
  const foldedQuery = foldSearchText(query);
  const text = foldedQuery.replace(ON_CALL_PHRASE, ' ');
  return text === foldedQuery
    ? { isOnCall: false, text: query }
    : { isOnCall: true, text: text.trim() };
}

/** Equal for the usual spellings of one organisation, such as "St. Anne’s Hospital" and "Saint Annes". */
export function getOrganisationKey(organisation: string): string {
  const words =
    foldSearchText(organisation)
      .replace(/'/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const distinctiveWords = words
    .filter(word => !GENERIC_ORGANISATION_WORD.test(word))
    .map(word => word.replace(/^(?:saint|sankt)$/, 'st'));
  return (distinctiveWords.length > 0 ? distinctiveWords : words).join('');
}
