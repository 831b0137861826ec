import { useRef } from 'react';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * Falsy `items` are skipped. An item's `onPress` runs after the sheet has left the screen, so it
 * may open another modal, a system picker or a share sheet. `itemGroups` divides a long menu.
 */
export function MenuSheet({
  items,
  itemGroups = [items],
  onClose,
  onClosed,
  children,
  ...sheetProps
}) {
  const selectedItemRef = useRef(null);
  const shownGroups = itemGroups
    .map((group) => group.filter(Boolean))
    .filter((group) => group.length > 0);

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
      {shownGroups.map((group) => (
        <Card key={group[0].label}>
          {group.map((item) => (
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
      ))}
    </Sheet>
  );
}
