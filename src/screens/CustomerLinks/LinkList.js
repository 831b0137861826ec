import { getBusinessDate } from '@dentwright/domain/dates/businessDate.js';
import { formatDate, formatTimestamp } from '@dentwright/domain/dates/formatDate.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListRow } from '../../components/ListRow.js';
import { Row } from '../../components/Row.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { selectDocumentSettings } from '../../redux/settings/settingsSelectors.js';
import { runWithRetryToast } from '../shared/errors/runWithRetryToast.js';

function describeLifetime({ createdAt, expiresAt }, timeZone) {
  const expiryDate = formatDate(getBusinessDate(expiresAt, timeZone));
  return `Made ${formatTimestamp(createdAt, timeZone)}\nWorks until ${expiryDate}`;
}

/** Only `newLink` has a `url`: the server stores none, so an older link cannot be shared again. */
export function LinkList({ links, newLink, onShare, onRevoke }) {
  const { timeZone } = useSelector(selectDocumentSettings);
  const [revokedLinkId, setRevokedLinkId] = useState(null);

  async function confirmRevocation() {
    await runWithRetryToast(() => onRevoke(revokedLinkId));
    setRevokedLinkId(null);
  }

  return (
    <>
      <SectionHeader title="Active links" />
      <Card>
        {links.length === 0 && (
          <ListRow title="No active links" subtitle="Send one by text or e-mail" />
        )}
        {links.map((link) => (
          <ListRow
            key={link.id}
            title={`For the ${link.party}`}
            subtitle={describeLifetime(link, timeZone)}
          >
            {link.id === newLink?.id && (
              <Text selectable variant="secondary">
                {newLink.url}
              </Text>
            )}
            <Row wrap justify="flex-end">
              {link.id === newLink?.id && (
                <Button
                  label="Share again"
                  variant="plain"
                  compact
                  onPress={() => onShare(newLink)}
                />
              )}
              <Button
                label="Revoke"
                variant="dangerPlain"
                compact
                onPress={() => setRevokedLinkId(link.id)}
              />
            </Row>
          </ListRow>
        ))}
      </Card>
      <ConfirmDialog
        visible={revokedLinkId !== null}
        title="Revoke this link?"
        message="It stops working for everyone who has it. An approval already given through it stands."
        confirmLabel="Revoke link"
        destructive
        onConfirm={confirmRevocation}
        onCancel={() => setRevokedLinkId(null)}
      />
    </>
  );
}
