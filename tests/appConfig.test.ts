import createAppConfig from '@/app.config';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it.each(['', 'api.example.com', 'http://api.example.com'])('refuses the API URL "%s"', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(createAppConfig).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});

it('accepts an HTTPS API URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(createAppConfig().scheme).toBe('stallwatch');
});
