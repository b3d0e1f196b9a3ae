export function getResults(app) {
  return app.page
    .getByRole('button')
    .and(app.page.getByTestId('search-result'));
}

export async function searchFor(app, query) {
  await app.openTab('Search');
  await app.page.getByTestId('search-field').fill(query);
}

/** Queues every SQL statement. Resolves with a function that flushes the queue. */
export async function pauseDatabase(page) {
  const resume = await page.evaluateHandle(() => {
    const {postMessage} = Worker.prototype;
    const {promise, resolve} = Promise.withResolvers();
    Worker.prototype.postMessage = function (...args) {
      promise.then(() => postMessage.apply(this, args));
    };
    return resolve;
  });
  return () => resume.evaluate(resolve => resolve());
}
