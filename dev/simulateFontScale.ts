import {Dimensions} from 'react-native';
import theme from '../src/constants/theme';

/** Imitates a phone's text size setting, which browsers lack: `?fontScale=2` is 200%. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });

  const style = document.createElement('style');
  style.textContent = Object.values(theme.typography)
    .map(({fontSize, lineHeight, maxScale}) => {
      const scale = Math.min(fontScale, maxScale);
      return `[style*="font-size: ${fontSize}px; line-height: ${lineHeight}px"]:not([data-testid="share-card"] *) {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`;
    })
    .join('\n');
  document.head.append(style);
}
