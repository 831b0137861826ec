import {
  localDataChanged,
  localStoreClosed,
  localStoreOpened,
} from '../localStore/localStoreActions.js';

const initialState = {
  actor: null,
  /** Resident, open and recent records, by kind and id. */
  byKind: {},
  /** `{rows, isLoaded}` by kind. */
  indexes: {},
};

// Without a prototype the engine uses a hash table, instead of deriving a new shape for each new id.
const copyDictionary = (dictionary) => Object.assign(Object.create(null), dictionary);

function applyRecordChanges(previousByKind, changes) {
  const byKind = { ...previousByKind };
  for (const { kind, id, record } of changes) {
    if (byKind[kind] === previousByKind[kind]) byKind[kind] = copyDictionary(byKind[kind]);
    if (record) byKind[kind][id] = record;
    else delete byKind[kind][id];
  }
  return byKind;
}

/** Not a slice, because Immer would traverse every record and list row that it receives. */
export function recordsReducer(state = initialState, action) {
  if (localDataChanged.match(action)) {
    const { records, indexes } = action.payload;
    return {
      ...state,
      byKind: applyRecordChanges(state.byKind, records),
      indexes: indexes ? { ...state.indexes, ...indexes } : state.indexes,
    };
  }
  if (localStoreOpened.match(action)) return { ...state, actor: action.payload.actor };
  if (localStoreClosed.match(action)) return initialState;
  return state;
}
