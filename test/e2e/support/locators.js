export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
export const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
export const getGroup = (page, name) => page.getByRole('group', { name, exact: true });
export const getDialog = (page) => page.getByRole('dialog').last();

export const getSyncStatusLine = (page) => page.getByRole('button', { name: /^Sync status/ });

/** A list row, whose name is its title followed by its subtitle and value. */
export const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

/** Screens below the one in front stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}
