import { expandUmlauts, foldSearchText } from '@wardline/protocol';

/** A shorter number is too common in clinical text to identify anyone, unless its label is beside it. */
const MIN_NUMBER_LENGTH = 4;
const TITLE_WORDS =
  'mr mrs ms miss dr herr frau mme mlle monsieur madame sr sra senor senora'.split(
    ' ',
  );
/** Words that label, locate or connect the parts of a reference. Alone, they identify no patient. */
const LABEL_WORDS = new Set([
  ...TITLE_WORDS,
  ...`ward room bed bay cubicle cot chair trolley space unit floor corridor clinic theatre recovery isolation
  side left right upper lower resus majors minors icu itu hdu ccu nicu picu amu ed
  patient pt hospital number no id mrn nhs dob born age aged man woman male female baby
  the and of in on at
  station zimmer bett patientin pat nr geb und
  chambre lit salle unite etage patiente dossier ipp
  cama habitacion planta unidad paciente historia nhc de del la`.split(/\s+/),
]);

const splitTokens = (text: string): string[] =>
  foldSearchText(text).match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];

const isNumber = (token = '') => /^\p{N}/u.test(token);

/** Words of both letters and digits, such as "A4". */
const listCodes = (text: string): string[] =>
  foldSearchText(text)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(word => /\p{L}/u.test(word) && /\p{N}/u.test(word));

/** A label with its value: "bed 12", "bed A4", "bay C" or "Mr Ward". Empty when no value follows the label. */
function joinLabelledValue([
  label = '',
  first = '',
  second = '',
]: readonly string[]): string {
  if (isNumber(first) || (first && TITLE_WORDS.includes(label))) {
    return label + first;
  }
  if (isNumber(second)) {
    return label + first + second;
  }
  return first.length === 1 ? label + first : '';
}

/** The whole reference, its names, its long numbers and its labelled values, without separators. */
function listIdentifyingParts(reference: string): string[] {
  const tokens = splitTokens(reference);
  const numbers = [
    ...(reference.match(/\p{N}[\p{N}\s./-]*/gu) ?? []),
    ...tokens.filter(isNumber),
  ].map(number => splitTokens(number).join(''));
  return [
    tokens.join(''),
    ...numbers.filter(number => number.length >= MIN_NUMBER_LENGTH),
    ...tokens.map((token, index) => {
      if (LABEL_WORDS.has(token)) {
        return joinLabelledValue(tokens.slice(index));
      }
      return token.length > 1 && !isNumber(token) ? token : '';
    }),
  ].filter(Boolean);
}

function containsIdentifyingPart(text: string, reference: string): boolean {
  // A code without its label must match as one word, or "A4" would match "a 4 cm mass".
  const textCodes = listCodes(text);
  if (listCodes(reference).some(code => textCodes.includes(code))) {
    return true;
  }
  const spacedText = ` ${splitTokens(text).join(' ')} `;
  return listIdentifyingParts(reference).some(part => {
    // Scripts without letter case often have no spaces between words either.
    const boundary = /\p{Lo}|\p{N}{5}/u.test(part) ? '' : ' ';
    // `part` has only letters and digits, so it needs no escaping.
    return new RegExp(boundary + [...part].join(' ?') + boundary, 'u').test(
      spacedText,
    );
  });
}

/** Whether `text` has `reference`, or a name, code or number from it, in any case, spacing, punctuation or umlaut spelling. */
export function containsPatientReference(
  text: string,
  reference: string,
): boolean {
  return (
    containsIdentifyingPart(text, reference) ||
    containsIdentifyingPart(expandUmlauts(text), expandUmlauts(reference))
  );
}
