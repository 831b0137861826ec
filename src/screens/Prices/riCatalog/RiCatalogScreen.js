import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { getPanelLabel } from '@dentwright/domain/panels/panels.js';
import { getRiItemCents } from '@dentwright/domain/pricing/riItems.js';
import { formatCount } from '@dentwright/domain/text/formatCount.js';
import { joinParts } from '@dentwright/domain/text/textParts.js';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { ListRow } from '../../../components/ListRow.js';
import { LiveMoneyField } from '../../../components/LiveMoneyField.js';
import { Screen } from '../../../components/Screen.js';
import { selectRiCatalog, selectRiRateCents } from '../../../redux/prices/priceSelectors.js';
import { setRiRate } from '../../../redux/prices/priceThunks.js';
import { showErrorToast } from '../../shared/errors/showErrorToast.js';
import { RiItemSheet } from './RiItemSheet.js';

function describeItem({ flatCents, hours, panelKeys, shared }) {
  return joinParts([
    flatCents == null ? `${hours} h` : 'Flat',
    panelKeys.length === 1 ? getPanelLabel(panelKeys[0]) : formatCount(panelKeys.length, 'panel'),
    shared && 'billed once',
  ]);
}

export function RiCatalogScreen({ navigation }) {
  const dispatch = useDispatch();
  const items = useSelector(selectRiCatalog);
  const rateCents = useSelector(selectRiRateCents);
  const [sheet, setSheet] = useState({ visible: false });

  return (
    <Screen
      title="R&I catalog"
      subtitle="Remove and install"
      onBack={navigation.goBack}
      footer={
        <Button icon={Plus} label="New R&I item" onPress={() => setSheet({ visible: true })} />
      }
    >
      <Card padded>
        <LiveMoneyField
          label="Labor rate"
          suffix="an hour"
          hint="Items already on an estimate keep their price"
          cents={rateCents}
          onCommit={(cents) => dispatch(setRiRate(cents)).catch(showErrorToast)}
        />
      </Card>
      {items.length === 0 ? (
        <EmptyState
          icon={Wrench}
          title="No R&I items yet"
          message="Add the parts you take off to reach dents, and each panel will offer them."
        />
      ) : (
        <Card>
          {items.map((item) => (
            <ListRow
              key={item.id}
              title={item.name}
              subtitle={describeItem(item)}
              value={formatCents(getRiItemCents({ ...item, rateCents }))}
              onPress={() => setSheet({ visible: true, item })}
            />
          ))}
        </Card>
      )}
      <RiItemSheet {...sheet} onClose={() => setSheet({ visible: false })} />
    </Screen>
  );
}
