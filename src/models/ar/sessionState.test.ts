import {
  canSaveMap,
  getSessionHint,
  INITIAL_SESSION_STATE,
  reduceSessionState,
} from './sessionState';

const TIMED_OUT = {type: 'timedOut'};

function createStatusEvent(tracking, mapping = 'mapped') {
  return {type: 'statusChanged', status: {tracking, mapping}};
}

function reduceEvents(...events) {
  return events.reduce(reduceSessionState, INITIAL_SESSION_STATE);
}

test.each([
  ['relocalizing', 'normal', true],
  ['normal', 'excessiveMotion', true],
  ['normal', 'relocalizing', false],
  ['relocalizing', 'insufficientFeatures', false],
])('after %s and then %s, isLocalized is %s', (first, second, expected) => {
  const state = reduceEvents(
    createStatusEvent(first),
    createStatusEvent(second),
  );
  expect(state.isLocalized).toBe(expected);
});

test('a pause loses the localisation', () => {
  expect(
    reduceEvents(createStatusEvent('normal'), {type: 'paused'}).isLocalized,
  ).toBe(false);
});

test('the timeout hint outlasts further limited tracking', () => {
  const state = reduceEvents(TIMED_OUT, createStatusEvent('excessiveMotion'));
  expect(getSessionHint(state)).toBe(
    'Move slowly and aim at the area you scanned.',
  );
});

test('relocalising clears the timeout hint', () => {
  expect(
    getSessionHint(reduceEvents(TIMED_OUT, createStatusEvent('normal'))),
  ).toBeNull();
});

test('a timeout after relocalising is ignored', () => {
  expect(
    getSessionHint(reduceEvents(createStatusEvent('normal'), TIMED_OUT)),
  ).toBeNull();
});

test.each([
  ['normal', 'mapped', true],
  ['normal', 'extending', true],
  ['normal', 'limited', false],
  ['relocalizing', 'mapped', false],
])(
  'with tracking %s and mapping %s, canSaveMap is %s',
  (tracking, mapping, expected) => {
    expect(canSaveMap(reduceEvents(createStatusEvent(tracking, mapping)))).toBe(
      expected,
    );
  },
);
