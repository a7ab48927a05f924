import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import type { Haptics } from "../services";

export const haptics: Haptics = {
  playImpact(): void {
    impactAsync(ImpactFeedbackStyle.Light);
  },
  playSuccess(): void {
    notificationAsync(NotificationFeedbackType.Success);
  },
};
