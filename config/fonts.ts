import { Gelasio_400Regular } from '@expo-google-fonts/gelasio/400Regular';
import { Gelasio_600SemiBold } from '@expo-google-fonts/gelasio/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

// The package index files would bundle every weight and every icon font.
export const FONT_ASSETS = { Gelasio_400Regular, Gelasio_600SemiBold, ...Ionicons.font };
