export type TypeGuard<Value> = (value: unknown) => value is Value;

/** Returns null when storage is blocked, `key` is missing, or its value fails `isValid`. */
export function readStoredValue<Value>(key: string, isValid: TypeGuard<Value>): Value | null {
  try {
    const value: unknown = JSON.parse(localStorage.getItem(key) ?? 'null');
    return isValid(value) ? value : null;
  } catch {
    return null;
  }
}

/** Returns false when storage is blocked or over its quota. */
export function writeStoredValue(key: string, value: unknown): boolean {
  try {
    localStorage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
