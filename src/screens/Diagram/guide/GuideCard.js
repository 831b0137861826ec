import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bar } from '../../../components/Bar.js';
import { Button } from '../../../components/Button.js';
import { PanelBadge } from '../../../components/PanelBadge.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { createThemedStyles } from '../../../components/theme/createThemedStyles.js';
import { sizes, spacing } from '../../../components/theme/tokens.js';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { LegendRow } from './LegendRow.js';
import { SEVERITY_LEGEND } from './severityLegend.js';

const ARROW_SIZE = 18;
const MARGIN = spacing.lg;

/** One step's text, under an arrow that points at `target`, a circle in window coordinates. */
export function GuideCard({ step, progress, target, nextLabel, onNext, onSkip }) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${step.title}. ${step.message}`);

  const width = Math.min(frame.width - 2 * MARGIN, sizes.maxDialogWidth);
  const left = Math.min(Math.max(target.x - width / 2, MARGIN), frame.width - MARGIN - width);
  const top = target.y + target.radius + spacing.xl;
  const maxHeight = frame.height - insets.bottom - MARGIN - top;

  return (
    <Bar style={[styles.card, { left, top, width, maxHeight }]}>
      <View style={[styles.arrow, { left: target.x - left - ARROW_SIZE / 2 }]} />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="title">
          {step.title}
        </Text>
        <Text color="textMuted">{step.message}</Text>
        {step.showsLegend &&
          SEVERITY_LEGEND.map(({ severity, title }) => (
            <LegendRow
              key={severity}
              symbol={<PanelBadge summary={{ severity }} diameter={sizes.icon} />}
              title={title}
            />
          ))}
      </ScrollView>
      <Row wrap justify="flex-end">
        <Text variant="label" color="textMuted" style={styles.progress}>
          {progress}
        </Text>
        {onSkip && <Button label="Skip" variant="plain" onPress={onSkip} />}
        <Button label={nextLabel} onPress={onNext} style={styles.next} />
      </Row>
    </Bar>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii }) => {
  // The dark theme's card color is too close to the dimmed screen behind it.
  const backgroundColor = isDark ? colors.fill : colors.card;
  return {
    card: {
      position: 'absolute',
      padding: spacing.lg,
      gap: spacing.md,
      borderRadius: radii.lg,
      backgroundColor,
    },
    arrow: {
      position: 'absolute',
      top: -ARROW_SIZE / 2,
      width: ARROW_SIZE,
      height: ARROW_SIZE,
      backgroundColor,
      transform: [{ rotate: '45deg' }],
    },
    scroller: { flexGrow: 0 },
    content: { gap: spacing.sm },
    progress: { flexGrow: 1 },
    next: { paddingHorizontal: spacing.xl },
  };
});
