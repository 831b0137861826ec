import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const STATUS_ICONS = {
  alert: TriangleAlert,
  downloading: CloudDownload,
  offline: CloudOff,
  sending: CloudUpload,
  synced: CloudCheck,
};
