import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { Pressable, View } from "react-native";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/form/Chip";
import { TextField } from "../../../components/form/TextField";
import { useOverlay } from "../../../components/overlay/OverlayProvider";
import { Text } from "../../../components/Text";
import { CATEGORY_LABELS } from "../categories";
import { type GoalAppearance, GoalIconTile } from "../GoalIconTile";
import { AppearanceSheet } from "./AppearanceSheet";
import type { GoalForm } from "./goalForm";

export function IdentityFields({ form: { control } }: { form: GoalForm }): ReactNode {
  const openOverlay = useOverlay();
  const icon = useController({ control, name: "icon" }).field;
  const color = useController({ control, name: "color" }).field;
  const category = useController({ control, name: "category" }).field;
  const appearance = { icon: icon.value, color: color.value };

  function setAppearance(next: GoalAppearance): void {
    icon.onChange(next.icon);
    color.onChange(next.color);
  }

  return (
    <Card className="gap-2 p-4">
      <View className="mb-1.5 flex-row items-start gap-3">
        <Pressable
          role="button"
          aria-label="Icon and colour"
          onPress={() =>
            openOverlay((close) => (
              <AppearanceSheet
                initialAppearance={appearance}
                onChange={setAppearance}
                onClose={close}
              />
            ))
          }
          className="active:opacity-70"
        >
          <GoalIconTile goal={appearance} size={50} badge={Pencil} />
        </Pressable>
        <View className="flex-1">
          <TextField
            control={control}
            name="name"
            label="Name"
            placeholder="Name your goal"
            returnKeyType="done"
          />
        </View>
      </View>
      <Text variant="caption" weight="medium" tone="muted">
        Category
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(CATEGORY_LABELS).map(([value, label]) => (
          <Chip
            key={value}
            label={value === "other" ? `${label}…` : label}
            isSelected={category.value === value}
            onPress={() => category.onChange(value)}
          />
        ))}
      </View>
      {category.value === "other" && (
        <TextField
          control={control}
          name="customCategory"
          label="Category"
          placeholder="Your own category"
          returnKeyType="done"
        />
      )}
    </Card>
  );
}
