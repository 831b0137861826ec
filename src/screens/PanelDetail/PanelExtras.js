import { listExtraGroups } from '@dentwright/domain/panels/panelExtras.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useContext, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CheckboxRow } from '../../components/CheckboxRow.js';
import { Column } from '../../components/Column.js';
import { ListRow } from '../../components/ListRow.js';
import { FieldScrollContext } from '../../components/scrolling/FieldScrollContext.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { selectRiCatalog, selectRiRateCents } from '../../redux/prices/priceSelectors.js';

/** Markups, R&I items, charges and the override. Collapsed, it shows only those in use. */
export function PanelExtras({ panel, onEditOverride }) {
  const { estimate, prices, panelKey, isReadOnly, editItems } = panel;
  const riCatalog = useSelector(selectRiCatalog);
  const riRateCents = useSelector(selectRiRateCents);
  const [isExpanded, setIsExpanded] = useState(false);
  // An option that was just switched off keeps its row, so that a slip can be corrected.
  const [toggledKeys, setToggledKeys] = useState([]);
  const fieldScroll = useContext(FieldScrollContext);
  const firstGroupRef = useRef(null);

  // The button is often the last visible row, where expanding would show no change.
  useEffect(() => {
    if (isExpanded) fieldScroll.revealField(firstGroupRef);
  }, [isExpanded, fieldScroll]);

  const isShown = ({ key, selected }) => isExpanded || selected || toggledKeys.includes(key);
  const groups = listExtraGroups({ estimate, prices, panelKey, riCatalog, riRateCents })
    .map((group) => ({ ...group, options: group.options.filter(isShown) }))
    .filter((group) => group.options.length > 0);

  function toggleOption({ key, togglePatch }) {
    setToggledKeys([...toggledKeys, key]);
    editItems(togglePatch);
  }

  return (
    <>
      {!isReadOnly && (
        <Button
          label="Markups, R&I items and more"
          variant="plain"
          compact
          icon={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {groups.map(({ title, options }, index) => (
        <Column key={title} gap="md" collapsable={false} ref={index === 0 ? firstGroupRef : null}>
          <SectionHeader title={title} />
          <Card role="group" aria-label={title}>
            {options.map((option) => (
              <CheckboxRow
                key={option.key}
                label={option.name}
                description={option.description}
                value={option.amount}
                checked={option.selected}
                disabled={isReadOnly}
                onChange={() => toggleOption(option)}
              />
            ))}
          </Card>
        </Column>
      ))}
      {isExpanded && (
        <Card>
          <ListRow
            icon={Pencil}
            title="Override the price"
            subtitle="Your own amount, with a reason"
            onPress={onEditOverride}
          />
        </Card>
      )}
    </>
  );
}
