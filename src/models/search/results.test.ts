import {formatLocation} from './results';

test('a short location names every level', () => {
  expect(formatLocation(['Flat', 'Hall', 'Panel'])).toBe('Flat › Hall › Panel');
});

test('a long location keeps the home and the lowest zones', () => {
  expect(formatLocation(['Flat', 'x'.repeat(60), 'Hall', 'Panel'])).toBe(
    'Flat › … › Hall › Panel',
  );
});
