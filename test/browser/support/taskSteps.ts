import {expect} from '@playwright/test';

/** Sets the clock, which keeps running, stores `record` and opens the Tasks tab. */
export async function openTasksAt(app, time, record) {
  await app.page.clock.install({time});
  await app.seedHome(record);
  await app.openTab('Tasks');
}

export function getTaskRows(app) {
  return app.page.getByRole('button').and(app.page.getByTestId('task-row'));
}

export async function openTask(app, title) {
  await getTaskRows(app).filter({hasText: title}).click();
}

/** Starts and ends on a screen with an Add task button. */
export async function addTask(app, title, dueDate) {
  await fillNewTask(app, title, dueDate);
  await app.pressButton('Save');
  await expect(app.page.getByLabel('Due date')).toHaveCount(0);
}

export async function fillNewTask(app, title, dueDate) {
  await app.pressButton('Add task');
  await app.getField('Title').fill(title);
  await app.page.getByLabel('Due date').fill(dueDate);
}

export async function pickObject(app, name) {
  await app.page.getByRole('dialog').getByRole('button', {name}).click();
}

export async function setAppVisibility(app, state: 'hidden' | 'visible') {
  await app.page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
