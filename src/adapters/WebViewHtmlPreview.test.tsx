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

  it('reports a load error', () => {
    const onError = jest.fn();

    fireEvent(renderWebView(onError), 'error');

    expect(onError).toHaveBeenCalled();
  });

  describe.each(['contentProcessDidTerminate', 'renderProcessGone'])('on %s', (eventName) => {
    it('mounts a new web view the first time', () => {
      const onError = jest.fn();
      const webView = renderWebView(onError);

      fireEvent(webView, eventName);

      expect(screen.getByLabelText('Preview') === webView).toBe(false);
      expect(onError).not.toHaveBeenCalled();
    });

    it('reports an error the second time', () => {
      const onError = jest.fn();
      fireEvent(renderWebView(onError), eventName);

      fireEvent(screen.getByLabelText('Preview'), eventName);

      expect(onError).toHaveBeenCalled();
    });
  });
});
