import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { HomeMenuButton } from '../HomeMenu/HomeMenuButton.js';
import { SyncStatusLine } from '../SyncStatus/SyncStatusLine.js';
import { EstimateResults } from './EstimateResults.js';
import { EstimateSearchField } from './EstimateSearchField.js';

/** It subscribes to nothing, so a keystroke renders only the search field and the results. */
export function EstimatesScreen({ navigation }) {
  return (
    <Screen
      title="Estimates"
      largeTitle
      subtitle={<SyncStatusLine />}
      actions={<HomeMenuButton />}
      scroll={false}
      padded={false}
      headerContent={<EstimateSearchField />}
      footer={
        <Button
          label="New estimate"
          icon={Plus}
          onPress={() => navigation.navigate('EstimateForm')}
        />
      }
    >
      <EstimateResults />
    </Screen>
  );
}
