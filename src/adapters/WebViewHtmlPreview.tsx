export function WebViewHtmlPreview(): null {
  return null;
}
