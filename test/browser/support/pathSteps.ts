import {getResults, searchFor} from './searchSteps';

/** Searches for `query` and opens the path of the first result. */
export async function openPath(app, query) {
  await searchFor(app, query);
  await getResults(app).filter({hasText: query}).first().click();
  await app.getButton('Next').waitFor();
}
