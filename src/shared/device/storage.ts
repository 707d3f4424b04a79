import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services';

export function createNativeStorage(): KeyValueStorage {
  return createAsyncStorage('madang');
}
