import { formatTimestamp } from '@dentwright/domain/dates/formatDate.js';
import { describeHistoryEvent } from '@dentwright/domain/estimates/describeHistoryEvent.js';
import { formatVehicle } from '@dentwright/domain/estimates/formatVehicle.js';
import { listHistory } from '@dentwright/domain/estimates/history.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectResidentRecords } from '../../redux/records/recordSelectors.js';
import { selectDocumentSettings } from '../../redux/settings/settingsSelectors.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';

const ICONS_BY_TYPE = {
  created: FileText,
  approved: CircleCheck,
  supplemented: FileDiff,
  declined: Ban,
  priceOverridden: Pencil,
  reopened: Undo2,
  invoiced: Receipt,
  invoiceVoided: Ban,
  paid: Banknote,
  paymentReversed: Undo2,
  reassigned: ArrowRightLeft,
};

export function HistoryScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <OpenEstimate estimateId={estimateId} title="History">
      <History estimateId={estimateId} />
    </OpenEstimate>
  );
}

function History({ estimateId }) {
  const navigation = useNavigation();
  const estimate = useSelector((state) => selectEstimate(state, estimateId));
  return (
    <Screen
      title="History"
      subtitle={joinParts([estimate.number, formatVehicle(estimate)])}
      onBack={navigation.goBack}
    >
      <Card>
        {listHistory(estimate)
          .reverse()
          .map((event) => (
            <EventRow key={event.id} event={event} estimate={estimate} />
          ))}
      </Card>
    </Screen>
  );
}

function EventRow({ event, estimate }) {
  const navigation = useNavigation();
  const { timeZone } = useSelector(selectDocumentSettings);
  const members = useSelector((state) => selectResidentRecords(state, 'member'));
  const getMemberName = (userId) =>
    members.find(({ id }) => id === userId)?.name || 'Former member';
  const { title, detail, cents } = describeHistoryEvent(event, estimate, getMemberName);
  const { approvalId, occurredAt, type, userId } = event;
  const openCopy = () =>
    navigation.navigate('ApprovedCopy', { estimateId: estimate.id, approvalId });

  return (
    <ListRow
      icon={ICONS_BY_TYPE[type]}
      title={title}
      subtitle={joinParts([cents != null && formatCents(cents), detail])}
      onPress={approvalId ? openCopy : undefined}
    >
      <Text variant="caption" color="textMuted">
        {joinParts([formatTimestamp(occurredAt, timeZone), userId && getMemberName(userId)])}
      </Text>
    </ListRow>
  );
}
