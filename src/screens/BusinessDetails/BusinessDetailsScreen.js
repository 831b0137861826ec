import { useSelector } from 'react-redux';
import { selectSettings } from '../../redux/settings/settingsSelectors.js';
import { NotDownloadedScreen } from '../shared/records/NotDownloadedScreen.js';
import { BusinessDetailsForm } from './BusinessDetailsForm.js';

export function BusinessDetailsScreen({ navigation }) {
  const settings = useSelector(selectSettings);
  if (!settings) return <NotDownloadedScreen title="Business details" subject="business details" />;
  return <BusinessDetailsForm settings={settings} onBack={navigation.goBack} />;
}
