import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebViewHtmlPreview } from './WebViewHtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(onError = jest.fn()) {
  render(<WebViewHtmlPreview html="<p>Report</p>" label="Preview" onError={onError} />);
  return screen.getByLabelText('Preview');
}

describe('WebViewHtmlPreview', () => {
  it('shows the document with scripts disabled', () => {
    expect(renderWebView().props).toMatchObject({
      source: { html: '<p>Report</p>' },
      javaScriptEnabled: false,
    });
  });

  it('loads only the inline document', () => {
    const { onShouldStartLoadWithRequest } = renderWebView().props;

    expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'tel:5550100' })).toBe(false);
  });

  it.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'reports the %s event',
    (eventName) => {
      const onError = jest.fn();

      fireEvent(renderWebView(onError), eventName);

      expect(onError).toHaveBeenCalled();
    },
  );
});
