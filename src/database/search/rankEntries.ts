import {sql} from 'kysely';

import {
  createLabelKey,
  listTextTerms,
  listWords,
  markWordStarts,
} from '@/models/search/searchText';

import type {Database} from '../schema';
import {
  type Condition,
  countPostings,
  queryEntries,
  queryPostings,
} from './indexQueries';
import {
  createEntryCondition,
  createTermCondition,
  type WordRule,
} from './wordConditions';

const PREFIX_RULE: WordRule = {fields: ['primaryText'], match: 'prefix'};
const SUBSTRING_RULE: WordRule = {fields: ['primaryText'], match: 'substring'};
const ANY_FIELD_RULE: WordRule = {
  fields: ['primaryText', 'secondaryText'],
  match: 'substring',
};

/** Terms with more postings than this count as equally common. */
const MAX_POSTING_COUNT = 1500;

interface RankRequest {
  foldedQuery: string;
  scopeConditions: Condition[];
  limit: number;
}

/** An entry keeps its first position, which is its best rank. */
function mergeRanks(betterIds: number[], worseIds: number[], limit: number) {
  return [...new Set([...betterIds, ...worseIds])].slice(0, limit);
}

async function rankByLabel(
  db: Database,
  {foldedQuery, scopeConditions, limit}: RankRequest,
): Promise<number[]> {
  const isExactLabel = sql`entry.label = ${foldedQuery}`;
  const isLabelKey = sql`term.field = 'label' AND term.text = ${createLabelKey(foldedQuery)}`;
  return mergeRanks(
    await queryEntries(db, [isExactLabel, ...scopeConditions], limit),
    await queryPostings(db, isLabelKey, scopeConditions, limit),
    limit,
  );
}

/** Any term of a query leads to every match, so the choice affects only speed. */
async function findRarestTerm(
  db: Database,
  queryTerms: readonly string[],
): Promise<string> {
  let rarestTerm = queryTerms[0] ?? '';
  if (queryTerms.length === 1) {
    return rarestTerm;
  }
  let minCount = MAX_POSTING_COUNT;
  for (const queryTerm of queryTerms) {
    const condition = createTermCondition(queryTerm, ANY_FIELD_RULE);
    const postingCount = await countPostings(db, condition, minCount);
    if (postingCount < minCount) {
      rarestTerm = queryTerm;
      minCount = postingCount;
    }
  }
  return rarestTerm;
}

async function rankByWords(
  db: Database,
  {foldedQuery, scopeConditions, limit}: RankRequest,
): Promise<number[]> {
  const words = listWords(foldedQuery);
  const terms = listTextTerms(markWordStarts(foldedQuery));
  const rarestTerm = await findRarestTerm(db, terms);
  const listMatches = (rule: WordRule) =>
    queryPostings(
      db,
      createTermCondition(rarestTerm, rule),
      [createEntryCondition(words, rule), ...scopeConditions],
      limit,
    );

  // Several terms often have few matches. One scan then finds them all, instead of one for each rank.
  if (terms.length > 1) {
    const allIds = await listMatches(ANY_FIELD_RULE);
    if (allIds.length < limit) {
      const betterRanks = [PREFIX_RULE, SUBSTRING_RULE].map(rule =>
        createEntryCondition(words, rule),
      );
      const isMatch = sql`entry.id IN (${sql.join(allIds)})`;
      return queryEntries(db, [isMatch], limit, betterRanks);
    }
  }

  let entryIds: number[] = [];
  for (const rule of [PREFIX_RULE, SUBSTRING_RULE, ANY_FIELD_RULE]) {
    if (entryIds.length < limit) {
      entryIds = mergeRanks(entryIds, await listMatches(rule), limit);
    }
  }
  return entryIds;
}

/**
 * Lists the ids of the first `limit` entries that match, by rank and then in natural order.
 *
 * 1. The label is the query.
 * 2. The label, or a part of it, is the query when separators are ignored.
 * 3. Every word of the query starts a word of the name, label or model.
 * 4. Every word is a substring of those.
 * 5. Every word is a substring of those, the purpose, the location note or the zone's name.
 */
export async function rankEntries(
  db: Database,
  request: RankRequest,
): Promise<number[]> {
  const labelIds = await rankByLabel(db, request);
  return labelIds.length === request.limit
    ? labelIds
    : mergeRanks(labelIds, await rankByWords(db, request), request.limit);
}
