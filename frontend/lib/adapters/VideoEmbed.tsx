import { applicationId } from 'expo-application';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { logError } from '../logError';
import type { VideoEmbedProps } from '../ports';

// YouTube identifies an app by this Referer, and refuses playback without one (error 153).
const PAGE_URL = `https://${applicationId}/`.toLowerCase();

/** The page posts a message only when the player fails to load or to play. */
function createPlayerPage(youtubeId: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>html, body, #player { width: 100%; height: 100%; margin: 0; overflow: hidden; background: black }</style>
<div id="player"></div>
<script>
  function reportFailure() { window.ReactNativeWebView.postMessage('error'); }
  function onYouTubeIframeAPIReady() {
    new YT.Player('player', {
      videoId: "${encodeURIComponent(youtubeId)}",
      playerVars: { autoplay: 1, playsinline: 1, rel: 0 },
      events: { onError: reportFailure },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="reportFailure()"></script>`;
}

function openInBrowser(url: string): void {
  if (!url.startsWith('https://')) return;
  Linking.openURL(url).catch((error) => logError(`Opening ${url} failed`, error));
}

export function VideoEmbed({ youtubeId, onError }: VideoEmbedProps): ReactElement {
  return (
    <WebView
      source={{ html: createPlayerPage(youtubeId), baseUrl: PAGE_URL }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onOpenWindow={({ nativeEvent }) => openInBrowser(nativeEvent.targetUrl)}
      onMessage={onError}
      onError={onError}
    />
  );
}
