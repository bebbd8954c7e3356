/** Inserts `value` into `values`, which ascend by `getKey`, after those with an equal key. */
export function insertSorted<Value>(
  values: Value[],
  value: Value,
  getKey: (value: Value) => number,
): void {
  let lowIndex = 0;
  let highIndex = values.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getKey(values[middleIndex] as Value) <= getKey(value)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  values.splice(lowIndex, 0, value);
}

/** Returns `values` with `value` appended or removed. An unchanged list keeps its identity. */
export function setListMembership<Value>(
  values: readonly Value[],
  value: Value,
  isMember: boolean,
): readonly Value[] {
  if (values.includes(value) === isMember) {
    return values;
  }
  return isMember
    ? [...values, value]
    : values.filter(other => other !== value);
}
