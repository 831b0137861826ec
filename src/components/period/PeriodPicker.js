import { formatPeriod } from '@dentwright/domain/dates/formatPeriod.js';
import { MIN_PERIOD_DATE, shiftPeriod } from '@dentwright/domain/dates/periods.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../IconButton.js';
import { Text } from '../Text.js';
import { createThemedStyles } from '../theme/createThemedStyles.js';
import { useTheme } from '../theme/useTheme.js';
import { PeriodSheet } from './PeriodSheet.js';

/** `period` is a `Period` of domain/dates/periods.js, and `today` a business date. */
export function PeriodPicker({ period, today, onChange, allowsAllTime = false }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatPeriod(period);

  return (
    <View style={styles.picker}>
      <IconButton
        icon={ChevronLeft}
        label="Previous period"
        color="action"
        disabled={period.startDate <= MIN_PERIOD_DATE}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Pressable
        role="button"
        aria-label={`Period: ${label}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.current, pressed && styles.pressed]}
      >
        <Text variant="label" align="center" style={styles.label}>
          {label}
        </Text>
        <ChevronDown color={colors.textMuted} size={sizes.iconSm} />
      </Pressable>
      <IconButton
        icon={ChevronRight}
        label="Next period"
        color="action"
        disabled={period.endDate >= today}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
      <PeriodSheet
        visible={isOpen}
        period={period}
        today={today}
        allowsAllTime={allowsAllTime}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  current: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: opacities.pressed },
}));
