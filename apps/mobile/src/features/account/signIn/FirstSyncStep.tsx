import { useNavigation } from "@react-navigation/native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudSync from "lucide-react-native/icons/cloud-sync";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ProgressBar } from "../../../components/charts/ProgressBar";
import { ListRow } from "../../../components/list/ListRow";
import type { SyncStatus } from "../../../sync/syncStatus";
import { useThemeColors } from "../../../theme/useThemeColors";
import { FAILURE_MESSAGES } from "../../failureMessages";
import { useSyncEngine, useSyncStatus } from "../SyncProvider";
import { StepHeader } from "./StepHeader";

function ProgressCard({ phase, pushTotal, pushedCount, pulledCount }: SyncStatus): ReactNode {
  const colors = useThemeColors();
  const { formatAmount, formatLargeCount } = useFormatter();
  const isUploading = phase === "pushing" && pushTotal > 0;
  return (
    <Card className="py-1.5">
      <ListRow
        title={isUploading ? "Backing up this phone" : "Downloading your data"}
        subtitle={
          isUploading
            ? `${formatAmount(pushedCount)} of ${formatLargeCount(pushTotal, "item")}`
            : `${formatLargeCount(pulledCount, "item")} so far`
        }
        value={<ActivityIndicator color={colors.accent} />}
      />
      {isUploading && (
        <View className="px-4 pb-3">
          <ProgressBar fraction={pushedCount / pushTotal} color={colors.accent} />
        </View>
      )}
    </Card>
  );
}

/** Shows the progress of the sync that follows a sign-in. */
export function FirstSyncStep(): ReactNode {
  const navigation = useNavigation();
  const { requestSync } = useSyncEngine();
  const status = useSyncStatus();
  return (
    <>
      <StepHeader
        icon={CloudSync}
        title="You're signed in"
        message="Bringing this phone and your account up to date. A long history can take a minute."
      />
      {status.failure && status.phase === "idle" ? (
        <Banner
          icon={CloudAlert}
          message={FAILURE_MESSAGES[status.failure]}
          action={{ label: "Try again", onPress: requestSync }}
        />
      ) : (
        <ProgressCard {...status} />
      )}
      <Button label="Continue in the background" variant="plain" onPress={navigation.goBack} />
    </>
  );
}
