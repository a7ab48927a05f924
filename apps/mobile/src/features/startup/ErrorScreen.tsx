import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "../../components/EmptyState";

type ErrorScreenProps = { title: string; message: string; children: ReactNode };

export function ErrorScreen(props: ErrorScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <EmptyState icon={TriangleAlert} {...props} />
      </ScrollView>
    </View>
  );
}
