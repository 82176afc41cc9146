import { View } from "react-native";
import { parse, SvgAst, type JsxAST } from "react-native-svg";

/** One icon imported from `@iconify-icons/fluent-emoji-flat`. */
export type IllustrationSource = { body: string; width?: number; height?: number };

// List rows repeat the same few drawings, so each is parsed once.
const syntaxTrees = new WeakMap<IllustrationSource, JsxAST | null>();

function getSyntaxTree(source: IllustrationSource): JsxAST | null {
  const syntaxTree =
    syntaxTrees.get(source) ??
    parse(`<svg viewBox="0 0 ${source.width} ${source.height}">${source.body}</svg>`);
  syntaxTrees.set(source, syntaxTree);
  return syntaxTree;
}

export function Illustration({ source, size }: { source: IllustrationSource; size: number }) {
  return (
    <View aria-hidden>
      <SvgAst ast={getSyntaxTree(source)} override={{ width: size, height: size }} />
    </View>
  );
}
