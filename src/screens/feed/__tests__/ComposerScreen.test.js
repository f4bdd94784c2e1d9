import {fireEventAsync, screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../../../test/support/renderScreen';
import {AppError} from '../../../domain/appError';
import ComposerScreen from '../ComposerScreen';

const enterText = (label, text) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);
const getButton = name => screen.getByRole('button', {name});

beforeEach(() => jest.useFakeTimers());

it('keeps text of 2,001 characters and refuses to post it', async () => {
  await renderScreen(ComposerScreen);

  await enterText('Post text', 'a'.repeat(2001));

  expect(screen.getByText('Too long: 2,001 / 2,000')).toBeOnTheScreen();
  expect(getButton('Post')).toBeDisabled();
});

it('refuses a poll with a repeated option', async () => {
  await renderScreen(ComposerScreen);
  await userEvent.press(getButton('Poll'));

  await enterText('Post text', 'Lunch?');
  await enterText('Option 1', 'Pizza');
  await enterText('Option 2', 'pizza ');

  expect(screen.getByText('That’s already an option.')).toBeOnTheScreen();
  expect(getButton('Post')).toBeDisabled();
});

it('explains a denied photo permission and links to the settings', async () => {
  const mediaPicker = {
    pickMedia: jest
      .fn()
      .mockRejectedValue(new AppError('library_permission_denied', 'Denied')),
    openSettings: jest.fn(),
  };
  await renderScreen(ComposerScreen, {adapters: {mediaPicker}});

  await userEvent.press(getButton('Photo or video'));
  await screen.findByText('Photo access is off');
  await userEvent.press(getButton('Open settings'));

  expect(mediaPicker.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['Option 2', 'Add a question'],
  ['Post text', 'Add at least 2 options'],
])(
  'says what a poll with only Option 1 and %s lacks',
  async (label, expectedHint) => {
    await renderScreen(ComposerScreen);
    await userEvent.press(getButton('Poll'));

    await enterText('Option 1', 'Pizza');
    await enterText(label, 'Salad');

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  },
);

it('keeps typed options when the removal of a poll is cancelled', async () => {
  await renderScreen(ComposerScreen);
  await userEvent.press(getButton('Poll'));
  await enterText('Option 1', 'Pizza');

  await userEvent.press(getButton('Remove poll'));
  await userEvent.press(getButton('Cancel'));

  expect(screen.getByLabelText('Option 1')).toHaveDisplayValue('Pizza');
});
