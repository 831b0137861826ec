import { findNextSubject } from '@dentwright/domain/photos/vehicleSubjects.js';

test('skips subjects that have a photo', () => {
  expect(findNextSubject([{ subject: 'right_front' }], 'left_front')).toBe('right_rear');
});

test('stays on prior damage, which may need several photos', () => {
  expect(findNextSubject([{ subject: 'prior_damage' }], 'prior_damage')).toBe('prior_damage');
});
