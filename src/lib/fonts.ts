import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

export const FONT_FILES = { regular: IBMPlexSansArabic_400Regular, bold: IBMPlexSansArabic_600SemiBold };
