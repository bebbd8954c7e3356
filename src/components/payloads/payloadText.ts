import type {
  ContentTypes,
  DroppedAction,
  DropReason,
  SummaryContent,
} from '../../services/messaging/model/types';

/** The content kinds of the protocol, and the placeholders. */
export type StoredKind = keyof ContentTypes;

type SummaryOf<Kind> = Extract<SummaryContent, { kind: Kind }>;

interface ContentText<Kind extends StoredKind> {
  /** Represents the message in lists, banners and quotes. */
  getPreview(content: ContentTypes[Kind]): string;
  /** Precedes the preview outside the timeline, because two patients can share a title. */
  getPatientReference?(content: ContentTypes[Kind]): string;
  /** What a screen reader says after the primary text. */
  listAccessibilityNotes?(content: ContentTypes[Kind]): readonly string[];
  /** Plain text for the patient record. An empty line is omitted. */
  listSummaryLines(summary: SummaryOf<Kind>): readonly string[];
  /** What members did with the message. Each is a block of its own, so that the message's text cannot imitate it. */
  listSummaryNotes?(
    summary: SummaryOf<Kind>,
    formatTime: (timeMs: number) => string,
  ): readonly string[];
  /** Follows the author in the heading of a summary entry. */
  getSummaryMark?(summary: SummaryOf<Kind>): string;
  /** Names the unsent input of the kind's form. */
  getDraftLabel?(): string;
}

/** The part of `PayloadViews` that needs no React. An omission is a compile error. */
export type PayloadTexts = {
  readonly [Kind in StoredKind]: ContentText<Kind>;
} & Readonly<
  Record<
    `droppedAction:${DroppedAction}` | `dropReason:${DropReason}`,
    () => string
  >
>;

/** The result must only be called with a value of the same `kind`, which TypeScript cannot express. */
export function getContentText(texts: PayloadTexts, kind: StoredKind) {
  return texts[kind] as ContentText<StoredKind>;
}
