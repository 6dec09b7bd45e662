import {fireEvent, render, screen} from '@testing-library/react-native';
import VideoPlayer from '../VideoPlayer';

jest.mock('react-native-video', () => 'Video');

it('pauses the native player', () => {
  render(<VideoPlayer url="https://api.example/a.mp4" isPaused />);

  expect(screen.root).toHaveProp('paused', true);
});

it.each([
  [true, 1],
  [false, 0],
])(
  'responds to isPlaying %p from the native controls with %i onPlay calls',
  (isPlaying, callCount) => {
    const onPlay = jest.fn();
    render(<VideoPlayer url="https://api.example/a.mp4" onPlay={onPlay} />);

    fireEvent(screen.root, 'playbackStateChanged', {isPlaying});

    expect(onPlay).toHaveBeenCalledTimes(callCount);
  },
);
