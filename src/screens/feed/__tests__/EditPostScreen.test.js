import {fireEventAsync, screen} from '@testing-library/react-native';
import {buildCachedRecord} from '../../../../test/support/cachedOrg';
import {buildPost} from '../../../../test/support/orgActions';
import {renderScreen} from '../../../../test/support/renderScreen';
import EditPostScreen from '../EditPostScreen';

beforeEach(() => jest.useFakeTimers());

it('refuses to save text that differs only by trailing whitespace', async () => {
  const post = buildCachedRecord(buildPost('Run on Sunday'));
  await renderScreen(EditPostScreen, {records: [post], params: {post}});

  await fireEventAsync.changeText(
    screen.getByLabelText('Post text'),
    'Run on Sunday \n',
  );

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});
