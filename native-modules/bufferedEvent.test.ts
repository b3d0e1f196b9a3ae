import {createBufferedEvent} from './bufferedEvent';

test('delivers a value to the current listener', () => {
  const event = createBufferedEvent();
  const listener = jest.fn();
  event.setListener(listener);
  event.emitValue('task-1');
  expect(listener.mock.calls).toEqual([['task-1']]);
});

test('delivers values emitted before the first listener, in order', () => {
  const event = createBufferedEvent();
  const listener = jest.fn();
  event.emitValue('task-1');
  event.emitValue('task-2');
  event.setListener(listener);
  expect(listener.mock.calls).toEqual([['task-1'], ['task-2']]);
});

test('does not repeat a buffered value for a later listener', () => {
  const event = createBufferedEvent();
  const laterListener = jest.fn();
  event.emitValue('task-1');
  const unsubscribe = event.setListener(jest.fn());
  unsubscribe();
  event.setListener(laterListener);
  expect(laterListener).not.toHaveBeenCalled();
});

test('does not call a listener that has unsubscribed', () => {
  const event = createBufferedEvent();
  const listener = jest.fn();
  const unsubscribe = event.setListener(listener);
  unsubscribe();
  event.emitValue('task-1');
  expect(listener).not.toHaveBeenCalled();
});
