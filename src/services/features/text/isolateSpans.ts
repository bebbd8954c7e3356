import {
  getDirectionMark,
  hasRightToLeftText,
  isolateText,
} from '../../../text/textDirection';
import type { TextSpan } from './textSpans';

/** Stops a mention or link from reordering the text around it, or from setting the direction of the paragraph that it starts. */
export function isolateSpans(spans: readonly TextSpan[]): readonly TextSpan[] {
  if (!spans.some(({ text }) => hasRightToLeftText(text))) {
    return spans;
  }
  const isolatedSpans = spans.map(span =>
    span.kind === 'plain' ? span : { ...span, text: isolateText(span.text) },
  );
  const firstWords = spans.find(
    ({ kind, text }) => kind === 'plain' && /\p{L}/u.test(text),
  );
  return firstWords && firstWords !== spans[0]
    ? [
        { kind: 'plain', text: getDirectionMark(firstWords.text) },
        ...isolatedSpans,
      ]
    : isolatedSpans;
}
