import { Button, type ButtonVariant } from "../Button";
import { Text } from "../Text";
import { useOverlay } from "./OverlayProvider";
import { Sheet } from "./Sheet";

type Question = { title: string; message: string; cancelLabel?: string };

type ChoiceRequest<Value> = Question & {
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
};

type ConfirmationRequest = Question & { confirmLabel: string; variant?: ButtonVariant };

/** The returned function resolves with the chosen value, or undefined if the user cancels. */
export function useChoiceSheet(): <const Value>(
  request: ChoiceRequest<Value>,
) => Promise<Value | undefined> {
  const openOverlay = useOverlay();
  return ({ title, message, choices, cancelLabel = "Cancel" }) =>
    openOverlay((close) => (
      <Sheet
        header={title}
        onDismiss={close}
        footer={<Button label={cancelLabel} variant="plain" onPress={close} />}
      >
        <Text tone="muted" className="mb-1 px-1">
          {message}
        </Text>
        {choices.map(({ value, label, variant = "secondary" }) => (
          <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
        ))}
      </Sheet>
    ));
}

export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const requestChoice = useChoiceSheet();
  return async ({ confirmLabel, variant = "danger", ...question }) =>
    (await requestChoice({
      ...question,
      choices: [{ value: true, label: confirmLabel, variant }],
    })) ?? false;
}
