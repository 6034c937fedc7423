/* global beforeEach, jest */
const { configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// expo-image publishes no mock, and throws on import without its native module.
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

// React Native's mock of TextInput lacks this method.
require('react-native').TextInput.prototype.setSelection = jest.fn();

// App tests use real files and real HTTP, which take longer than the default of one second.
configure({ asyncUtilTimeout: 20_000 });

// Real I/O completes at any time, so its state updates cannot all happen inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
