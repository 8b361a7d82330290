import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { HtmlPreviewProps } from '../../src/ports/HtmlPreview';

/**
 * An iframe ignores the viewport tag, so this scales the document to fit as a phone's web view does.
 * It has no `sandbox`, which stalls axe. The report's Content-Security-Policy blocks scripts.
 */
export function BrowserHtmlPreview({ html, label }: HtmlPreviewProps): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const documentWidth = Number(/name="viewport" content="width=(\d+)/.exec(html)?.[1]);
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && size.width > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          style={{
            position: 'absolute',
            border: 0,
            colorScheme: 'light',
            width: documentWidth,
            height: (size.height * documentWidth) / size.width,
            transform: `scale(${size.width / documentWidth})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}
