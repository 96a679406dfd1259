// Each weight has its own entry point. The package's index would bundle all eighteen font files.
import { Inter_200ExtraLight } from "@expo-google-fonts/inter/200ExtraLight"
import { Inter_300Light } from "@expo-google-fonts/inter/300Light"
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"

export const FONT_ASSETS = {
  Inter_200ExtraLight,
  Inter_300Light,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
}
