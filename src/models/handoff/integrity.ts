import {MAX_ZONE_DEPTH} from '../breadcrumb';
import {groupByKey} from '../collections';
import {
  HOME_TABLE_NAMES,
  type HomeRecord,
  type HomeTableName,
} from '../homeRecord';
import type {Zone} from '../rows';
import {DamagedPackageError, quoteText} from './DamagedPackageError';
import {type AnyRow, collectIds, listReferences} from './references';

export function describeRow(table: HomeTableName, rowIndex: number): string {
  return `Row ${rowIndex + 1} of “${table}”`;
}

function checkIdsAndReferences(record: HomeRecord): void {
  const ids = collectIds(record);
  for (const table of HOME_TABLE_NAMES) {
    const references = listReferences(table);
    const seenIds = new Set<string>();
    record[table].forEach((row: AnyRow, rowIndex) => {
      if (seenIds.has(row.id)) {
        throw new DamagedPackageError(
          `${describeRow(table, rowIndex)} repeats the id ${quoteText(row.id)}.`,
        );
      }
      seenIds.add(row.id);
      for (const [field, target] of references) {
        if (row[field] !== null && !ids[target].has(row[field])) {
          throw new DamagedPackageError(
            `${describeRow(table, rowIndex)} refers to a row of “${target}” that does not exist.`,
          );
        }
      }
    });
  }
}

function checkZoneNesting(zones: readonly Zone[]): void {
  const childrenByParentId = groupByKey(zones, zone => zone.parentZoneId);
  let levelZones = childrenByParentId.get(null) ?? [];
  let reachedCount = 0;
  for (let depth = 1; levelZones.length > 0; depth += 1) {
    if (depth > MAX_ZONE_DEPTH) {
      throw new DamagedPackageError(
        `Its zones are nested more than ${MAX_ZONE_DEPTH} levels deep.`,
      );
    }
    reachedCount += levelZones.length;
    levelZones = levelZones.flatMap(
      zone => childrenByParentId.get(zone.id) ?? [],
    );
  }
  // Every parent exists, so a zone that the top level does not reach is in or under a cycle.
  if (reachedCount < zones.length) {
    throw new DamagedPackageError('Its zones contain each other in a cycle.');
  }
}

/** Checks the rules of the data model that span rows. */
export function checkIntegrity(record: HomeRecord): void {
  checkIdsAndReferences(record);
  checkZoneNesting(record.zones);
}
