import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The default export is the legacy store, which Android limits to 6 MB.
export const storage = { open: (name) => createAsyncStorage(name) };
