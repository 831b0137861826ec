export const WORK_TYPE_LABELS = {
  route: 'Route',
  wholesale: 'Wholesale',
  retail: 'Retail',
  hail: 'Hail',
};

export const WORK_TYPES = Object.keys(WORK_TYPE_LABELS);

/** Lot work is many cars in a row for one customer. */
export const isLotWork = (workType) => workType === 'route' || workType === 'wholesale';
