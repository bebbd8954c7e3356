import {
  CONTRACTS,
  type ContractCase,
  type ContractContext,
} from '../contracts';

const AUTOMATIC_CASE_TIMEOUT_MS = 30_000;

export interface CaseResult {
  readonly title: string;
  readonly durationMs: number;
  /** Null when the case passed. */
  readonly failure: string | null;
}

async function runCase(
  contractCase: ContractCase,
  context: ContractContext,
): Promise<string | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((_resolve, reject) => {
    if (!contractCase.isInteractive) {
      timer = setTimeout(
        () =>
          reject(
            new Error(`timed out: timeoutMs=${AUTOMATIC_CASE_TIMEOUT_MS}`),
          ),
        AUTOMATIC_CASE_TIMEOUT_MS,
      );
    }
  });
  try {
    await Promise.race([contractCase.run(context), timeout]);
    return null;
  } catch (error) {
    return String(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Runs either the interactive or the automatic cases, and continues after a failure. */
export async function runContracts(
  context: ContractContext,
  isInteractive: boolean,
  onResult: (result: CaseResult) => void,
): Promise<void> {
  for (const [name, contract] of Object.entries(CONTRACTS)) {
    for (const contractCase of contract) {
      if (Boolean(contractCase.isInteractive) === isInteractive) {
        const startTimeMs = Date.now();
        const failure = await runCase(contractCase, context);
        onResult({
          title: `${name}: ${contractCase.title}`,
          durationMs: Date.now() - startTimeMs,
          failure,
        });
      }
    }
  }
}
