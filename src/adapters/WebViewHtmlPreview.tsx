import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../ports/HtmlPreview';

export function WebViewHtmlPreview({ html, label, onError }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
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
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
