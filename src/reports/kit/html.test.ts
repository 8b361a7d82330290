import { html } from './html';

describe('html', () => {
  it('escapes text and attribute values', () => {
    expect(html`<p title="${`"'`}">${'<b>&'}</p>`.markup).toBe('<p title="&quot;&#39;">&lt;b&gt;&amp;</p>');
  });

  it('does not escape a nested template twice', () => {
    expect(html`<p>${[html`<b>${'&'}</b>`, '<']}</p>`.markup).toBe('<p><b>&amp;</b>&lt;</p>');
  });

  it('renders zero, and nothing for false and undefined', () => {
    expect(html`${0}${false}${undefined}`.markup).toBe('0');
  });
});
