import { Dimensions } from 'react-native';

// React Native's preset reports a 750-point window with text at 200%.
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
