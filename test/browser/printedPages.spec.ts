import {expect, test} from '@playwright/test';

import {createPrintDocument} from '@/features/printing/printDocument';
import {OBJECT_KINDS} from '@/models/rows';

import {renderPdf} from '../../dev/node/renderPdf';
import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {listOverflowingLines, readPdfPages} from './support/printingSteps';

const CJK_NAME = '总水阀门'.repeat(20);
const CJK_PURPOSE = '关闭整栋房屋的供水，维修前请先排空管道。'.repeat(3);
const NAMES = [
  'Kitchen sockets',
  '<b>Hob</b> & oven',
  '总水阀',
  'W'.repeat(80),
  CJK_NAME,
  'Щиток ЖЁЛТЫЙ, защита душевой',
  'Vanne d’arrêt générale',
  'Underfloor heating loop for the downstairs bathroom, the hall and the cloakroom',
  'Hall lights',
];
const PURPOSES = [
  'Fridge, microwave and counter sockets',
  null,
  'First close the valve.\nThen open the drain.\nWait ten minutes.',
  CJK_PURPOSE,
  'Feeds the boiler and its pump. '.repeat(8).trim(),
];

function createContent(objectFields, {zoneName = 'Main panel'} = {}) {
  const builder = createHomeBuilder('Maple Street');
  const basement = builder.addZone('Basement');
  const zone = builder.addZone(zoneName, basement);
  const childZone = builder.addZone('Garage board', zone);
  const objects = objectFields.map(fields =>
    builder.addObject(zone, 'Tap', fields),
  );
  const sections = [
    {zones: [], objects: objects.slice(0, 60)},
    {zones: [childZone], objects: objects.slice(60)},
  ].filter(section => section.objects.length > 0);
  const breadcrumb = {home: builder.record.home, zones: [basement, zone]};
  return {name: zoneName, breadcrumb, sections};
}

const ROWS = Array.from({length: 100}, (_, index) => ({
  physicalLabel: `B${index + 101}`,
  name: NAMES[index % NAMES.length],
  kind: OBJECT_KINDS[index % OBJECT_KINDS.length],
  purpose: PURPOSES[index % PURPOSES.length],
  locationNote: `Slot ${index + 1}, left`,
}));

/** Keeps Latin and Cyrillic without spacing: PDF text has its own line breaks, and CJK needs an installed font. */
function compactText(...parts) {
  return parts.join('').replace(/[^!-\u04ff]/g, '');
}

async function printPages(page, content, layout, paper = 'A4') {
  const printDocument = createPrintDocument(content, {
    layout,
    paper,
    day: '2027-01-08',
  });
  const pages = await readPdfPages(await renderPdf(page, printDocument));
  expect(pages).toHaveLength(printDocument.pageCount);
  return pages.map(text => compactText(text));
}

for (const paper of ['A4', 'Letter']) {
  test(`every row of a 100-row register is whole on one ${paper} page`, async ({
    page,
  }) => {
    const pages = await printPages(
      page,
      createContent(ROWS),
      'register',
      paper,
    );
    const missingRows = ROWS.map(row =>
      compactText(row.physicalLabel, row.name, row.purpose, row.locationNote),
    ).filter(rowText => !pages.some(text => text.includes(rowText)));
    expect(missingRows).toEqual([]);
    expect(await listOverflowingLines(page)).toEqual([]);
  });

  test(`every one of 100 labels is whole within its cut lines on ${paper}`, async ({
    page,
  }) => {
    const pages = await printPages(page, createContent(ROWS), 'labels', paper);
    const missingLabels = ROWS.map(row =>
      compactText(row.physicalLabel, row.name),
    ).filter(labelText => !pages.some(text => text.includes(labelText)));
    expect(missingLabels).toEqual([]);
    expect(await listOverflowingLines(page)).toEqual([]);
  });
}

test('every register page has the breadcrumb, column headings, date and page number', async ({
  page,
}) => {
  const pages = await printPages(page, createContent(ROWS), 'register');
  pages.forEach((text, index) => {
    expect(text).toContain(compactText('Maple Street › Basement › Main panel'));
    expect(text).toContain(compactText('Label Name Purpose Location'));
    expect(text).toContain(
      compactText(`8 Jan 2027 Page ${index + 1} of ${pages.length}`),
    );
  });
});

test('CJK text reaches the register whole', async ({page}) => {
  await printPages(
    page,
    createContent([{name: CJK_NAME, purpose: CJK_PURPOSE}]),
    'register',
  );
  await expect(page.locator('section')).toContainText(CJK_NAME + CJK_PURPOSE);
});

test('a section that spans pages repeats its heading', async ({page}) => {
  const pages = await printPages(page, createContent(ROWS), 'register');
  expect(pages.join()).toContain(compactText('Garage board B161'));
  expect(pages.at(-1)).toContain(compactText('Garage board (continued)'));
});

test('a row taller than a page is set in smaller type on one page', async ({
  page,
}) => {
  const purpose = 'Open the drain.\n'.repeat(70);
  const pages = await printPages(page, createContent([{purpose}]), 'register');
  expect(pages).toEqual([expect.stringContaining(compactText(purpose))]);
});

test('text too long for any page continues with nothing lost', async ({
  page,
}) => {
  const content = createContent([{purpose: 'drain '.repeat(3000)}]);
  const pages = await printPages(page, content, 'register');
  expect(pages.join().match(/drain/g)).toHaveLength(3000);
  expect(await listOverflowingLines(page)).toEqual([]);
});

for (const layout of ['register', 'labels']) {
  test(`no script overflows the ${layout}`, async ({page}) => {
    const samples = [
      ...'@%mwMÆœЖШщюфдΩψωあア한ש😀—',
      'صمام ',
      'ش',
      'पानी',
      'น้ำ',
      'ﬃ',
      '🇬🇧',
    ];
    const rows = samples.map(sample => {
      const text = [...sample.repeat(80)].slice(0, 80).join('');
      return {
        physicalLabel: text,
        name: text,
        purpose: text,
        locationNote: text,
      };
    });
    await printPages(
      page,
      createContent(rows, {zoneName: '阀'.repeat(60)}),
      layout,
    );
    expect(await listOverflowingLines(page)).toEqual([]);
  });

  test(`markup in the ${layout} stays text`, async ({page}) => {
    const markup = '</title></text></svg><img src=x>';
    const content = createContent(
      [{name: markup, physicalLabel: markup, purpose: markup}],
      {zoneName: markup},
    );
    const pages = await printPages(page, content, layout);
    expect(pages[0]).toContain(compactText(markup));
    await expect(page.locator('img')).toHaveCount(0);
  });
}
