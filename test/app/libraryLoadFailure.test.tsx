import { screen } from '@testing-library/react-native';

import { readErrorLog } from '@app/log/errorLog';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';

jest.mock('exceljs/dist/exceljs.bare.min.js', () => {
  throw new RangeError('Maximum call stack size exceeded');
});

const UNKNOWN_ERROR_TEXT = 'Try again. If it happens again, send the error log to your office.';

it('logs the error and names no cause if exceljs fails to load for an export', async () => {
  await launchWithCart(createTestRequisition([createLine()]));

  await pressButton('Export to Excel');

  expect(
    await screen.findByText(`The file could not be saved. ${UNKNOWN_ERROR_TEXT}`),
  ).toBeOnTheScreen();
  expect(await readErrorLog()).toContain('RangeError: Maximum call stack size exceeded');
});
