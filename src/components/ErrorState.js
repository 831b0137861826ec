import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { EmptyState } from './EmptyState.js';
import { useAnnouncement } from './useAnnouncement.js';

export function ErrorState({
  icon = CircleAlert,
  title = 'Something went wrong',
  message,
  onRetry,
}) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      actionLabel={onRetry && 'Retry'}
      onAction={onRetry}
    />
  );
}
