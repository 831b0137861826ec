import { MAX_PHOTOS_PER_PANEL } from '../validation/limits.js';

/** The photos that insurers ask for, in the order of one walk around the vehicle. */
export const VEHICLE_SUBJECT_LABELS = {
  left_front: 'Left front corner',
  right_front: 'Right front corner',
  right_rear: 'Right rear corner',
  left_rear: 'Left rear corner',
  vin: 'VIN',
  odometer: 'Odometer',
  prior_damage: 'Prior damage',
};

export const VEHICLE_SUBJECTS = Object.keys(VEHICLE_SUBJECT_LABELS);

/** Returns the first subject after `previousSubject` that has no photo, or else the last subject. */
export function findNextSubject(photos, previousSubject) {
  const remainingSubjects = VEHICLE_SUBJECTS.slice(VEHICLE_SUBJECTS.indexOf(previousSubject) + 1);
  const isMissing = (subject) => !photos.some((photo) => photo.subject === subject);
  return remainingSubjects.find(isMissing) ?? 'prior_damage';
}

/** Lists the subjects that can take another photo. Each holds as many as a panel. */
export function listOpenSubjects(photos) {
  const countPhotos = (subject) => photos.filter((photo) => photo.subject === subject).length;
  return VEHICLE_SUBJECTS.filter((subject) => countPhotos(subject) < MAX_PHOTOS_PER_PANEL);
}
