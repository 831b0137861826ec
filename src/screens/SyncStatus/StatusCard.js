import { formatTimestamp } from '@dentwright/domain/dates/formatDate.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useTheme } from '../../components/theme/useTheme.js';
import { describeSyncProgress, getDownloadFraction } from './describeSyncStatus.js';
import { STATUS_ICONS } from './statusIcons.js';

export function StatusCard({ status }) {
  const { colors, sizes } = useTheme();
  const { icon, title, explanation } = describeSyncProgress(status);
  const { download, lastSyncAt } = status;
  const Icon = STATUS_ICONS[icon];

  return (
    <Card padded>
      <Row gap="md">
        <Icon color={status.problem ? colors.textMuted : colors.action} size={sizes.iconLg} />
        <Text role="status" variant="title" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text>{explanation}</Text>
      {download?.totalCount > 0 && (
        <>
          <ProgressBar label="Download" fraction={getDownloadFraction(download)} />
          <Text variant="secondary" color="textMuted" tabular>
            {download.storedCount.toLocaleString('en-US')} of{' '}
            {formatCount(download.totalCount, 'item')} downloaded
          </Text>
        </>
      )}
      {!download && Boolean(lastSyncAt) && (
        <Text variant="secondary" color="textMuted">
          Last synced {formatTimestamp(lastSyncAt)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
