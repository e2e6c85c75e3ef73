/** The first four family names are the ones that nano-design expects. */
export const TEXT_FONTS = {
  'font-default': require('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
  'font-bold': require('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf'),
  'font-default-secondary': require('@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf'),
  'font-bold-secondary': require('@expo-google-fonts/newsreader/600SemiBold/Newsreader_600SemiBold.ttf'),
  'font-code': require('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'),
};
