import {explainMatch} from './explainMatch';

const breaker = {
  name: 'Kitchen breaker',
  physicalLabel: 'B12',
  model: 'VoltLine 16',
  purpose: 'Kitchen fridge',
  locationNote: 'Top row',
};

function listExcerptFields(query) {
  return explainMatch(breaker, query).excerpts.map(excerpt => excerpt.field);
}

test('shows no excerpt when the name matches', () => {
  expect(listExcerptFields('kitchen')).toEqual([]);
});

test('shows an excerpt of each field that the query needs', () => {
  expect(listExcerptFields('top volt fridge')).toEqual([
    'model',
    'purpose',
    'locationNote',
  ]);
});

test('marks a label that matches with separators ignored', () => {
  expect(explainMatch(breaker, 'b-12').isLabelMatched).toBe(true);
});

test('attributes a word in no field to the zone name', () => {
  expect(explainMatch(breaker, 'kitchen cellar').zoneWords).toEqual(['cellar']);
});
