import { Banner } from '../../../components/Banner.js';
import { DiscardChangesGuard } from '../../shared/forms/DiscardChangesGuard.js';
import { SubmitFooter } from '../../shared/forms/SubmitFooter.js';

export function PriceEditorFooter({ editor }) {
  return (
    <>
      {editor.wasMerged && (
        <Banner
          tone="warning"
          title="Prices changed on another device"
          message="Your changes are now on top of them. Check and save again."
        />
      )}
      <SubmitFooter label="Save prices" request={editor.request} onSubmit={editor.submit} />
      <DiscardChangesGuard when={editor.isDirty} />
    </>
  );
}
