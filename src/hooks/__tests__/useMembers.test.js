import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {Text} from 'react-native';
import {OTHER_MEMBER} from '../../../test/support/cachedOrg';
import {renderScreen} from '../../../test/support/renderScreen';
import {useMemberFirstNames} from '../useMembers';

const FirstName = ({route}) => (
  <Text>{useMemberFirstNames()(route.params.userId)}</Text>
);

it('shortens a member to their first name', async () => {
  await renderScreen(FirstName, {params: {userId: OTHER_MEMBER.userId}});

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

it('does not shorten the label of a deleted account', async () => {
  await renderScreen(FirstName, {params: {userId: randomUUID()}});

  expect(screen.getByText('Former member')).toBeOnTheScreen();
});
