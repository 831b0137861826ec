import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const UPLOAD_STATE_DISPLAY = {
  pending: { label: 'Pending', icon: Clock, color: 'textMuted' },
  uploaded: { label: 'Uploaded', icon: Check, color: 'textMuted' },
  failed: { label: 'Failed', icon: TriangleAlert, color: 'danger' },
};
