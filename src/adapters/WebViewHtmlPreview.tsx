import { useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../ports/HtmlPreview';

const MAX_RESTART_COUNT = 1;

export function WebViewHtmlPreview({ html, label, onError }: HtmlPreviewProps): ReactElement {
  const [restartCount, setRestartCount] = useState(0);

  /** The system also ends the renderer of a backgrounded app, so only a repeated termination is a failure. */
  function handleTermination(): void {
    if (restartCount < MAX_RESTART_COUNT) setRestartCount(restartCount + 1);
    else onError();
  }

  return (
    <WebView
      key={restartCount}
      aria-label={label}
      source={{ html }}
      // A URL outside the whitelist would open in the browser, so the callback below does the filtering.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={{ backgroundColor: 'transparent' }}
      onError={onError}
      onContentProcessDidTerminate={handleTermination}
      onRenderProcessGone={handleTermination}
    />
  );
}
