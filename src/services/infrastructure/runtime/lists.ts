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
