import { getPanelLabel, PANEL_KEYS } from '../panels/panels.js';
import { listItems } from '../sync/patch.js';
import { VEHICLE_SUBJECT_LABELS, VEHICLE_SUBJECTS } from './vehicleSubjects.js';

/** A photo's target is a panel, or else a subject on the vehicle as a whole. */
function getPhotoCaption({ panelKey, subject }, bodyStyle) {
  if (panelKey) return getPanelLabel(panelKey, bodyStyle);
  return VEHICLE_SUBJECTS.includes(subject) ? VEHICLE_SUBJECT_LABELS[subject] : 'Vehicle';
}

function getTargetIndex({ panelKey, subject }) {
  return panelKey
    ? VEHICLE_SUBJECTS.length + PANEL_KEYS.indexOf(panelKey)
    : VEHICLE_SUBJECTS.indexOf(subject);
}

function comparePhotos(first, second) {
  return (
    getTargetIndex(first) - getTargetIndex(second) ||
    Date.parse(first.takenAt) - Date.parse(second.takenAt) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Lists captioned photos in document order: the vehicle, then each panel, each oldest first. */
export function listPhotos({ photos, bodyStyle }) {
  return listItems(photos)
    .map((photo) => ({ ...photo, caption: getPhotoCaption(photo, bodyStyle) }))
    .sort(comparePhotos);
}

export function isPhotoOfTarget(photo, { panelKey, subject }) {
  return panelKey ? photo.panelKey === panelKey : !photo.panelKey && photo.subject === subject;
}
