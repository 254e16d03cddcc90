import { useEffect, useState } from 'preact/hooks';
import { readStoredValue, writeStoredValue, type TypeGuard } from './browserStorage';

/** State that is written to `localStorage` on every change and follows the changes of other tabs. */
export function useStoredValue<Value>(
  key: string,
  isValid: TypeGuard<Value>,
  defaultValue: Value,
): [value: Value, saveValue: (value: Value) => void, isSaved: boolean] {
  const [value, setValue] = useState(() => readStoredValue(key, isValid) ?? defaultValue);
  const [isSaved, setIsSaved] = useState(true);

  useEffect(() => {
    function handleStorage(event: StorageEvent): void {
      if (event.key === key) setValue((currentValue) => readStoredValue(key, isValid) ?? currentValue);
    }
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  }, [key, isValid]);

  function saveValue(nextValue: Value): void {
    setValue(nextValue);
    setIsSaved(writeStoredValue(key, nextValue));
  }

  return [value, saveValue, isSaved];
}
