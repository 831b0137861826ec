import Pointer from 'lucide-react-native/icons/pointer';
import Timer from 'lucide-react-native/icons/timer';
import { Card } from '../../../components/Card.js';
import { PanelBadge } from '../../../components/PanelBadge.js';
import { Sheet } from '../../../components/Sheet.js';
import { useTheme } from '../../../components/theme/useTheme.js';
import { getGestureHelp } from './gestureHelp.js';
import { LegendRow } from './LegendRow.js';
import { SEVERITY_LEGEND } from './severityLegend.js';

const MARK_LEGEND = [
  { title: 'Not PDR-repairable', summary: { severity: 'severe', notRepairable: true } },
  {
    title: 'White: needs a price',
    message: 'The price list has none for this damage',
    summary: { severity: 'none', needsPrice: true },
  },
  { title: 'Has photos', summary: { severity: 'none', photoCount: 1 } },
];

export function HelpSheet({ visible, entryMode, onClose }) {
  const { colors, sizes } = useTheme();
  const { tap, hold } = getGestureHelp(entryMode);
  const iconProps = { color: colors.action, size: sizes.iconLg };

  return (
    <Sheet visible={visible} title="Colors and gestures" onClose={onClose}>
      <Card padded>
        {SEVERITY_LEGEND.map(({ severity, title, range }) => (
          <LegendRow
            key={severity}
            symbol={<PanelBadge summary={{ severity }} />}
            title={title}
            message={range}
          />
        ))}
      </Card>
      <Card padded>
        <LegendRow symbol={<Pointer {...iconProps} />} title={tap.title} message={tap.message} />
        <LegendRow symbol={<Timer {...iconProps} />} title={hold.title} message={hold.message} />
      </Card>
      <Card padded>
        {MARK_LEGEND.map(({ title, message, summary }) => (
          <LegendRow
            key={title}
            symbol={<PanelBadge summary={summary} />}
            title={title}
            message={message}
          />
        ))}
      </Card>
    </Sheet>
  );
}
