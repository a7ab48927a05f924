import type { GoalCategory } from "@inchstone/domain";

export const CATEGORY_LABELS: Record<GoalCategory, string> = {
  fitness: "Fitness",
  learning: "Learning",
  health: "Health",
  creativity: "Creativity",
  other: "Other",
};
