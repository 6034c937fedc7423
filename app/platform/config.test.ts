import { readAppConfig } from './config';

beforeEach(() => {
  process.env.EXPO_PUBLIC_CATALOGUE_URL = 'https://example.com/stores/';
});

afterEach(() => jest.restoreAllMocks());

it('removes the trailing slash of the catalogue URL', () => {
  expect(readAppConfig().catalogueUrl).toBe('https://example.com/stores');
});

it('names the variable when the catalogue URL is missing', () => {
  process.env.EXPO_PUBLIC_CATALOGUE_URL = '';

  expect(readAppConfig).toThrow('EXPO_PUBLIC_CATALOGUE_URL is not set');
});

it.each([
  ['en-PH', '.'],
  ['de-DE', ','],
  ['uk-UA', ','],
  ['ar-EG', '.'],
])('gives the locale %s the decimal separator "%s"', (locale, expectedSeparator) => {
  const numberFormat = new Intl.NumberFormat(locale);
  jest.spyOn(Intl, 'NumberFormat').mockReturnValue(numberFormat);

  expect(readAppConfig().decimalSeparator).toBe(expectedSeparator);
});
