import {createHomeBuilder} from '../../../dev/sample/homeBuilder';

/** Stores the checklist "Leaving" and opens the Checklists tab. The first item links to "Main valve". */
export async function seedChecklist(app, itemTexts) {
  const builder = createHomeBuilder('Flat');
  const valve = builder.addObject(builder.addZone('Cellar'), 'Main valve');
  const checklist = builder.addRow('checklists', {title: 'Leaving'});
  itemTexts.forEach((text, index) =>
    builder.addRow('checklistItems', {
      checklistId: checklist.id,
      text,
      objectId: index === 0 ? valve.id : null,
    }),
  );
  await app.seedHome(builder.record);
  await app.openTab('Checklists');
}

export async function openChecklist(app, title) {
  await app.page.getByTestId('checklist-row').filter({hasText: title}).click();
}
