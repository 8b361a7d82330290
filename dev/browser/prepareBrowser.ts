import { Dimensions, TextInput } from 'react-native';

/** Each size in `global.css` with the largest scale that `Text` allows for it. */
const TEXT_SIZES = [
  { name: 'sm', size: 14, maxScale: 2 },
  { name: 'base', size: 16, maxScale: 2 },
  { name: 'lg', size: 20, maxScale: 1.15 },
  { name: 'xl', size: 20, maxScale: 1.6 },
  { name: '2xl', size: 22, maxScale: 1.5 },
  { name: '3xl', size: 28, maxScale: 1.25 },
  { name: '4xl', size: 40, maxScale: 1.25 },
];

const PREVIEW_CSS = `
  body { -webkit-font-smoothing: antialiased; }
  input:focus, textarea:focus { outline: none; }
  textarea { resize: none; }
  [aria-checked=false] .switch__thumb { left: 2px !important; right: auto !important; }
  [aria-checked=true] .switch__thumb { left: auto !important; right: 2px !important; }
  /* A browser scrolls a hidden overflow to the focused field while the sheet is still rising. */
  [role=dialog] div[style*='overflow: hidden'] { overflow: clip !important; min-height: 0; }
  .preview-picker {
    min-height: 48px; padding: 0 16px; border: 0; border-radius: 16px; color-scheme: light dark;
    font: var(--text-base) Inter-Regular; color: var(--color-foreground); background: var(--color-inset);
  }
`;

/** A browser always reports a font scale of 1, so the preview scales the text variables itself. */
function simulateFontScale(fontScale: number): void {
  for (const { name, size, maxScale } of TEXT_SIZES) {
    document.documentElement.style.setProperty(`--text-${name}`, `${size * Math.min(fontScale, maxScale)}px`);
  }
  const applyFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}

/** Supplies what react-native-web lacks. */
export function prepareBrowser(fontScale = 1): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }));
  // @gorhom/bottom-sheet calls this when a text input loses focus.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  simulateFontScale(fontScale);
}
