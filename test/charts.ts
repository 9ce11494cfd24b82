/** Reads and drags the charts of the rendered app. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

export const CHART_WIDTH = 324;

/** Jest computes no layout, and a chart draws nothing until it knows its width. */
export function layOutCharts() {
  screen.getAllByRole('img', { name: / chart\./ }).forEach(chart => {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  });
}

/** Returns the props of each path with data in the chart whose summary starts with `name`. */
export function listPaths(name: string) {
  const chart = screen.getByRole('img', { name: new RegExp(`^${name} chart`) });
  return within(chart)
    .UNSAFE_getAllByType(Path)
    .map(path => path.props)
    .filter(path => path.d !== '');
}

/** Returns the pixels of the solid and dashed line of `color`, from the left. `y` grows downwards. */
export function listLinePixels(chartName: string, color: string) {
  const pathData = listPaths(chartName)
    .filter(path => path.stroke === color && path.d.includes('L'))
    .map(path => path.d);
  return [...new Set(pathData.join('').match(/[\d.]+,[\d.]+/g))]
    .map(pixel => pixel.split(',').map(Number))
    .map(([x, y]) => ({ x, y }))
    .sort((first, second) => first.x - second.x);
}

/** Drags through each of `xPositions` on the lowest chart. */
export function dragOnChart(...xPositions: number[]) {
  act(() =>
    fireGestureHandler(
      getByGestureTestId('chart-drag'),
      xPositions.map(x => ({ x })),
    ),
  );
}
