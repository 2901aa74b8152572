import Inter400 from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import Inter600 from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import Inter700 from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import Inter800 from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';

export const FONTS = {Inter400, Inter600, Inter700, Inter800};
