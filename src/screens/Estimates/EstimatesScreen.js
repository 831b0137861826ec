import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { selectIsOwner } from '../../redux/session/sessionSelectors.js';
import { HomeMenuButton } from '../HomeMenu/HomeMenuButton.js';
import { VoidNoticeBanner } from '../Invoices/VoidNoticeBanner.js';
import { ScanVinButton } from '../ScanVin/ScanVinButton.js';
import { PastDueBanner } from '../Subscription/PastDueBanner.js';
import { SyncStatusLine } from '../SyncStatus/SyncStatusLine.js';
import { EmptyEstimates } from './EmptyEstimates.js';
import { EstimateFilters } from './EstimateFilters.js';
import { EstimateList } from './EstimateList.js';
import { useEstimateFilters } from './useEstimateFilters.js';

export function EstimatesScreen({ navigation }) {
  const isOwner = useSelector(selectIsOwner);
  const { filters, updateFilters, ...results } = useEstimateFilters();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <Screen
      title="Estimates"
      largeTitle
      subtitle={<SyncStatusLine />}
      actions={<HomeMenuButton />}
      scroll={false}
      padded={false}
      headerContent={
        <SearchField
          onBar
          label="Search estimates"
          placeholder="Customer, VIN or plate"
          value={filters.query}
          onFocus={results.prepareSearch}
          onChangeText={(query) => updateFilters({ query })}
          trailing={<ScanVinButton variant="onBar" onScan={(query) => updateFilters({ query })} />}
        />
      }
      footer={
        <Button
          label="New estimate"
          icon={Plus}
          onPress={() => navigation.navigate('EstimateForm')}
        />
      }
    >
      <EstimateList
        ref={listRef}
        rows={results.rows}
        showsCustomers
        showsAuthors={filters.scope === 'team'}
        onScrollBeginDrag={results.loadNextPage}
        onEndReached={results.loadNextPage}
        header={
          <>
            <PastDueBanner />
            <VoidNoticeBanner />
            <EstimateFilters filters={filters} onChange={updateFilters} canSeeTeam={isOwner} />
          </>
        }
        ListEmptyComponent={
          <EmptyEstimates
            isFiltered={results.isFiltered}
            hasTeamMatches={results.hasTeamMatches}
            onClearFilters={results.clearFilters}
            onShowTeam={() => updateFilters({ scope: 'team' })}
          />
        }
      />
    </Screen>
  );
}
