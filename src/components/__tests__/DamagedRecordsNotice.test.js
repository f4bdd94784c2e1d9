import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {renderScreen} from '../../../test/support/renderScreen';
import DamagedRecordsNotice from '../DamagedRecordsNotice';

const buildDamagedRecord = fields => ({
  id: randomUUID(),
  createdSequence: 1,
  data: null,
  unreadableReason: 'damaged',
  ...fields,
});

const renderNotice = (query, recordFields) =>
  renderScreen(() => <DamagedRecordsNotice query={query} />, {
    records: recordFields.map(buildDamagedRecord),
  });

it.each([
  ['post', '1 post'],
  ['comment', '1 comment'],
  ['event', '1 event'],
  ['activity', '1 activity'],
  ['gallery_item', '1 photo or video'],
  ['attendance', '1 attendance record'],
  ['leave_request', '1 leave record'],
  ['shift', '1 shift'],
])('reports a damaged %s', async (type, subject) => {
  await renderNotice({type}, [{type}]);

  expect(screen.getByText(`${subject} can’t be shown`)).toBeOnTheScreen();
});

it('reports a damaged decision with the leave requests', async () => {
  await renderNotice({type: 'leave_request'}, [{type: 'leave_decision'}]);

  expect(screen.getByText('1 leave record can’t be shown')).toBeOnTheScreen();
});

it('ignores a record of another parent', async () => {
  await renderNotice({type: 'gallery_item', parentId: randomUUID()}, [
    {type: 'gallery_item', parentId: randomUUID()},
  ]);

  expect(screen.queryByText(/can’t be shown/)).toBeNull();
});

it('ignores a record whose key has not arrived', async () => {
  await renderNotice({type: 'event'}, [
    {type: 'event', unreadableReason: 'no_key'},
  ]);

  expect(screen.queryByText(/can’t be shown/)).toBeNull();
});
