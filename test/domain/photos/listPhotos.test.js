import { listPhotos } from '@dentwright/domain/photos/listPhotos.js';

const MORNING = '2026-05-04T09:00:00.000Z';
const EVENING = '2026-05-04T18:00:00.000Z';

const listIds = (photos) => listPhotos({ photos, bodyStyle: 'sedan' }).map(({ id }) => id);

test('puts vehicle photos before the panels in their order', () => {
  const photos = {
    roof: { panelKey: 'roof', takenAt: MORNING },
    hood: { panelKey: 'hood', takenAt: EVENING },
    vin: { panelKey: null, subject: 'vin', takenAt: EVENING },
  };
  expect(listIds(photos)).toEqual(['vin', 'hood', 'roof']);
});

test("puts a panel's older photos first", () => {
  const photos = {
    newer: { panelKey: 'hood', takenAt: EVENING },
    older: { panelKey: 'hood', takenAt: MORNING },
  };
  expect(listIds(photos)).toEqual(['older', 'newer']);
});

test("captions a panel with its body style's name", () => {
  const photos = { first: { panelKey: 'trunk', takenAt: MORNING } };
  expect(listPhotos({ photos, bodyStyle: 'pickup' })[0].caption).toBe('Tailgate');
});

test('omits removed photos', () => {
  const photos = { first: { panelKey: 'hood', takenAt: MORNING, removed: true } };
  expect(listIds(photos)).toEqual([]);
});
