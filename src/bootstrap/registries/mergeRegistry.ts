type Intersection<Union> = (
  Union extends unknown ? (member: Union) => void : never
) extends (members: infer Members) => void
  ? Members
  : never;

/** Merges the records that a registry module exports. The result's type has exactly their keys, so a missing one is a compile error. */
export function mergeRegistry<Registry extends Record<string, object>>(
  registry: Registry,
): Intersection<Registry[keyof Registry]> {
  return Object.assign({}, ...Object.values(registry));
}
