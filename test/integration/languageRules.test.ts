import { parseOnCallQuery, removeTitles } from '@wardline/protocol';
import {
  extractQueryWords,
  extractTerms,
} from '../../server/src/directory/searchTerms';
import { filterContacts } from '../../src/services/account/contacts/contactSearch';
import {
  EMPTY_CASE_FORM,
  parseCaseForm,
} from '../../src/services/features/cases/caseForm';
import { containsPatientReference } from '../../src/services/features/cases/patientReference';
import { listPossibleIdentifiers } from '../../src/services/features/cases/possibleIdentifiers';
import { splitTextSpans } from '../../src/services/features/text/textSpans';
import { truncateText } from '../../src/text/truncation';

test.each([
  '0,125 mg',
  '10.000 IE',
  '10\u202f000 UI',
  '5000 I. E.',
  '5 bis 10 mg',
  '5 à 10 mg',
  '5 a 10 mg',
  '1 ou 2 g',
  '3 mal 500 mg',
  '2 Mio. IE',
  '2 Millionen Einheiten',
  '2 millions d’unités',
  '2 millones de unidades',
  '15 mg pro kg',
  '15 mg par kg',
  '15 mg por kg',
  '5 mil unidades',
  '5 mille unités',
  '5 Tsd. IE',
  '5000 U. I.',
  '5 y 10 mg',
  '5 auf 10 mg',
  '15 mg/kg KG/Tag',
  '15 mg pro kg Körpergewicht pro Tag',
  '15 mg/kg de peso/día',
])('no cut falls inside %j', quantity => {
  const text = `Heparin ${quantity} subkutan`;
  for (let length = 'Heparin'.length; length < text.length; length += 1) {
    expect(['Heparin…', `Heparin ${quantity}…`]).toContain(
      truncateText(text, length),
    );
  }
});

test('a comma between digits does not separate tags', () => {
  const { details } = parseCaseForm({
    ...EMPTY_CASE_FORM,
    title: 'Infusion',
    tags: 'NaCl 0,9 %,0,125 mg, Typ 2,Sepsis, B12, 1,000 ml',
  });
  expect(details.tags).toEqual([
    'NaCl 0,9 %',
    '0,125 mg',
    'Typ 2',
    'Sepsis',
    'B12',
    '1,000 ml',
  ]);
});

test.each([
  ['Fall-Nr. 03023125123', '03023125123', '+493023125000'],
  ['Patientennummer: 03023125123', '03023125123', '+493023125000'],
  ['IPP : 0639981234', '0639981234', '+33639980000'],
  ['NHC 600 000 000', '600 000 000', '+34600000001'],
  ['600 000 000 copias', '600 000 000', '+34600000001'],
])('%j has no phone link, unlike %j alone', (text, number, ownPhone) => {
  expect(splitTextSpans(text, { ownPhone })).toMatchObject([{ kind: 'plain' }]);
  expect(splitTextSpans(number, { ownPhone })).toMatchObject([
    { kind: 'link' },
  ]);
});

test.each([
  '3. März 1950',
  '1er août 1950',
  '3 de diciembre de 1950',
  'geb. 1950',
  'née le 3 mai 50',
  'Frau Özdemir',
  'Herrn Müller',
  'Mme Lefèvre',
  'M. Dupont',
  'Sra. Núñez',
  'Dña. Carmen',
  'Patientin Anna Weber',
  'paciente Luis Ortega',
  'Bett 12',
  'chambre 204',
  'habitación 31B',
  'Fall-Nr. 4711',
  'NHC 4711',
  '06 39 98 12 34',
  '1 50 03 75 123 456 78',
  '00000000T',
  '600 00 00 00',
  '+34 91 000 00 00',
])('the identifier review finds %j', identifier => {
  expect(listPossibleIdentifiers(`(${identifier})`)).toEqual([identifier]);
});

test.each([
  'Penicillin 1000000 IE',
  'Nystatin 500 000 I.E.',
  'héparine 25 000 UI',
  '1200000 unidades',
  '250000 Kopien',
  'Frau mit Dyspnoe seit 3 Tagen',
  'M. tuberculosis',
  '1 enema 1000 ml',
])('the identifier review accepts %j', text => {
  expect(listPossibleIdentifiers(text)).toEqual([]);
});

test.each([
  ['Befund Mueller.pdf', 'Frau Müller, Bett 12', true],
  ['liegt in Bett 12', 'Frau Müller, Bett 12', true],
  ['Frau, 80, aus dem Bett gestürzt', 'Frau Müller, Bett 12', false],
  ['dolor de la rodilla', 'Sr. de la Fuente', false],
])('containsPatientReference(%j, %j) is %s', (text, reference, isExpected) => {
  expect(containsPatientReference(text, reference)).toBe(isExpected);
});

test.each([
  'Prof. Dr. med.',
  'PD Dr.',
  'Frau Dr.',
  'Pr',
  'Mme',
  'Dra.',
  'Sra.',
])('removeTitles removes %j', title => {
  expect(removeTitles(`${title} Prisca Drews`)).toBe('Prisca Drews');
});

test.each([
  'Kardiologie in Bereitschaft',
  'Kardiologie de garde',
  'de guardia Kardiologie',
])('%j selects the on-call status', query => {
  expect(parseOnCallQuery(query)).toEqual({
    isOnCall: true,
    text: 'kardiologie',
  });
});

/** By the server's directory and by the search of the contacts. */
function isFoundByBoth(text, query) {
  const terms = extractTerms(text);
  return (
    extractQueryWords(query).every(word =>
      terms.some(term => term.startsWith(word)),
    ) && filterContacts([{ profile: { fullName: text } }], query).length === 1
  );
}

test.each([
  'Cardiology, Kardiologie, Kardiologin, cardiologue, Cardiología, cardióloga',
  'Paediatrics, Pädiatrie, Kinderärztin, pédiatre, Pediatría',
  'Anaesthetics, Anästhesie, anesthésiste, Anestesiología',
  'Neurosurgery, Neurochirurgie, neurochirurgien, Neurocirugía',
  'Gynaecology, Gynäkologie, Frauenarzt, Gynécologie, Ginecología',
  'Orthopaedics, Orthopädie, Orthopédie, Ortopedia',
  'Psychiatry, Psychiatrie, psychiatre, Psiquiatría',
  'Respiratory, Pneumologie, Neumología',
  'Ophthalmology, Augenheilkunde, Ophtalmologie, Oftalmología',
  'Emergency, Notaufnahme, Urgences, Médecine d’urgence, Urgencias',
  'Intensive care, Intensivmedizin, Réanimation, Medicina intensiva',
  'Internal medicine, Innere Medizin, Médecine interne, Medicina interna',
  'General practice, Allgemeinmedizin, Médecine générale, Medicina de familia',
])('each of %s finds the others', list => {
  const names = list.split(', ');
  expect(
    names.flatMap(text =>
      names
        .filter(query => !isFoundByBoth(text, query))
        .map(query => ({ text, query })),
    ),
  ).toEqual([]);
});

test.each(['Müller', 'muller', 'Mueller'])('%s finds Müller', query => {
  expect(isFoundByBoth('Jan Müller', query)).toBe(true);
});
