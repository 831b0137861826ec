import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { RowInsetContext } from './RowInsetContext.js';
import { SplitRow } from './SplitRow.js';
import { Text } from './Text.js';
import { sizes, spacing } from './theme/tokens.js';
import { useAnnouncement } from './useAnnouncement.js';

/** A label with a control at its right. The control carries the accessible name. */
export function ControlRow({ ref, label, description, error, onLabelPress, children }) {
  const inset = useContext(RowInsetContext);
  useAnnouncement(error);

  return (
    <SplitRow
      trailing={children}
      ref={ref}
      collapsable={false}
      style={[inset > 0 && styles.inCard, { paddingHorizontal: inset }]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onLabelPress} style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {Boolean(error) && (
          <Text role="alert" variant="label" color="danger">
            {error}
          </Text>
        )}
        {!error && Boolean(description) && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </Pressable>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  inCard: { paddingVertical: spacing.sm },
  texts: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
