import {
  findPhoneNumbersInText,
  type NumberFound,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

export type TextSpan = Readonly<
  | { kind: 'plain' | 'mention'; text: string }
  // `url` has the scheme http, https or tel.
  | { kind: 'link'; text: string; url: string }
>;

type PositionedSpan = TextSpan & { readonly offset: number };

/** Ends at white space, an invisible formatting character, a quotation mark, or the sentence punctuation of a non-Latin script. */
const WEB_ADDRESS_PATTERN =
  /(?<![\w@./])(?:https?:\/\/|www\.)(?:[!,.:;?]|[^\s\p{Cc}\p{Cf}\p{Terminal_Punctuation}<>"“”«»\\\u3000-\u303f\uff01-\uff1f])+/giu;
/** A host and port without user information, which could disguise the real host. */
const WEB_ORIGIN_PATTERN =
  /^https?:\/\/[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]*(?::\d+)?(?:[/?#]|$)/u;
const TRAILING_PUNCTUATION = ".,;:!?'’*…";
const OPENING_BRACKETS: Readonly<Record<string, string>> = {
  ')': '(',
  ']': '[',
};

const PHONE_CANDIDATE_PATTERN = /\d(?:[\s\p{Pd}().]{0,3}\d){6}/u;
/** A time, or a date with the year last that is not part of a longer sequence of digit groups. */
const DATE_OR_TIME_PATTERN =
  /(?<![\d+][./-]?)(?:\d\d?:\d\d|[0-3]?\d([./-]|\. )[0-3]?\d\1(?:19|20)?\d\d(?![./-]?\d))/g;
const MIN_NATIONAL_DIGIT_COUNT = 9;
const IDENTIFIER_LABEL_PATTERN =
  /(?:#|\b(?:(?:mrn|nhs|chi|urn|ssn|id|ref|lot|batch|accession)(?:\s+(?:number|num|no|nr))?|(?:hospital|hosp|patient|record|case|sample|lab)\.?\s+(?:number|num|no|nr)|(?:fall|pat\.?|patienten|proben|chargen)-?(?:nr|nummer)|kvnr|ipp|nir|dossier|nhc|historia|lote)(?:\s+is)?)[\s.:#]*$/i;
const MAX_IDENTIFIER_LABEL_LENGTH = 32;
const UNIT_PATTERN =
  /^\s*(?:%|(?:[mkµμn]?g|mcg|ml|mmol|meq|iu|ui|ie|units?|unités|unidades|einheiten|copi[ea]s|kopien|cells|cellules|células|zellen)\b)/i;

/** Removes the punctuation of the surrounding sentence, and keeps a bracket that the address itself opened. */
function trimWebAddress(candidate: string): string {
  let address = candidate;
  for (;;) {
    const lastCharacter = address.slice(-1);
    const openingBracket = OPENING_BRACKETS[lastCharacter];
    const isOutsideAddress = openingBracket
      ? address.lastIndexOf(openingBracket) <=
        address.lastIndexOf(lastCharacter, address.length - 2)
      : TRAILING_PUNCTUATION.includes(lastCharacter);
    if (!isOutsideAddress) {
      return address;
    }
    address = address.slice(0, -1);
  }
}

function findWebLinks(text: string): PositionedSpan[] {
  return [...text.matchAll(WEB_ADDRESS_PATTERN)].flatMap(match => {
    const address = trimWebAddress(match[0]);
    const url = /^www\./i.test(address)
      ? `https://${address}`
      : address.replace(/^https?/i, scheme => scheme.toLowerCase());
    return WEB_ORIGIN_PATTERN.test(url)
      ? { kind: 'link', text: address, url, offset: match.index }
      : [];
  });
}

/** Doses and patient identifiers can be valid numbers too, so a national number must be written as it is dialled. */
function isWrittenAsPhoneNumber(
  text: string,
  { number, startsAt, endsAt }: NumberFound,
): boolean {
  const spelling = text.slice(startsAt, endsAt);
  if (spelling.includes('+')) {
    return true;
  }
  const dialledDigits = number.formatNational().replace(/\D/g, '');
  const precedingText = text.slice(
    Math.max(0, startsAt - MAX_IDENTIFIER_LABEL_LENGTH),
    startsAt,
  );
  return (
    dialledDigits.length >= MIN_NATIONAL_DIGIT_COUNT &&
    spelling.replace(/\D/g, '') === dialledDigits &&
    /^0|\D/.test(spelling) &&
    !IDENTIFIER_LABEL_PATTERN.test(precedingText) &&
    !UNIT_PATTERN.test(text.slice(endsAt))
  );
}

function findPhoneLinks(text: string, ownPhone: string): PositionedSpan[] {
  if (!PHONE_CANDIDATE_PATTERN.test(text)) {
    return [];
  }
  const defaultCountry =
    parsePhoneNumberFromString(ownPhone)?.getPossibleCountries()[0];
  // The library reads digits after a comma or semicolon as an extension. The replacements keep every offset.
  const maskedText = text
    .replace(/[,;]/g, '|')
    .replace(DATE_OR_TIME_PATTERN, match => '|'.repeat(match.length));
  return findPhoneNumbersInText(maskedText, { defaultCountry })
    .filter(found => isWrittenAsPhoneNumber(text, found))
    .map(({ number, startsAt, endsAt }) => ({
      kind: 'link',
      text: text.slice(startsAt, endsAt),
      url: `tel:${number.number}`,
      offset: startsAt,
    }));
}

/** Splits `text` into spans that concatenate to it. National phone numbers are read in the country of `ownPhone`. */
export function splitTextSpans(
  text: string,
  {
    ownPhone = '',
    mentions = [],
  }: {
    ownPhone?: string;
    mentions?: readonly { start: number; end: number }[];
  },
): TextSpan[] {
  const candidates = [
    ...findWebLinks(text),
    ...findPhoneLinks(text, ownPhone),
    ...mentions.map(({ start, end }): PositionedSpan => ({
      kind: 'mention',
      text: text.slice(start, end),
      offset: start,
    })),
  ].sort(
    (left, right) =>
      left.offset - right.offset || right.text.length - left.text.length,
  );
  const spans: TextSpan[] = [];
  let endOffset = 0;
  for (const { offset, ...span } of candidates) {
    if (offset >= endOffset) {
      spans.push({ kind: 'plain', text: text.slice(endOffset, offset) }, span);
      endOffset = offset + span.text.length;
    }
  }
  spans.push({ kind: 'plain', text: text.slice(endOffset) });
  return spans.filter(span => span.text !== '');
}
