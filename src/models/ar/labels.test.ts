import {createTransform} from '../../../test/support/arPoses';
import {createLabels, findNextUnplacedObject} from './labels';

const OBJECTS = [{id: 'a'}, {id: 'b'}, {id: 'c'}];

function createPlacement(objectId, x = 0) {
  return {objectId, transform: createTransform(x, 0, 0)};
}

describe('createLabels', () => {
  test('uses the last placement of an object', () => {
    expect(
      createLabels(OBJECTS, [createPlacement('a', 1), createPlacement('a', 2)]),
    ).toEqual([{object: {id: 'a'}, transform: createTransform(2, 0, 0)}]);
  });

  test('drops the placement of a deleted object', () => {
    expect(createLabels(OBJECTS, [createPlacement('deleted')])).toEqual([]);
  });
});

describe('findNextUnplacedObject', () => {
  test('starts at the first unplaced object', () => {
    expect(findNextUnplacedObject(OBJECTS, [createPlacement('a')])).toEqual({
      id: 'b',
    });
  });

  test('continues after the current object', () => {
    expect(findNextUnplacedObject(OBJECTS, [], 'b')).toEqual({id: 'c'});
  });

  test('wraps around to a skipped object', () => {
    expect(findNextUnplacedObject(OBJECTS, [], 'c')).toEqual({id: 'a'});
  });

  test('never returns the current object', () => {
    const placements = [createPlacement('a'), createPlacement('c')];
    expect(findNextUnplacedObject(OBJECTS, placements, 'b')).toBeUndefined();
  });
});
