import { GoogleSans_400Regular } from '@expo-google-fonts/google-sans/400Regular';
import { GoogleSans_700Bold } from '@expo-google-fonts/google-sans/700Bold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** Imported by subpath, because a package's index would bundle every weight and icon set. */
export const FONT_ASSETS = {
  GoogleSans_400Regular,
  GoogleSans_700Bold,
  NotoSansJP_400Regular,
  NotoSansJP_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
