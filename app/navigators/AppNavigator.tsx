import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, useEffect, useState } from "react"
import { useReducedMotion } from "react-native-reanimated"

import { APP_NAME } from "@/constants/notices"
import { useServices } from "@/context/ServicesContext"
import { useColors, useIsDark } from "@/context/theme"
import { AboutScreen } from "@/screens/AboutScreen"
import { AiDatasetScreen } from "@/screens/AiDatasetScreen"
import { EcgPickerScreen } from "@/screens/EcgPickerScreen"
import { FormatScreen } from "@/screens/FormatScreen"
import { HistoryScreen } from "@/screens/HistoryScreen"
import { HomeScreen } from "@/screens/HomeScreen"
import { PrivacyScreen } from "@/screens/PrivacyScreen"
import { ProgressScreen } from "@/screens/ProgressScreen"
import { ReportDetailsScreen } from "@/screens/ReportDetailsScreen"
import { ReportsScreen } from "@/screens/ReportsScreen"
import { ResultScreen } from "@/screens/ResultScreen"
import { ScopeScreen } from "@/screens/ScopeScreen"
import { WelcomeScreen } from "@/screens/WelcomeScreen"

import type { RouteParams } from "./routes"

const Stack = createNativeStackNavigator<RouteParams>()

export function AppNavigator({ initialRoute }: { initialRoute: keyof RouteParams }): ReactElement {
  const { system } = useServices()
  const colors = useColors()
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }
  const animation = useReducedMotion() ? "none" : "default"
  const navigationRef = useNavigationContainerRef<RouteParams>()
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    if (!isReady) return undefined
    return system.subscribeToPrivacyRequests(() => navigationRef.navigate("Privacy"))
  }, [isReady, navigationRef, system])

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={initialRoute}
        screenOptions={{ headerShown: false, title: APP_NAME, animation }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Scope" component={ScopeScreen} />
        <Stack.Screen name="Format" component={FormatScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="EcgPicker" component={EcgPickerScreen} />
        <Stack.Screen name="ReportDetails" component={ReportDetailsScreen} />
        <Stack.Screen name="AiDataset" component={AiDatasetScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
