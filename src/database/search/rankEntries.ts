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
  createHasTermCondition,
  queryEntries,
  queryPostings,
} from './indexQueries';
import {
  createEntryCondition,
  createTermCondition,
  type WordRule,
} from './wordConditions';

const RANK_3: WordRule = {fields: ['primaryText'], match: 'prefix'};
const RANK_4: WordRule = {fields: ['primaryText'], match: 'substring'};
const RANK_5: WordRule = {
  fields: ['primaryText', 'secondaryText'],
  match: 'substring',
};

/** A term with fewer postings than this is cheap to rank in full. */
const RARE_POSTING_COUNT = 600;

async function findRareTerm(
  db: Database,
  queryTerms: readonly string[],
): Promise<string | null> {
  let rareTerm = null;
  let minCount = RARE_POSTING_COUNT;
  for (const queryTerm of queryTerms) {
    const condition = createTermCondition(queryTerm, RANK_5);
    const postingCount = await countPostings(db, condition, minCount);
    if (postingCount < minCount) {
      rareTerm = queryTerm;
      minCount = postingCount;
    }
  }
  return rareTerm;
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
  foldedQuery: string,
  scopeConditions: Condition[],
  limit: number,
): Promise<number[]> {
  const words = listWords(foldedQuery);
  const terms = listTextTerms(markWordStarts(foldedQuery));
  const listConditions = (rule: WordRule) => [
    createEntryCondition(words, rule),
    ...scopeConditions,
  ];

  // A Set keeps each entry at its first position, which is its best rank.
  const entryIds = new Set<number>();
  async function appendMatches(findMatches: () => Promise<number[]>) {
    if (entryIds.size < limit) {
      (await findMatches()).forEach(entryId => entryIds.add(entryId));
    }
  }

  const exactLabel = sql`entry.label = ${foldedQuery}`;
  await appendMatches(() =>
    queryEntries(db, [exactLabel, ...scopeConditions], limit),
  );
  const labelKey = sql`term.field = 'label' AND term.text = ${createLabelKey(foldedQuery)}`;
  await appendMatches(() =>
    queryPostings(db, labelKey, scopeConditions, limit),
  );

  // Any term of the query leads to every match, so this choice affects only speed.
  const rareTerm = terms.length > 1 ? await findRareTerm(db, terms) : null;
  if (rareTerm === null) {
    for (const rule of [RANK_3, RANK_4, RANK_5]) {
      const firstTerm = createTermCondition(terms[0] ?? '', rule);
      await appendMatches(() =>
        queryPostings(db, firstTerm, listConditions(rule), limit),
      );
    }
  } else {
    const hasRareTerm = createHasTermCondition(
      createTermCondition(rareTerm, RANK_5),
    );
    const betterRanks = [RANK_3, RANK_4].map(rule =>
      createEntryCondition(words, rule),
    );
    await appendMatches(() =>
      queryEntries(
        db,
        [hasRareTerm, ...listConditions(RANK_5)],
        limit,
        betterRanks,
      ),
    );
  }
  return [...entryIds].slice(0, limit);
}
