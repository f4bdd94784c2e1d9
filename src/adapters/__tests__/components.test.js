import {render} from '@testing-library/react-native';
import {EventEmitter} from 'expo';
import {useKeepAwake} from 'expo-keep-awake';
import {useVideoPlayer} from 'expo-video';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';
import {initializeI18n} from '../../i18n';
import DateTimePicker from '../DateTimePicker';
import KeepAwake from '../KeepAwake';
import VideoPlayer from '../VideoPlayer';

jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));
jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: jest.fn(),
}));
jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

describe('VideoPlayer', () => {
  const renderVideo = () => {
    const player = Object.assign(new EventEmitter(), {play: jest.fn()});
    const handlers = {onEnd: jest.fn(), onError: jest.fn()};
    useVideoPlayer.mockReturnValue(player);
    render(<VideoPlayer uri="file:///a.mp4" {...handlers} />);
    return {player, ...handlers};
  };

  it('plays once it mounts', () => {
    expect(renderVideo().player.play).toHaveBeenCalledTimes(1);
  });

  it('reports the end of the video', () => {
    const {player, onEnd} = renderVideo();

    player.emit('playToEnd');

    expect(onEnd).toHaveBeenCalled();
  });

  it('reports only the error status as an error', () => {
    const {player, onError} = renderVideo();

    player.emit('statusChange', {status: 'loading'});
    player.emit('statusChange', {status: 'error'});

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('DateTimePicker', () => {
  it('passes the value, the theme and translated buttons', () => {
    const value = new Date(2027, 0, 9);
    initializeI18n();

    render(<DateTimePicker isDark isVisible mode="date" value={value} />);

    expect(ModalDateTimePicker.mock.lastCall[0]).toEqual({
      isVisible: true,
      mode: 'date',
      date: value,
      isDarkModeEnabled: true,
      themeVariant: 'dark',
      confirmTextIOS: 'Done',
      cancelTextIOS: 'Cancel',
    });
  });
});

describe('KeepAwake', () => {
  it('keeps the screen on once it mounts', () => {
    render(<KeepAwake />);

    expect(useKeepAwake).toHaveBeenCalled();
  });
});
