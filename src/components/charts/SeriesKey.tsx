import { View } from "react-native";
import { Svg } from "react-native-svg";

import { SeriesLine } from "./SeriesLine";

const WIDTH = 32;
const HEIGHT = 12;

/** A sample of a series' line and marker, for the row that names it. */
export function SeriesKey({ styleIndex }: { styleIndex: number }) {
  const y = HEIGHT / 2;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <SeriesLine
          styleIndex={styleIndex}
          linePositions={[
            { x: 2, y },
            { x: WIDTH - 2, y },
          ]}
          markerPositions={[{ x: WIDTH / 2, y }]}
        />
      </Svg>
    </View>
  );
}
