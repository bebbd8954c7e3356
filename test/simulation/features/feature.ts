import type { Payload } from '@wardline/protocol';
import type { Session } from '../../../src/bootstrap/session';
import type { MessageEntry } from '../../../src/services/messaging/model/types';
import type { DisplayedState } from '../model/observation';

import type { Actor, ScheduleEntry } from '../schedule/simulation';

/** How the simulation uses and reads one feature. Its expected behaviour is in `model/rules`. */
export interface Feature {
  /** For a kind that devices send by themselves, `causedBy` names the scheduled operation that makes them. */
  readonly generators: {
    readonly [Kind in Payload['kind']]?:
      ScheduleEntry | { readonly causedBy: string };
  };
  /** Further operations by name, such as local ones and variants of a kind. */
  readonly operations?: Readonly<Record<string, ScheduleEntry>>;
  /** A bubble's state besides its text. It needs its own mark after a gap, and a shared copy has it too. */
  readContentValues?(message: MessageEntry): object | false;
  /** Reactions and the like. After a gap, the gap line that follows the bubble is their mark. */
  readResponseValues?(message: MessageEntry): object;
  /** The state that the feature shows outside the bubbles. */
  listStates?(session: Session, conversationId: string): DisplayedState[];
  /** Does what the feature's screens ask of the user after the faults have ended. */
  respondToPrompts?(actor: Actor): void;
  /** Describes what a member's device is still waiting for. */
  findPendingWork?(actor: Actor, conversationId: string): string | null;
}
