import type { CodeDelivery } from '../codeDelivery/codeDelivery';
import type { AccountContext } from '../context/accountContext';
import { UsageError } from './parseTarget';

export interface CommandOption {
  readonly name: string;
  /** Names the value in the help text. Absent for a flag. */
  readonly valueName?: string;
  readonly summary: string;
}

export type OptionValues = Readonly<Record<string, unknown>>;

export interface CommandContext extends AccountContext {
  readonly codeDelivery: CodeDelivery;
  readonly options: OptionValues;
}

export interface Command {
  readonly name: string;
  /** Brackets mark an optional operand. */
  readonly operand:
    'ACCOUNT' | 'SUBJECT' | 'PHONE' | 'DIRECTORY' | 'FILE' | '[FILE]' | '';
  readonly summary: string;
  readonly options?: readonly CommandOption[];
  /** Returns the text to print. */
  runCommand(context: CommandContext, operand: string): Promise<string | null>;
}

/** Ignores case. Returns undefined when the option is absent. */
export function parseChoice<Choice extends string>(
  options: OptionValues,
  name: string,
  choices: readonly Choice[],
  expectation = `one of ${choices.join(', ')}`,
): Choice | undefined {
  const value = options[name];
  if (typeof value !== 'string') {
    return undefined;
  }
  const choice = choices.find(
    candidate => candidate.toLowerCase() === value.toLowerCase(),
  );
  if (!choice) {
    throw new UsageError(`--${name}: expected ${expectation}`);
  }
  return choice;
}

export function assertConfirmed(
  { options }: CommandContext,
  action: string,
  subject: string,
): void {
  if (!options.yes) {
    throw new UsageError(
      `${action} cannot be undone; repeat it with --yes: ${subject}`,
    );
  }
}
