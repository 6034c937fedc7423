import 'react-native-get-random-values';

import { createElement, Suspense, use } from 'react';
import { registerRootComponent } from 'expo';

import { App } from '@app/App';
import { createServices } from '@app/platform/services';
import { logUncaughtErrors } from '@app/platform/uncaughtErrors';

logUncaughtErrors();

// The root component must be registered synchronously, so it suspends until the services exist.
const servicesPromise = createServices();

function PhoneApp() {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(PhoneApp)));
