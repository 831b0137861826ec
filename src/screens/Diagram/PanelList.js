import {
  describePanel,
  isPanelMarked,
  listDamagePhrases,
  SEVERITY_LABELS,
} from '@dentwright/domain/panels/describePanel.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { isHailEntryMode } from '@dentwright/domain/pricing/entryMode.js';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { PanelBadge } from '../../components/PanelBadge.js';
import { ScrollArea } from '../../components/scrolling/ScrollArea.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { selectVisiblePanelKeys } from '../../redux/damage/damageSelectors.js';
import { usePanelState } from './usePanelState.js';

/** Offers both gestures of the diagram as buttons: a row opens details, and its button is the tap. */
export function PanelList({ estimateId, bodyStyle, ...rowProps }) {
  const styles = useStyles();
  const panelKeys = useSelector((state) => selectVisiblePanelKeys(state, estimateId), shallowEqual);

  return (
    <ScrollArea style={styles.fill} contentStyle={styles.content}>
      <Card>
        {panelKeys.map((panelKey) => (
          <PanelRow
            key={panelKey}
            estimateId={estimateId}
            panelKey={panelKey}
            panelLabel={getPanelLabel(panelKey, bodyStyle)}
            {...rowProps}
          />
        ))}
      </Card>
    </ScrollArea>
  );
}

function PanelRow({
  estimateId,
  panelKey,
  panelLabel,
  entryMode,
  isReadOnly,
  onTap,
  onOpenDetail,
}) {
  const styles = useStyles();
  const { summary, isSelected, viewRef } = usePanelState(estimateId, panelKey);
  const isHail = isHailEntryMode(entryMode);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.row, isSelected && styles.selected]}>
      <View style={styles.fill}>
        <ListRow
          leading={<View style={styles.badgeSpace} />}
          title={panelLabel}
          subtitle={describeRowDamage(summary)}
          label={describePanel(panelLabel, summary, summary.photoCount)}
          accessibilityHint="Opens panel details"
          onPress={() => onOpenDetail(panelKey)}
        />
      </View>
      {/* Outside the button, whose visible text must match its spoken label for voice control. */}
      <View style={styles.badge}>
        <PanelBadge summary={summary} />
      </View>
      {!isReadOnly && (
        <IconButton
          icon={isHail ? Hash : Plus}
          label={isHail ? `Enter count for ${panelLabel}` : `Add dent to ${panelLabel}`}
          variant="filled"
          color="action"
          style={styles.tapButton}
          onPress={() => onTap(panelKey)}
        />
      )}
    </View>
  );
}

function describeRowDamage(summary) {
  return isPanelMarked(summary) ? listDamagePhrases(summary).join(', ') : SEVERITY_LABELS.none;
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  content: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  badgeSpace: { width: sizes.badge },
  badge: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  selected: { backgroundColor: colors.actionTint },
  tapButton: { marginRight: spacing.md },
}));
