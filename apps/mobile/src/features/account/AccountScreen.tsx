import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { useCloseScreen } from "../../components/screen/useCloseScreen";
import { Text } from "../../components/Text";
import { useAppSelector } from "../../store/hooks";
import { selectAccount } from "../../sync/accountState";
import { StatusTile } from "./StatusTile";
import { useSyncStatus } from "./SyncProvider";
import { useAccountActions } from "./useAccountActions";
import { useManualSync } from "./useManualSync";
import { useSyncSummary } from "./useSyncSummary";

function SyncSection(): ReactNode {
  const { formatAmount } = useFormatter();
  const runManualSync = useManualSync();
  const { phase } = useSyncStatus();
  const { tile, headline, explanation, lastSyncAge, waitingCount } = useSyncSummary();
  return (
    <>
      <Card className="gap-4 p-4 pt-6">
        <View className="items-center">
          <StatusTile {...tile} size={60} />
          <Text variant="heading" className="mt-3 text-center">
            {headline}
          </Text>
          <Text
            variant="label"
            weight="regular"
            tone="muted"
            className="mt-1 max-w-[290px] text-center"
          >
            {explanation}
          </Text>
        </View>
        <Button
          label="Sync now"
          icon={RefreshCw}
          variant="secondary"
          isBusy={phase !== "idle"}
          onPress={runManualSync}
        />
      </Card>
      <ListCard>
        <ListRow icon={Clock} title="Last synced" value={lastSyncAge ?? "Not yet"} />
        <ListRow icon={CloudUpload} title="Changes waiting" value={formatAmount(waitingCount)} />
      </ListCard>
    </>
  );
}

export function AccountScreen(): ReactNode {
  const closeScreen = useEffectEvent(useCloseScreen());
  const { email } = useAppSelector(selectAccount);
  // Outlives a sign-out, so the screen keeps its content while it slides away.
  const [displayedEmail] = useState(email ?? "");
  const { pendingAction, requestSignOut, requestDeletion } = useAccountActions();

  useEffect(() => {
    if (email === null && pendingAction === null) closeScreen();
  }, [email, pendingAction]);

  return (
    <ScrollScreen title="Account">
      <SyncSection />
      <SectionHeader title="Signed in as" />
      <ListCard>
        <ListRow icon={Mail} title={displayedEmail} />
      </ListCard>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="surface"
        isBusy={pendingAction === "signOut"}
        isDisabled={pendingAction === "deleteAccount"}
        onPress={requestSignOut}
      />
      <Button
        label="Delete account"
        variant="plainDanger"
        isBusy={pendingAction === "deleteAccount"}
        isDisabled={pendingAction === "signOut"}
        onPress={requestDeletion}
      />
    </ScrollScreen>
  );
}
