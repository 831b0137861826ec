import { useRef } from 'react';
import { Card } from './Card.js';
import { Column } from './Column.js';
import { ListRow } from './ListRow.js';
import { MenuSection } from './MenuSection.js';
import { Sheet } from './Sheet.js';

/**
 * Falsy `items` are skipped. An item's `onPress` runs after the sheet has left the screen, so it
 * may open another modal, a system picker or a share sheet. A menu too long for a list passes
 * `sections` instead, each with the props of a `MenuSection`.
 */
export function MenuSheet({ items, sections, onClose, onClosed, children, ...sheetProps }) {
  const selectedItemRef = useRef(null);
  const shownItems = items?.filter(Boolean) ?? [];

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
      {shownItems.length > 0 && (
        <Card>
          {shownItems.map((item) => (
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
      )}
      {sections && (
        <Column gap="xs">
          {sections.map((section) => (
            <MenuSection key={section.title} {...section} onSelect={selectItem} />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
