/** Searches for `query` and opens the path of the first result. */
export async function openPath(app, query) {
  await app.openTab('Search');
  await app.page.getByTestId('search-field').fill(query);
  await app.page
    .getByTestId('search-result')
    .filter({hasText: query})
    .first()
    .click();
  await app.getButton('Next').waitFor();
}
