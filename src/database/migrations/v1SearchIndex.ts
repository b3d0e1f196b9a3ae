const TABLES = [
  'CREATE TABLE searchQueue (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
  `CREATE TABLE searchZones (
    zoneId TEXT PRIMARY KEY REFERENCES zones ON DELETE CASCADE,
    sortKey TEXT NOT NULL,
    name TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE searchEntries (
    id INTEGER PRIMARY KEY,
    objectId TEXT NOT NULL UNIQUE REFERENCES objects ON DELETE CASCADE,
    sortKey TEXT NOT NULL,
    label TEXT,
    primaryText TEXT NOT NULL,
    secondaryText TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE searchTerms (
    id INTEGER PRIMARY KEY,
    field TEXT NOT NULL,
    text TEXT NOT NULL,
    UNIQUE (field, text)
  ) STRICT`,
  `CREATE TABLE searchPostings (
    termId INTEGER NOT NULL,
    sortKey TEXT NOT NULL,
    entryId INTEGER NOT NULL REFERENCES searchEntries ON DELETE CASCADE,
    PRIMARY KEY (termId, sortKey, entryId)
  ) STRICT, WITHOUT ROWID`,
];

const INDEXES = [
  'CREATE INDEX searchEntries_label ON searchEntries (label, sortKey)',
  'CREATE INDEX searchEntries_sortKey ON searchEntries (sortKey)',
  'CREATE INDEX searchPostings_entryId ON searchPostings (entryId)',
];

const ENQUEUE_ROW = 'INSERT OR IGNORE INTO searchQueue VALUES (NEW.id);';

const TRIGGERS = [
  `CREATE TRIGGER objects_enqueue_on_insert AFTER INSERT ON objects
    BEGIN ${ENQUEUE_ROW} END`,
  `CREATE TRIGGER objects_enqueue_on_update
    AFTER UPDATE OF zoneId, name, physicalLabel, model, purpose, locationNote ON objects
    BEGIN ${ENQUEUE_ROW} END`,
  `CREATE TRIGGER zones_enqueue_on_insert AFTER INSERT ON zones
    BEGIN ${ENQUEUE_ROW} END`,
  `CREATE TRIGGER zones_enqueue_on_rename AFTER UPDATE OF name ON zones
    WHEN OLD.name <> NEW.name BEGIN
      ${ENQUEUE_ROW}
      INSERT OR IGNORE INTO searchQueue SELECT id FROM objects WHERE zoneId = NEW.id;
    END`,
  `CREATE TRIGGER searchPostings_delete_unused_term AFTER DELETE ON searchPostings
    WHEN NOT EXISTS (SELECT 1 FROM searchPostings WHERE termId = OLD.termId)
    BEGIN DELETE FROM searchTerms WHERE id = OLD.termId; END`,
];

export const SEARCH_INDEX_STATEMENTS = [...TABLES, ...INDEXES, ...TRIGGERS];
