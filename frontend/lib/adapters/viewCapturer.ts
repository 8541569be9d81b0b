import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../ports';

export const viewCapturer: ViewCapturer = {
  async captureView(view, pixelWidth, pixelHeight) {
    // The library takes the size in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      width: pixelWidth / scale,
      height: pixelHeight / scale,
    });
    // iOS returns a path without a scheme.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
