import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import type {WebViewProps} from 'react-native-webview';

const LOAD_DURATION_MS = 400;

/** Shows the address instead of loading it. The load fails while the browser is offline. */
export default function WebView(props: WebViewProps): ReactElement {
  const url = props.source && 'uri' in props.source ? props.source.uri : '';

  const startLoad = useEffectEvent(() => {
    props.onLoadStart?.(createEvent({url, loading: true}));
  });

  const finishLoad = useEffectEvent(() => {
    const state = {url, loading: false};
    if (navigator.onLine) {
      props.onLoadProgress?.(createEvent({...state, progress: 1}));
      props.onLoad?.(createEvent(state));
    } else {
      props.onError?.(
        createEvent({...state, description: 'The browser is offline'}),
      );
    }
    props.onLoadEnd?.(createEvent(state));
  });

  useEffect(() => {
    startLoad();
    const timeoutId = setTimeout(() => finishLoad(), LOAD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [url]);

  return (
    <View style={[styles.page, props.style]}>
      <Text style={styles.text}>On a phone, this page opens here:</Text>
      <Text style={styles.text}>{url}</Text>
    </View>
  );
}

/** Builds a partial event: only `nativeEvent` is set. */
function createEvent<Event>(nativeEvent: object): Event {
  return {nativeEvent} as Event;
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    backgroundColor: '#FFFFFF',
  },
  text: {
    fontFamily: 'Pretendard-Regular',
    textAlign: 'center',
    color: '#52675E',
  },
});
