import {decodeBase64Text, encodeBase64Text} from './base64Text';

const TEXTS = [
  '',
  '\uFEFF{"name": "Flat"}\r\n',
  '100% + %20 %u0041',
  'Vanne d’arrêt, Котёл, 总水阀, 👩🏽‍🔧',
];

test.each(TEXTS)('encodes %j as UTF-8', text => {
  expect(encodeBase64Text(text)).toBe(Buffer.from(text).toString('base64'));
});

test.each(TEXTS)('decodes %j from UTF-8', text => {
  expect(decodeBase64Text(Buffer.from(text).toString('base64'))).toBe(text);
});

test('rejects bytes that are not UTF-8', () => {
  const base64 = Buffer.from('arrêt', 'latin1').toString('base64');
  expect(() => decodeBase64Text(base64)).toThrow(URIError);
});
