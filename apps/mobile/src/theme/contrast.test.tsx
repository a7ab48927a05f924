import { getGoalPalette } from "./goalPalette";
import { COLORS, GOAL_COLORS } from "./tokens";

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => Number.parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"])("in the %s theme", (scheme) => {
  const colors = COLORS[scheme];

  test.each([
    ["muted", "background"],
    ["muted", "control"],
    ["accentText", "background"],
    ["accentText", "accentTint"],
    ["success", "surface"],
    ["danger", "control"],
    ["danger", "dangerTint"],
    ["inverse", "danger"],
    ["onAccent", "accent"],
  ])("%s text on %s has a contrast ratio of 4.5", (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(Object.entries(GOAL_COLORS))("with the goal colour %s", (_name, { light }) => {
    const shades = { ...colors, ...getGoalPalette(light, scheme) };

    test.each([
      ["strong", "tint"],
      ["muted", "tint"],
      ["success", "tint"],
      ["accentText", "tint"],
      ["inverse", "strong"],
      ["text", "partial"],
    ])("%s text on %s has a contrast ratio of 4.5", (text, background) => {
      expect(getContrastRatio(shades[text], shades[background])).toBeGreaterThanOrEqual(4.5);
    });
  });
});
