import Check from 'lucide-react-native/icons/check';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';
import { useTheme } from './theme/useTheme.js';

/** Picks one of `options` and closes. `children` render above the options. */
export function OptionSheet({ title, options, value, onSelect, onClose, children, ...sheetProps }) {
  const { colors, sizes } = useTheme();

  function selectOption(optionValue) {
    onClose();
    onSelect(optionValue);
  }

  return (
    <Sheet title={title} onClose={onClose} {...sheetProps}>
      {children}
      {options.length > 0 && (
        <Card role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              chevron={false}
              trailing={option.value === value && <Check color={colors.action} size={sizes.icon} />}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
