import { compareLists, needsAssumedHailSize } from '@dentwright/domain/fairPay/compareLists.js';
import { formatCents } from '@dentwright/domain/money/formatMoney.js';
import { DENT_SIZE_LABELS } from '@dentwright/domain/panels/panels.js';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SelectField } from '../../components/SelectField.js';
import { selectIsReadOnly } from '../../redux/damage/damageSelectors.js';
import { selectEstimate } from '../../redux/estimates/selectEstimate.js';
import { selectComparableLists } from '../../redux/prices/fairPaySelectors.js';
import {
  selectEstimatePriceList,
  selectEstimatePrices,
} from '../../redux/prices/priceSelectors.js';
import { OpenEstimate } from '../shared/estimates/OpenEstimate.js';
import { toOptions } from '../shared/forms/toOptions.js';
import { ComparisonTable } from './ComparisonTable.js';
import { UseListButton } from './UseListButton.js';

const TITLE = 'Compare prices';
const SIZE_OPTIONS = toOptions(DENT_SIZE_LABELS);

function describeOutcome({ rows, differenceCents }, listName) {
  const panelRows = rows.filter((row) => row.panelKey);
  const unpricedCount = panelRows.filter((row) => row.differenceCents === null).length;
  if (unpricedCount > 0 && unpricedCount === panelRows.length) {
    return { title: 'No panel has a price on both lists' };
  }
  const amount = `${formatCents(Math.abs(differenceCents))} ${differenceCents > 0 ? 'more' : 'less'}`;
  return {
    title: `${listName} pays ${differenceCents === 0 ? 'the same' : amount}`,
    message: unpricedCount > 0 ? 'Counting only the panels that both lists price.' : undefined,
  };
}

function Comparison({ estimateId }) {
  const navigation = useNavigation();
  const estimate = useSelector((state) => selectEstimate(state, estimateId));
  const isReadOnly = useSelector((state) => selectIsReadOnly(state, estimateId));
  const currentList = useSelector((state) => selectEstimatePriceList(state, estimateId));
  const currentPrices = useSelector((state) => selectEstimatePrices(state, estimateId));
  const otherLists = useSelector((state) => selectComparableLists(state, estimateId));
  const [otherListId, setOtherListId] = useState(null);
  const [assumedHailSize, setAssumedHailSize] = useState('nickel');

  const screenProps = {
    title: TITLE,
    subtitle: currentList && `Priced with ${currentList.name}`,
    onBack: navigation.goBack,
  };

  // The starter matrices hold the same prices, and a comparison between them shows nothing.
  const otherList =
    otherLists.find(({ id }) => id === otherListId) ??
    otherLists.find(({ prices }) => !isEqual(prices, currentPrices)) ??
    otherLists[0];
  if (!otherList) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={Scale}
          title="No other list to compare"
          message="The account owner can add one under Price lists."
        />
      </Screen>
    );
  }

  const comparison = compareLists({
    estimate,
    currentPrices,
    otherPrices: otherList.prices,
    assumedHailSize,
  });
  return (
    <Screen
      {...screenProps}
      footer={
        !isReadOnly && (
          <UseListButton
            estimate={estimate}
            priceList={otherList}
            assumedHailSize={assumedHailSize}
          />
        )
      }
    >
      <SelectField
        label="Compare with"
        options={otherLists.map(({ id, name }) => ({ value: id, label: name }))}
        value={otherList.id}
        onChange={setOtherListId}
      />
      {needsAssumedHailSize(estimate, otherList.prices) && (
        <FieldFrame label="Size of most dents">
          <SegmentedControl
            fill
            label="Size of most dents"
            options={SIZE_OPTIONS}
            value={assumedHailSize}
            onChange={setAssumedHailSize}
          />
        </FieldFrame>
      )}
      <Banner icon={Scale} {...describeOutcome(comparison, otherList.name)} />
      <ComparisonTable
        comparison={comparison}
        bodyStyle={estimate.bodyStyle}
        otherListName={otherList.name}
      />
    </Screen>
  );
}

export function ComparePricesScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <OpenEstimate estimateId={estimateId} title={TITLE}>
      <Comparison estimateId={estimateId} />
    </OpenEstimate>
  );
}
