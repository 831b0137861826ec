import { formatCents } from '../money/formatMoney.js';

export const LIST_TYPE_LABELS = {
  matrix: 'Size × count',
  hailByPanel: 'Hail by panel',
  byInch: 'By the inch',
  flat: 'Flat rate',
};

/** Returns a flat rate, such as "$80.00 per car", and for any other list its type. */
export function describePrices({ listType, flatRate }) {
  return listType === 'flat'
    ? `${formatCents(flatRate.cents)} per ${flatRate.per}`
    : LIST_TYPE_LABELS[listType];
}

/** Returns the name of the settings field that holds a work type's default list. */
export function getDefaultListField(workType) {
  return `${workType}PriceListId`;
}

/** True when the list is made for the work type's kind of damage: hail, or individual dents. */
export function isListMadeFor(priceList, workType) {
  const isHailList = priceList.listType === 'hailByPanel' || priceList.matrixWorkType === 'hail';
  return isHailList === (workType === 'hail');
}

/** A matrix prices by the estimate's work type, so only a matrix of the same kind can be used. */
export function isListSelectableFor(priceList, workType) {
  if (priceList.archived) return false;
  return priceList.listType !== 'matrix' || isListMadeFor(priceList, workType);
}

/** The four matrices that every organization has. They cannot be renamed or archived. */
export function findBuiltInMatrix(priceLists, workType) {
  return priceLists.find((priceList) => priceList.builtIn && priceList.matrixWorkType === workType);
}

/**
 * Returns the list that a new estimate starts on: the customer's own, else the work type's default,
 * else its matrix. A dealer's per-car rate is not applied to their hail work, nor the reverse.
 */
export function findDefaultList({ priceLists, settings, workType, customer }) {
  const findSelectableList = (id) =>
    priceLists.find((priceList) => priceList.id === id && isListSelectableFor(priceList, workType));

  const customerList = findSelectableList(customer?.priceListId);
  if (customerList && isListMadeFor(customerList, workType)) return customerList;
  return (
    findSelectableList(settings?.[getDefaultListField(workType)]) ??
    findBuiltInMatrix(priceLists, workType)
  );
}
