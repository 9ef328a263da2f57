import AsyncStorage from '@react-native-async-storage/async-storage';

import { decodeValue, type StorageFormat } from './storageFormat';
import { readText, removeKeys } from './writeQueue';

export interface ReadFailure {
  key: string;
  error: unknown;
  /** The stored text, unless storage could not return it. */
  text?: string;
}

export interface ReadOutcome<Value> {
  value?: Value;
  failure?: ReadFailure;
}

/** Returns neither `value` nor `failure` if `key` is absent. */
export async function readValue<Value>(key: string, format: StorageFormat<Value>): Promise<ReadOutcome<Value>> {
  let text: string | undefined;
  try {
    text = (await readText(key)) ?? undefined;
    return text === undefined ? {} : { value: decodeValue(format, text) };
  } catch (error) {
    return { failure: { key, error, text } };
  }
}

/** Frees the key of a value that failed to load, and keeps its text under another key. */
export async function quarantineValue({ key, text }: ReadFailure): Promise<void> {
  if (text !== undefined) await AsyncStorage.setItem(`${key}:unreadable:${Date.now()}`, text);
  await removeKeys([key]);
}
