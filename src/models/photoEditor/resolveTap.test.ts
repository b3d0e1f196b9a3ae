import {createPinBounds, DRAFT_ID} from './marks';
import {resolveTap} from './resolveTap';

const FRAME = {x: 0, y: 100, w: 400, h: 200};
const REGION = {
  id: 'region',
  type: 'region',
  bounds: {x: 0.25, y: 0.5, w: 0.5, h: 0.5},
  target: {id: 'zone'},
};
/** The region's name covers x 150 to 250 and y 160 to 190 of the stage. */
const CONTENT = {
  editableShapes: [],
  linkedRegions: [REGION],
  placements: {region: {label: {x: 50, y: -40, w: 100, h: 30}}},
};

test('a tap beside the photo hits only the stage', () => {
  expect(resolveTap({x: 200, y: 99}, FRAME, CONTENT)).toEqual({type: 'stage'});
});

test('a zone name is a target 44 points high', () => {
  expect(resolveTap({x: 200, y: 153}, FRAME, CONTENT)).toEqual({
    type: 'zoneName',
    zoneId: 'zone',
  });
});

test('a pin within the touch radius takes precedence over a zone name', () => {
  const pin = {
    id: 'pin',
    type: 'pin',
    bounds: createPinBounds({x: 0.5, y: 0.25}),
  };
  expect(
    resolveTap({x: 200, y: 165}, FRAME, {...CONTENT, editableShapes: [pin]}),
  ).toEqual({type: 'mark', markId: 'pin'});
});

test('a tap next to the draft pin hits the photo, so that it can be moved', () => {
  const draft = {
    id: DRAFT_ID,
    type: 'pin',
    bounds: createPinBounds({x: 0.24, y: 0.25}),
  };
  expect(
    resolveTap({x: 100, y: 150}, FRAME, {...CONTENT, editableShapes: [draft]}),
  ).toEqual({type: 'photo', fraction: {x: 0.25, y: 0.25}});
});
