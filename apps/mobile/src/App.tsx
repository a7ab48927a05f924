import "./theme/global.css";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import type { Services } from "./platform/services";

export function App({ services }: { services: Services }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <Text className="text-text text-title">Inchstone {services.appVersion}</Text>
    </View>
  );
}
