import Video from 'react-native-video';

/** Plays from the moment it mounts, unless `isPaused`. */
const VideoPlayer = ({url, isPaused, onPlay, onError, style}) => (
  <Video
    source={{uri: url}}
    paused={isPaused}
    onPlaybackStateChanged={({isPlaying}) => isPlaying && onPlay()}
    onError={onError}
    controls
    ignoreSilentSwitch="ignore"
    resizeMode="contain"
    style={style}
  />
);

export default VideoPlayer;
