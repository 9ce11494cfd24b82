import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { createPlot } from './plot';
import { ScatterLayer } from './ScatterLayer';
import type { ScatterModel } from './scatterModel';

const SIZE = { width: 76, height: 54 };
const INSETS = { top: 2, right: 2, bottom: 2, left: 2 };

export interface ScatterThumbnailProps {
  model: ScatterModel;
}

/** A small scatter without axes. It is decorative, so the text beside it must say what it shows. */
export function ScatterThumbnail({ model }: ScatterThumbnailProps): ReactElement {
  const plot = createPlot({ ...SIZE, ...model, insets: INSETS });
  return (
    <Svg aria-hidden {...SIZE}>
      <ScatterLayer model={model} plot={plot} maxDotSize={4} lineWidth={1.25} />
    </Svg>
  );
}
