import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, useEffect, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { FONT_ASSETS } from "@/components/fonts"
import { Toast } from "@/components/Toast"
import { DisplayFormatProvider } from "@/context/DisplayFormatContext"
import { ServicesContext } from "@/context/ServicesContext"
import { AppNavigator } from "@/navigators/AppNavigator"
import type { Services } from "@/services/services"
import { type InitialRoute, prepareLaunch } from "@/stores/launch"
import { createStores, StoresContext, useToast } from "@/stores/stores"

void SplashScreen.preventAutoHideAsync()

function CurrentToast(): ReactElement | null {
  const message = useToast((state) => state.message)
  const dismissMessage = useToast((state) => state.dismissMessage)
  return message ? <Toast message={message} onDismiss={dismissMessage} /> : null
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [stores] = useState(() => createStores(services))
  const [initialRoute, setInitialRoute] = useState<InitialRoute | null>(null)
  // If the bundled font fails to load, the system font is used.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const isReady = initialRoute !== null && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    void prepareLaunch(stores).then(setInitialRoute)
  }, [stores])

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <DisplayFormatProvider>
              <StatusBar style="auto" />
              <AppNavigator initialRoute={initialRoute} />
              <CurrentToast />
            </DisplayFormatProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
