import type { DecimalSeparator } from '@forepeak/domain/quantities';

import type { AppConfig } from '@app/services/types';

import { version } from '../../package.json';

function getDecimalSeparator(): DecimalSeparator {
  // Hermes has no NumberFormat.formatToParts on iOS.
  return new Intl.NumberFormat().format(1.5).includes(',') ? ',' : '.';
}

export function readAppConfig(): AppConfig {
  // The bundler replaces this expression, and metro.config.js validates it for release builds.
  const catalogueUrl = process.env.EXPO_PUBLIC_CATALOGUE_URL;
  if (!catalogueUrl) {
    throw new Error('EXPO_PUBLIC_CATALOGUE_URL is not set. Start Metro with `npm run dev`.');
  }
  return {
    catalogueUrl: catalogueUrl.replace(/\/+$/, ''),
    appVersion: version,
    decimalSeparator: getDecimalSeparator(),
  };
}
