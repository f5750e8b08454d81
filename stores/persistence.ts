import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options of zustand's `persist`. Raise `version` and add `migrate` when the shape changes. */
export function createPersistOptions<State, Persisted = State>(
  name: string,
): PersistOptions<State, Persisted> {
  return { name: `stallwatch.${name}`, version: 1, storage: createJSONStorage(() => AsyncStorage) };
}
