import { formatCount } from '@dentwright/domain/text/formatCount.js';

const PROBLEMS = {
  offline: {
    title: 'Offline',
    explanation:
      'Keep working. Everything is saved on this phone and goes up when you have signal.',
  },
  unreachable: {
    title: "Can't reach server",
    explanation:
      'This phone has a connection, but the server is not answering. Your work is saved here, and Dentwright keeps trying.',
  },
  upgradeRequired: {
    title: 'Update needed',
    explanation: 'Update Dentwright to sync again. Your work stays on this phone until then.',
  },
  storage: {
    title: 'Storage problem',
    explanation: "Syncing is paused until this phone's storage works again.",
  },
  internal: {
    title: 'Sync problem',
    explanation:
      'Syncing stopped unexpectedly. Your work is saved here, and Dentwright keeps trying.',
  },
  server: {
    title: 'Server problem',
    explanation:
      'The server answered with an error. Your work is saved here, and Dentwright keeps trying.',
  },
};

export function getDownloadFraction({ storedCount, totalCount }) {
  return totalCount ? storedCount / totalCount : 0;
}

/** Describes the connection and the queue as `{icon, title, explanation, line}`. */
export function describeSyncProgress(status) {
  const { problem, download, pendingCount, pendingPhotoCount } = status;
  const waitingCount = pendingCount + pendingPhotoCount;
  if (problem) {
    const { title, explanation } = PROBLEMS[problem] ?? PROBLEMS.server;
    const detail =
      waitingCount > 0 ? `${waitingCount} saved on this phone` : download && 'download paused';
    return { icon: 'offline', title, explanation, line: detail ? `${title} · ${detail}` : title };
  }
  if (download) {
    return {
      icon: 'downloading',
      title: 'Downloading your work',
      explanation: 'The newest comes first. You can start working now.',
      line: `Downloading · ${Math.floor(getDownloadFraction(download) * 100)}%`,
    };
  }
  if (waitingCount > 0) {
    return {
      icon: 'sending',
      title: 'Sending your work',
      explanation: 'It is saved on this phone and on its way to the server.',
      line:
        pendingCount > 0
          ? `Sending · ${waitingCount} saved on this phone`
          : `Uploading ${formatCount(pendingPhotoCount, 'photo')}`,
    };
  }
  if (status.refusedCount + status.failedPhotoCount > 0) {
    return {
      icon: 'alert',
      title: 'Some work needs you',
      explanation: 'What is listed below is only on this phone. Everything else is synced.',
    };
  }
  return {
    icon: 'synced',
    title: 'Up to date',
    explanation: 'Nothing is waiting to be sent.',
    line: 'Up to date',
  };
}

function findAlertLine({ hasWriteFailure, hasReadFailure, refusedCount, failedPhotoCount }) {
  if (hasWriteFailure) return "Can't save on this phone";
  if (hasReadFailure) return "Can't read saved work";
  if (refusedCount > 0) return `${formatCount(refusedCount, 'change')} refused`;
  return failedPhotoCount > 0 ? `${formatCount(failedPhotoCount, 'photo')} not uploaded` : null;
}

/** Returns `{icon, line}` for the header. What needs the user's attention comes first. */
export function describeStatusLine(status) {
  const progress = describeSyncProgress(status);
  const alertLine = findAlertLine(status);
  if (!alertLine) return progress;
  const isDisconnected = status.problem && status.problem !== 'storage';
  return { icon: 'alert', line: isDisconnected ? `${alertLine} · ${progress.title}` : alertLine };
}
