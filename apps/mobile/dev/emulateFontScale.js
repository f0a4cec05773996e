import { createContext, useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from 'react-native';

import { FONT_SCALE_EVENT_TYPE } from './fontScaleEvent';

const FontScaleContext = createContext(1);

function getScaledStyle({ style, maxFontSizeMultiplier }, fontScale) {
  const scale = Math.min(fontScale, maxFontSizeMultiplier || fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
}

function addFontScaling(component) {
  const renderUnscaled = component.render;

  component.render = function ScaledText(props, ref) {
    const fontScale = useContext(FontScaleContext);
    if (fontScale === 1 || props.allowFontScaling === false) return renderUnscaled(props, ref);
    return renderUnscaled({ ...props, style: getScaledStyle(props, fontScale) }, ref);
  };
}

function reportFontScale(initialFontScale) {
  let fontScale = initialFontScale;
  const updateDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });

  updateDimensions();
  // Added before any component's listener, so each of those reads the updated value.
  Dimensions.addEventListener('change', updateDimensions);
  window.addEventListener(FONT_SCALE_EVENT_TYPE, event => {
    fontScale = event.detail;
    window.visualViewport.dispatchEvent(new Event('resize'));
  });
}

/**
 * Gives the browser a system text size, which react-native-web lacks. As on a phone, `Dimensions`
 * reports it, and each `Text` and `TextInput` grows up to its own `maxFontSizeMultiplier`.
 *
 * @param {import('react').ComponentType} App
 * @param {number} initialFontScale
 * @returns {import('react').ComponentType} The root component to register.
 */
export function emulateFontScale(App, initialFontScale) {
  reportFontScale(initialFontScale);
  [Text, TextInput].forEach(addFontScaling);
  const app = <App />;

  return function ScaledApp() {
    return <FontScaleContext value={useWindowDimensions().fontScale}>{app}</FontScaleContext>;
  };
}
