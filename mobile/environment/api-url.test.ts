import { validateApiUrl } from './api-url';

test('a missing address is refused', () => {
  expect(() => validateApiUrl(undefined, true)).toThrow('EXPO_PUBLIC_API_URL must be set');
});

test('a release build refuses plain HTTP', () => {
  expect(() => validateApiUrl('http://farm.example', false)).toThrow('https://');
});

test('a development build accepts plain HTTP', () => {
  expect(validateApiUrl('http://192.168.1.20:8000', true)).toBe('http://192.168.1.20:8000');
});
