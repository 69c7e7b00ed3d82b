import { parseApiUrl } from '@/lib/api/parseApiUrl';

it('accepts an https address with surrounding spaces', () => {
  expect(parseApiUrl(' https://api.example.com ')).toBe('https://api.example.com');
});

it.each([undefined, '', 'http://api.example.com', 'https://'])('throws for %j', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
