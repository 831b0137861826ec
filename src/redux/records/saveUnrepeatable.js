import { ChangeRefusedError } from '@dentwright/domain/sync/ChangeRefusedError.js';

/**
 * Runs `save`, and resolves once its writes are durable. A save whose write is being retried still
 * takes effect, though its user may have left the form and be trying again. So another is refused
 * meanwhile, where it would record a second invoice or payment.
 */
export async function saveUnrepeatable(localStore, save) {
  if (localStore.unrepeatableSaveCount > 0 && localStore.storage.writeError) {
    throw new ChangeRefusedError(
      'write_pending',
      'Your last step is still waiting to be saved. Free up storage on this phone to finish it.',
    );
  }
  localStore.unrepeatableSaveCount += 1;
  try {
    await save();
    await localStore.storage.waitUntilDurable();
  } finally {
    localStore.unrepeatableSaveCount -= 1;
  }
}
