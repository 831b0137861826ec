import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider.js';
import { RowInsetContext } from './RowInsetContext.js';
import { createThemedStyles } from './theme/createThemedStyles.js';
import { spacing } from './theme/tokens.js';

/** Holds rows divided by hairlines or, when `padded`, free content. */
export function Card({ padded = false, style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded, style]} {...viewProps}>
      <RowInsetContext value={padded ? spacing.none : spacing.lg}>
        {padded ? children : insertDividers(children)}
      </RowInsetContext>
    </View>
  );
}

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
