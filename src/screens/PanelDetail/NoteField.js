import { noteSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { useState } from 'react';
import { TextField } from '../../components/TextField.js';
import { editPanelNote } from '../../redux/damage/damageThunks.js';
import { useDispatchWithErrorToast } from '../shared/errors/useDispatchWithErrorToast.js';

export function NoteField({ panel: { estimate, panelKey, entry, isReadOnly } }) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  // Text that cannot be saved stays in the field, with the reason.
  const [invalidDraft, setInvalidDraft] = useState(null);

  function handleChangeText(note) {
    const { error } = noteSchema.safeParse(note);
    setInvalidDraft(error ? { note, message: error.issues[0].message } : null);
    if (!error) dispatchWithErrorToast(editPanelNote({ estimateId: estimate.id, panelKey, note }));
  }

  if (isReadOnly && !entry.note) return null;
  return (
    <TextField
      label="Note"
      hint="For your team. Never printed."
      multiline
      value={invalidDraft?.note ?? entry.note}
      error={invalidDraft?.message}
      editable={!isReadOnly}
      onChangeText={handleChangeText}
    />
  );
}
