import { useRef } from 'react';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * Falsy `items` are skipped. An item's `onPress` runs after the sheet has left the screen, so it
 * may open another modal, a system picker or a share sheet.
 */
export function MenuSheet({ items, onClose, onClosed, children, ...sheetProps }) {
  const selectedItemRef = useRef(null);

  function selectItem(item) {
    selectedItemRef.current = item;
    onClose();
  }

  function handleClosed() {
    const selectedItem = selectedItemRef.current;
    selectedItemRef.current = null;
    onClosed?.();
    selectedItem?.onPress();
  }

  return (
    <Sheet onClose={onClose} onClosed={handleClosed} {...sheetProps}>
      {children}
      <Card>
        {items.filter(Boolean).map((item) => (
          <ListRow
            key={item.label}

            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            destructive={item.destructive}
            disabled={item.disabled}
            chevron={false}
            onPress={() => selectItem(item)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
