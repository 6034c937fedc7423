import { readFile } from 'node:fs/promises';

import { lineContentSchema, type RequisitionHeader } from '@forepeak/domain/requisition/schema';

import { ONIONS, SHACKLE } from '@test/factories/items';
import {
  createLine,
  createNonCatalogueLine,
  createTestRequisition,
} from '@test/factories/requisitions';
import { killApp } from '@test/support/app';
import { launchWithCart } from '@test/support/storedRequisitions';
import { exportCart } from '@test/support/userFlows';

import { importReport, launchOnCart, loadStoredCart, pickFile } from './importFlows';

const HEADER: RequisitionHeader = {
  vesselName: 'MV Ærø Star',
  reference: '014/2027',
  department: 'engine',
  note: 'Deliver alongside.\nCall the agent first.',
  imoNumber: '9074729',
  deliveryPort: 'Göteborg',
  requiredByDate: '2027-03-04',
  priority: 'urgent',
  requestedBy: 'Second Engineer',
  approvedBy: 'Master',
};

const LINES = [
  createLine(SHACKLE, { quantity: 1000, remainingOnBoard: 0, remark: '=with "certificate"' }),
  createNonCatalogueLine({ quantity: 2, maker: 'Example Pumps', partNumber: '0042-17' }),
  createLine(ONIONS, { quantity: 1.125, remainingOnBoard: 0.5 }),
];

it("imports another phone's export with every field", async () => {
  const { device: sender } = await launchWithCart(createTestRequisition(LINES, HEADER));
  await exportCart(sender);
  await killApp();
  const receiver = await launchOnCart();

  await pickFile(receiver, await readFile(sender.sharedFiles[0]!.filePath));
  await importReport('New requisition');

  const { header, lines } = await loadStoredCart(receiver);
  expect(header).toEqual(HEADER);
  expect(lines).toMatchObject(LINES.map(line => lineContentSchema.parse(line)));
});
