import type { Signal } from './signals';

/**
 * Carries signals between processes, at most once: `SignalRecovery` finds those that it loses. Every implementation
 * receives NOTIFY, which commits with its transaction and which operator commands use. They differ in how they carry
 * messages and receipts, which are nearly all signals.
 */
export interface SignalBus {
  /** Whether NOTIFY can arrive. */
  isListening(): boolean;
  /** Whether every connection of the bus is open. */
  isConnected(): boolean;
  /** Whether the next batch must NOTIFY in its transaction, instead of calling `publishSignal` after it. */
  needsNotify(): boolean;
  /** Sends each item to the other processes that subscribe to one of its subjects. Never throws. */
  publishSignal(signal: Signal): void;
  addSubscription(subject: string): void;
  removeSubscription(subject: string): void;
  close(): Promise<void>;
}

export interface SignalBusOptions {
  /** The `writerId` of this process, and the `application_name` by which others see that it is alive. */
  readonly processName: string;
  /** With a `subject`, `signal` has all items of that subject. Without one it can include items of any. */
  onSignal(signal: Signal, subject?: string): void;
  /** The LISTEN connection was replaced, so the database may have been restored. */
  onReconnect(): void;
}
