import { AccessibilityInfo, Appearance } from 'react-native';

// react-native-web lacks these two calls, and a browser has no use for them.
AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
Object.assign(Appearance, { setColorScheme: () => undefined });
