// Hermes lacks `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';

export const ids = { createId: () => createUuid() };
