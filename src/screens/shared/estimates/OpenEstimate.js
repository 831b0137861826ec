import { OpenRecord } from '../records/OpenRecord.js';

export function OpenEstimate({ estimateId, ...recordProps }) {
  return (
    <OpenRecord
      kind="estimate"
      id={estimateId}
      missingMessage="It was deleted or handed to another team member."
      {...recordProps}
    />
  );
}
