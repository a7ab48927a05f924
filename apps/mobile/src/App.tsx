import "./theme/global.css";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "./components/appContexts";
import { OverlayProvider } from "./components/overlay/OverlayProvider";
import { ToastProvider } from "./components/toast/ToastProvider";
import { SyncProvider } from "./features/account/SyncProvider";
import { ErrorBoundary } from "./features/startup/ErrorBoundary";
import { FormatterProvider } from "./features/startup/FormatterProvider";
import { StoreProvider } from "./features/startup/StoreProvider";
import { NavigationProvider } from "./navigation/NavigationProvider";
import { RootNavigator } from "./navigation/RootNavigator";
import type { Services } from "./platform/services";

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ToastProvider>
              <ErrorBoundary>
                <StoreProvider>
                  <FormatterProvider>
                    <SyncProvider>
                      <NavigationProvider>
                        <OverlayProvider>
                          <RootNavigator />
                        </OverlayProvider>
                      </NavigationProvider>
                    </SyncProvider>
                  </FormatterProvider>
                </StoreProvider>
              </ErrorBoundary>
            </ToastProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
