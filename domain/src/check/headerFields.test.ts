import { readRequisitionText } from '@test/support/readRequisition';

function readTitleRow(titleRow) {
  return readRequisitionText(`${titleRow}\nIMPA;Qty\n230410;1`);
}

it.each([
  ['Vessel: MV Example', { vesselName: 'MV Example' }],
  ["Ship's name;:;MV Example", { vesselName: 'MV Example' }],
  ['M/V;;Example;;Requisition #;D-14', { vesselName: 'Example', reference: 'D-14' }],
  ['DEPT.;ENGINE ROOM', { department: 'engine' }],
  [
    'IMO No.;IMO 1234567;Port;Santos;Priority;URGENT',
    { imoNumber: '1234567', deliveryPort: 'Santos', priority: 'urgent' },
  ],
  ['Vessel:;;Date:;3-Feb-27', {}],
  ['Vessel: ________', {}],
])('reads the header values of %j', (titleRow, expectedHeader) => {
  expect(readTitleRow(titleRow).header).toEqual(expectedHeader);
});

it.each([
  '2027-02-13',
  '2027-02-13 00:00:00',
  '13-Feb-27',
  '13th FEBRUARY 2027',
  'Feb 13, 2027',
  '13/02/2027',
  '2/13/27',
  '13.02.27',
])('reads the date %j', dateText => {
  expect(readTitleRow(`Required by;${dateText}`).header).toEqual({ requiredByDate: '2027-02-13' });
});

it.each([
  ['Required by;03/02/2027', 'does not name one date'],
  ['Required by;31 Feb 2027', 'does not name one date'],
  ['IMO;1234568', 'not a valid IMO number'],
  ['Department;Radio', 'not one of deck'],
])('warns about the ambiguous value %j', (titleRow, expectedWarning) => {
  expect(readTitleRow(titleRow)).toMatchObject({
    warnings: [expect.stringContaining(expectedWarning)],
  });
});
