const TABLE_COLUMNS = {
  homes: `
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    origin TEXT NOT NULL,
    preparedBy TEXT`,
  zones: `
    homeId TEXT NOT NULL REFERENCES homes ON DELETE CASCADE,
    parentZoneId TEXT REFERENCES zones ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    arMapFile TEXT`,
  photos: `
    zoneId TEXT NOT NULL REFERENCES zones ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    takenAt TEXT NOT NULL`,
  regions: `
    photoId TEXT NOT NULL REFERENCES photos ON DELETE CASCADE,
    childZoneId TEXT NOT NULL REFERENCES zones ON DELETE CASCADE,
    x REAL NOT NULL CHECK (x BETWEEN 0 AND 1),
    y REAL NOT NULL CHECK (y BETWEEN 0 AND 1),
    w REAL NOT NULL CHECK (w BETWEEN 0 AND 1),
    h REAL NOT NULL CHECK (h BETWEEN 0 AND 1)`,
  objects: `
    zoneId TEXT NOT NULL REFERENCES zones ON DELETE CASCADE,
    name TEXT NOT NULL,
    physicalLabel TEXT,
    kind TEXT NOT NULL,
    purpose TEXT,
    locationNote TEXT,
    manufacturer TEXT,
    model TEXT,
    serial TEXT,
    installedOn TEXT,
    emergency INTEGER NOT NULL`,
  pins: `
    photoId TEXT NOT NULL REFERENCES photos ON DELETE CASCADE,
    objectId TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
    x REAL NOT NULL CHECK (x BETWEEN 0 AND 1),
    y REAL NOT NULL CHECK (y BETWEEN 0 AND 1)`,
  arAnchors: `
    zoneId TEXT NOT NULL REFERENCES zones ON DELETE CASCADE,
    objectId TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
    transform TEXT NOT NULL`,
  readings: `
    objectId TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
    name TEXT NOT NULL,
    unit TEXT NOT NULL,
    min REAL,
    max REAL,
    CHECK (min <= max)`,
  connections: `
    fromObjectId TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
    toObjectId TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
    note TEXT`,
  documents: `
    objectId TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
    title TEXT NOT NULL,
    filePath TEXT NOT NULL,
    mime TEXT NOT NULL,
    addedAt TEXT NOT NULL`,
  serviceEntries: `
    objectId TEXT NOT NULL REFERENCES objects ON DELETE CASCADE,
    date TEXT NOT NULL,
    description TEXT NOT NULL,
    performedBy TEXT,
    cost TEXT`,
  tasks: `
    homeId TEXT NOT NULL REFERENCES homes ON DELETE CASCADE,
    objectId TEXT REFERENCES objects ON DELETE SET NULL,
    title TEXT NOT NULL,
    type TEXT NOT NULL,
    dueDate TEXT NOT NULL,
    intervalValue INTEGER CHECK (intervalValue BETWEEN 1 AND 99),
    intervalUnit TEXT,
    status TEXT NOT NULL,
    notes TEXT,
    notifyId TEXT`,
  checklists: `
    homeId TEXT NOT NULL REFERENCES homes ON DELETE CASCADE,
    title TEXT NOT NULL`,
  checklistItems: `
    checklistId TEXT NOT NULL REFERENCES checklists ON DELETE CASCADE,
    text TEXT NOT NULL,
    objectId TEXT REFERENCES objects ON DELETE SET NULL,
    sortIndex INTEGER NOT NULL`,
  checklistRuns: `
    checklistId TEXT NOT NULL REFERENCES checklists ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    finishedAt TEXT,
    checkedItemIds TEXT NOT NULL,
    items TEXT`,
};

const FOREIGN_KEY_COLUMNS = {
  zones: ['homeId', 'parentZoneId'],
  photos: ['zoneId'],
  regions: ['photoId', 'childZoneId'],
  objects: ['zoneId'],
  pins: ['photoId', 'objectId'],
  arAnchors: ['zoneId', 'objectId'],
  readings: ['objectId'],
  connections: ['fromObjectId', 'toObjectId'],
  documents: ['objectId'],
  serviceEntries: ['objectId'],
  tasks: ['homeId', 'objectId'],
  checklists: ['homeId'],
  checklistItems: ['checklistId', 'objectId'],
  checklistRuns: ['checklistId'],
};

export const HOME_TABLE_STATEMENTS = [
  ...Object.entries(TABLE_COLUMNS).map(
    ([table, columns]) =>
      `CREATE TABLE ${table} (id TEXT PRIMARY KEY, ${columns}) STRICT`,
  ),
  ...Object.entries(FOREIGN_KEY_COLUMNS).flatMap(([table, columns]) =>
    columns.map(
      column => `CREATE INDEX ${table}_${column} ON ${table} (${column})`,
    ),
  ),
  'CREATE INDEX objects_emergency ON objects (emergency) WHERE emergency = 1',
  'CREATE INDEX tasks_status_dueDate ON tasks (status, dueDate)',
];
