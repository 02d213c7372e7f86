/** Builds a value on first use, and keeps it as long as its source lives. */
export function oncePer<Source extends object, Value>(
  build: (source: Source) => Value,
): (source: Source) => Value {
  const built = new WeakMap<Source, Value>();
  return (source) => {
    if (!built.has(source)) built.set(source, build(source));
    return built.get(source) as Value;
  };
}
