import {useEffect, useRef} from 'react';
import {View} from 'react-native';

const VideoPlayer = ({url, isPaused, onPlay, onError, style}) => {
  const videoRef = useRef(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    }
  }, [isPaused]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={url}
        width="100%"
        height="100%"
        autoPlay
        controls
        playsInline
        onPlay={onPlay}
        onError={onError}
      />
    </View>
  );
};

export default VideoPlayer;
