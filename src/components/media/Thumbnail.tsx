import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, type ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Illustration, type IllustrationSource } from "./Illustration";

const ILLUSTRATION_RATIO = 0.64;
const LARGE_SIZE = 80;

type ThumbnailProps = {
  illustration: IllustrationSource;
  /** A data URI or a provider URL. The illustration shows until it loads, and if it fails. */
  photoUri?: string | null;
  size?: number;
  background?: ColorName;
};

export function Thumbnail({
  illustration,
  photoUri,
  size = 44,
  background = "muted",
}: ThumbnailProps) {
  const { colors } = useTheme();
  const [loadedUri, setLoadedUri] = useState<string>();
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size >= LARGE_SIZE ? RADII.card : RADII.thumbnail,
    backgroundColor: colors[background],
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      {photoUri !== loadedUri || !photoUri ? (
        <Illustration source={illustration} size={Math.round(size * ILLUSTRATION_RATIO)} />
      ) : null}
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          // The disk cache is not encrypted.
          cachePolicy="memory"
          contentFit="cover"
          alt=""
          onLoad={() => setLoadedUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
