/** Where a value failed its schema. */
interface Fault {
  path: PropertyKey[];
}

// A damaged item is dropped whole, since part of one, such as an outline less a corner, would be wrong.
function soundItems(list: unknown[], faults: Fault[], depth: number): unknown[] {
  const damaged = new Set(faults.map(({ path }) => path[depth]));
  return list.filter((_, index) => !damaged.has(index));
}

/** Drops a list's damaged items. In a record, a damaged field that is no list takes its default. */
export function withoutDamage(value: unknown, faults: Fault[], defaults?: object): unknown {
  if (Array.isArray(value)) return soundItems(value, faults, 0);
  if (!defaults || typeof value !== 'object') return value;
  const fields = new Map<PropertyKey, unknown>(Object.entries(value ?? {}));
  for (const name of new Set(faults.map(({ path }) => path[0]))) {
    const field = fields.get(name);
    const inItems = faults.filter(({ path }) => path[0] === name && path.length > 1);
    if (Array.isArray(field) && inItems.length > 0) fields.set(name, soundItems(field, inItems, 1));
    else if (name in defaults) fields.set(name, Reflect.get(defaults, name));
    else fields.delete(name);
  }
  return Object.fromEntries(fields);
}
