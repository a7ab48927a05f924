import { useNavigation } from "@react-navigation/native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/list/ListRow";
import { useAppSelector } from "../../store/hooks";
import { selectAccount } from "../../sync/accountState";
import { StatusTile } from "./StatusTile";
import { useSyncSummary } from "./useSyncSummary";

const SIGNED_OUT_CONTENT = {
  icon: CloudUpload,
  title: "Sign in to back up",
  subtitle: "Your data is only on this phone",
};

const EXPIRED_CONTENT = {
  icon: CloudAlert,
  title: "Sign in again to sync",
  subtitle: "You were signed out. Your data is safe on this phone.",
};

function SignedInRow({ email }: { email: string }): ReactNode {
  const navigation = useNavigation();
  const { tile, headline } = useSyncSummary();
  return (
    <ListRow
      leading={<StatusTile {...tile} />}
      title={email}
      subtitle={headline}
      onPress={() => navigation.navigate("Account")}
    />
  );
}

function SignedOutRow({ isExpired }: { isExpired: boolean }): ReactNode {
  const navigation = useNavigation();
  const { icon, ...text } = isExpired ? EXPIRED_CONTENT : SIGNED_OUT_CONTENT;
  return (
    <ListRow
      leading={<StatusTile icon={icon} tone="accent" />}
      {...text}
      onPress={() => navigation.navigate("SignIn")}
    />
  );
}

export function AccountCard(): ReactNode {
  const { email, expiredEmail } = useAppSelector(selectAccount);
  return (
    <Card className="py-1.5">
      {email ? <SignedInRow email={email} /> : <SignedOutRow isExpired={Boolean(expiredEmail)} />}
    </Card>
  );
}
