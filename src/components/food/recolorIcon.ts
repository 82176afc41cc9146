import type { IllustrationSource } from "../media/Illustration";

/** Returns `icon` with each hexadecimal colour that is a key of `colors` replaced by its value. */
export function recolorIcon(
  icon: IllustrationSource,
  colors: Record<string, string>,
): IllustrationSource {
  return { ...icon, body: icon.body.replace(/#[0-9A-F]{6}/g, (color) => colors[color] ?? color) };
}
