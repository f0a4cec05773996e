/** The visible button whose whole name is `name`, or whose name matches a RegExp. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** A list row's label is its title, then its details after a comma. */
export function getRow(page, title, role = 'button') {
  return page.getByRole(role, { name: new RegExp(`^${title}(,|$)`) });
}
