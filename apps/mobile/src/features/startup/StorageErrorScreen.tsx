import { type ReactNode, useTransition } from "react";
import { useServices } from "../../components/appContexts";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/overlay/useChoiceSheet";
import { useToast } from "../../components/toast/ToastProvider";
import { type DataStorage, NewerVersionError } from "../../store/persistence/createDataStorage";
import { ErrorScreen } from "./ErrorScreen";

const UNREADABLE_TEXT = {
  title: "Couldn't open your data",
  message: "Nothing was changed or deleted. Try again, or share a copy before you reset.",
};

const NEWER_VERSION_TEXT = {
  title: "Update Inchstone",
  message: "Your data was saved by a newer version. Update the app to open it.",
};

type StorageErrorScreenProps = {
  error: unknown;
  dataStorage: DataStorage;
  onRetry(): Promise<void>;
};

export function StorageErrorScreen({
  error,
  dataStorage,
  onRetry,
}: StorageErrorScreenProps): ReactNode {
  const { fileSharer } = useServices();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const [isRetrying, startRetry] = useTransition();

  async function shareRawData(): Promise<void> {
    try {
      await fileSharer.shareJsonFile("inchstone-raw-data.json", await dataStorage.readRawData());
    } catch {
      showToast({ message: "Couldn't share the data, try again" });
    }
  }

  async function resetData(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Erase this phone's data?",
      message:
        "Every goal, entry and task on this phone will be erased for good. Anything synced to an account stays there.",
      confirmLabel: "Erase and start over",
    });
    if (!isConfirmed) return;
    await dataStorage
      .eraseData()
      .then(onRetry, () => showToast({ message: "Couldn't erase the data, try again" }));
  }

  return (
    <ErrorScreen {...(error instanceof NewerVersionError ? NEWER_VERSION_TEXT : UNREADABLE_TEXT)}>
      <Button label="Try again" isBusy={isRetrying} onPress={() => startRetry(onRetry)} />
      <Button label="Share raw data" variant="surface" onPress={shareRawData} />
      <Button label="Reset" variant="plainDanger" onPress={resetData} />
    </ErrorScreen>
  );
}
