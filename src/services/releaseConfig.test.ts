import { apiUrl } from '../../app.json';
import { requireHttpsUrl } from './releaseConfig';

it('accepts the configured API address', () => {
  expect(requireHttpsUrl(apiUrl)).toBe(apiUrl);
});

it('refuses an API address without TLS', () => {
  expect(() => requireHttpsUrl('http://api.example.com')).toThrow('https://');
});
