import { fitImageSize } from '@dentwright/domain/photos/fitImageSize.js';
import { listPhotos } from '@dentwright/domain/photos/listPhotos.js';
import { findNextSubject } from '@dentwright/domain/photos/vehicleSubjects.js';

const MORNING = '2026-05-04T09:00:00.000Z';
const EVENING = '2026-05-04T18:00:00.000Z';

describe('listPhotos', () => {
  test('puts vehicle photos before panels, and older photos first', () => {
    const photos = {
      lateHood: { panelKey: 'hood', takenAt: EVENING },
      roof: { panelKey: 'roof', takenAt: MORNING },
      earlyHood: { panelKey: 'hood', takenAt: MORNING },
      vin: { panelKey: null, subject: 'vin', takenAt: EVENING },
    };
    const ids = listPhotos({ photos, bodyStyle: 'sedan' }).map((photo) => photo.id);
    expect(ids).toEqual(['vin', 'earlyHood', 'lateHood', 'roof']);
  });

  test("captions a panel with its body style's name", () => {
    const photos = { first: { panelKey: 'trunk', takenAt: MORNING } };
    expect(listPhotos({ photos, bodyStyle: 'pickup' })[0].caption).toBe('Tailgate');
  });

  test('omits removed photos', () => {
    const photos = { first: { panelKey: 'hood', takenAt: MORNING, removed: true } };
    expect(listPhotos({ photos, bodyStyle: 'sedan' })).toEqual([]);
  });
});

describe('findNextSubject', () => {
  test('skips subjects that have a photo', () => {
    expect(findNextSubject([{ subject: 'right_front' }], 'left_front')).toBe('right_rear');
  });

  test('stays on prior damage, which may need several photos', () => {
    expect(findNextSubject([{ subject: 'prior_damage' }], 'prior_damage')).toBe('prior_damage');
  });
});

describe('fitImageSize', () => {
  test('limits the longer edge and keeps the aspect ratio', () => {
    expect(fitImageSize({ width: 3024, height: 4032 }, 2000)).toEqual({
      width: 1500,
      height: 2000,
    });
  });

  test('never enlarges', () => {
    expect(fitImageSize({ width: 640, height: 480 }, 2000)).toEqual({ width: 640, height: 480 });
  });
});
