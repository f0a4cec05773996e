import { getApiUrl } from '../../src/adapters/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.example:8081' } }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test.each(['https://kudojar.example', 'https://kudojar.example/'])(
  'returns the configured address %s without a trailing slash',
  configuredUrl => {
    process.env.EXPO_PUBLIC_API_URL = configuredUrl;

    expect(getApiUrl()).toBe('https://kudojar.example');
  }
);

test("finds the development API on Metro's host", () => {
  expect(getApiUrl()).toBe('http://laptop.example:4000');
});
