import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column.js';
import { LogoMark } from '../../components/LogoMark.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { sizes, spacing } from '../../components/theme/tokens.js';
import { useIsTallWindow } from '../../components/useIsTallWindow.js';

export function BrandHeader() {
  // In a shorter window, a tall header would leave no room for the form above the keyboard.
  const isTall = useIsTallWindow();
  return (
    <Row gap="lg" style={[styles.header, isTall && styles.tall]}>
      <LogoMark size={isTall ? sizes.thumbnail : sizes.row} />
      <Column gap="none" grow>
        <Text role="heading" variant="display" color="onBar" allowFontScaling={false}>
          Dentwright
        </Text>
        <Text color="onBarMuted" allowFontScaling={false}>
          Paintless dent repair estimates
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.md },
  tall: { paddingTop: 2 * spacing.xxl, paddingBottom: spacing.xxl },
});
