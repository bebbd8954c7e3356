/** Keeps a multi-row statement under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

export function* splitIntoPages<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    yield rows.slice(index, index + ROWS_PER_STATEMENT);
  }
}
