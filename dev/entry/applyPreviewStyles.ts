// The browser gives a switch a teal thumb and a focused field an outline; phones do neither.
const PREVIEW_STYLES = `
  div:has(> input[role='switch']) > div:nth-child(2) { background-color: #fff !important; }
  input { outline: none; }
`;

export function applyPreviewStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PREVIEW_STYLES;
  document.head.append(styleElement);
}
