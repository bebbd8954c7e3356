import isEqual from 'fast-deep-equal';

/** Without `value`, it removes a property. */
interface Replacement {
  readonly value?: unknown;
}

/** Consecutive elements of the previous array. */
type CopiedRun = [startIndex: number, endIndex: number];

/** The difference between two JSON values. Part of the storage format. */
export type Patch =
  | Replacement
  | { readonly properties: readonly (readonly [string, Patch])[] }
  | { readonly elements: readonly (CopiedRun | Replacement)[] };

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Matches elements by identity, which immutable updates preserve. Takes linear time. */
function createArrayPatch(
  previous: readonly unknown[],
  next: readonly unknown[],
): Patch {
  const previousIndexes = new Map(
    previous.map((element, index) => [element, index]),
  );
  const elements: (CopiedRun | Replacement)[] = [];
  for (const value of next) {
    const index = previousIndexes.get(value);
    const lastRun = elements.at(-1);
    if (index === undefined) {
      elements.push({ value });
    } else if (Array.isArray(lastRun) && lastRun[1] === index) {
      lastRun[1] += 1;
    } else {
      elements.push([index, index + 1]);
    }
  }
  return { elements };
}

export function createPatch(previous: unknown, next: unknown): Patch {
  if (Array.isArray(previous) && Array.isArray(next)) {
    return createArrayPatch(previous, next);
  }
  if (!isObject(previous) || !isObject(next)) {
    return { value: next };
  }
  return {
    properties: Object.keys({ ...previous, ...next })
      .filter(name => !isEqual(previous[name], next[name]))
      .map(name => [name, createPatch(previous[name], next[name])]),
  };
}

/** Mutates the objects in `previous`, so that a series of patches does not copy them each time. */
export function applyPatch(previous: unknown, patch: Patch): unknown {
  if ('elements' in patch) {
    return patch.elements.flatMap(element =>
      Array.isArray(element)
        ? (previous as unknown[]).slice(...element)
        : [element.value],
    );
  }
  if (!('properties' in patch)) {
    return patch.value;
  }
  const target = previous as Record<string, unknown>;
  for (const [name, propertyPatch] of patch.properties) {
    target[name] = applyPatch(target[name], propertyPatch);
    if (target[name] === undefined) {
      Reflect.deleteProperty(target, name);
    }
  }
  return target;
}
