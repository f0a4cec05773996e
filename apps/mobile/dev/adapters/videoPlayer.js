import axios, { isCancel } from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

function PlayerView({ source, label, onError, style }) {
  const [objectUrl, setObjectUrl] = useState();
  const reportError = useEffectEvent(error => isCancel(error) || onError?.());

  useEffect(() => {
    const controller = new AbortController();
    axios
      .get(source.uri, { headers: source.headers, responseType: 'blob', signal: controller.signal })
      .then(response => setObjectUrl(URL.createObjectURL(response.data)))
      .catch(error => reportError(error));
    return () => controller.abort();
  }, [source.uri, source.headers]);

  return (
    <View style={style}>
      <video aria-label={label} src={objectUrl} controls style={VIDEO_STYLE} onError={onError} />
    </View>
  );
}

/** Downloads the whole video first, because a `video` element cannot send headers. */
export function createVideoPlayerAdapter() {
  return { PlayerView };
}
