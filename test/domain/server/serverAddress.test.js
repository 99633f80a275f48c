import * as fc from 'fast-check';
import { parseServerAddress } from '../../../domain/server/serverAddress.js';

test.each([
  'qrh.airline.example',
  'https://qrh.airline.example',
  '  HTTPS://QRH.Airline.example//  ',
  'qrh. airline. example\n',
  'https://qrh.airline.example:443/crosscheck.json?source=mail#top',
])('reads %j as the plain address', (text) => {
  expect(parseServerAddress(text)).toBe('https://qrh.airline.example');
});

test('keeps a port and the letter case of a path', () => {
  expect(parseServerAddress('airline.example:8443/Crew/')).toBe(
    'https://airline.example:8443/Crew',
  );
});

test.each([
  '',
  'https://',
  'http://airline.example',
  'pilot@airline.example',
  'qrh,airline.example',
])('returns null for %j', (text) => {
  expect(parseServerAddress(text)).toBeNull();
});

test('returns null or an HTTPS URL for any text', () => {
  const hasValidResult = (text) => parseServerAddress(text)?.startsWith('https://') ?? true;
  fc.assert(fc.property(fc.oneof(fc.string(), fc.webUrl()), hasValidResult), { seed: 1 });
});
