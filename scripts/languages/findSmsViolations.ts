/** 160 characters of the GSM 7-bit default alphabet. Any other character reduces an SMS to 70. */
const SINGLE_SMS_PATTERN = /^[ -Z_a-z£¥¡¿§àäåæèéìñòöøùüßÄÅÆÇÉÑÖØÜ]{1,160}$/;
/** As long as the longest inserted value, a registration code. */
const SAMPLE_VALUE = '000000';

export function findSmsViolations(
  language: string,
  texts: Readonly<Record<string, string>>,
): string[] {
  return Object.entries(texts)
    .filter(
      ([, text]) =>
        !SINGLE_SMS_PATTERN.test(text.replace(/{{\w+}}/g, SAMPLE_VALUE)),
    )
    .map(
      ([key]) =>
        `text does not fit one GSM 7-bit SMS: language=${language} key=${key}`,
    );
}
