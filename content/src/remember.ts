/** Runs `load` once for each set of arguments, however many passages ask for the same thing. */
export function remember<Keys extends (string | number)[], Value>(load: (...keys: Keys) => Value) {
  const loaded = new Map<string, Value>();
  return (...keys: Keys): Value => {
    const key = keys.join('\t');
    const value = loaded.get(key) ?? load(...keys);
    loaded.set(key, value);
    return value;
  };
}
