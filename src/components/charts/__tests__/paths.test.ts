import { layOutBar } from '../barLayout';
import { buildAreaBetweenPath, buildLinePath, projectLine } from '../paths';
import { createPlot } from '../plot';

const WIDTH = 250;

function buildPlot(dayCount) {
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  return createPlot({
    width: WIDTH,
    height: 100,
    insets,
    xDomain: [-0.5, dayCount - 0.5],
    yDomain: [0, 100],
  });
}

function buildPoints(dayCount) {
  return Array.from({ length: dayCount }, (_, dayNumber) => ({
    dayNumber,
    value: dayNumber % 100,
    isDashed: false,
  }));
}

describe('projectLine', () => {
  test('keeps every point of a short range', () => {
    expect(projectLine(buildPoints(84), buildPlot(84))).toHaveLength(84);
  });

  test('keeps no more points than the plot has pixels', () => {
    expect(projectLine(buildPoints(3650), buildPlot(3650)).length).toBeLessThanOrEqual(WIDTH);
  });

  test('keeps the first and the last point of a long range', () => {
    const plot = buildPlot(3650);

    const pixels = projectLine(buildPoints(3650), plot);

    expect([pixels[0].x, pixels.at(-1).x]).toEqual([plot.x(0), plot.x(3649)]);
  });

  test('a gap stays dashed when the point after it is dropped', () => {
    const points = buildPoints(3650).filter(
      ({ dayNumber }) => dayNumber < 1000 || dayNumber > 2000,
    );
    points[1000].isDashed = true;

    expect(projectLine(points, buildPlot(3650)).filter(pixel => pixel.isDashed)).toHaveLength(1);
  });
});

describe('buildLinePath', () => {
  const pixels = [false, false, true, false].map((isDashed, x) => ({ x, y: 5, isDashed }));

  test('the solid path skips dashed segments', () => {
    expect(buildLinePath(pixels, 'solid')).toBe('M0.0,5.0L1.0,5.0M2.0,5.0L3.0,5.0');
  });

  test('the dashed path holds only dashed segments', () => {
    expect(buildLinePath(pixels, 'dashed')).toBe('M1.0,5.0L2.0,5.0');
  });
});

describe('buildAreaBetweenPath', () => {
  const longLine = [
    { x: 0, y: 0 },
    { x: 10, y: 10 },
  ];

  test('covers only the columns of both lines', () => {
    const shortLine = [
      { x: 2, y: 20 },
      { x: 5, y: 20 },
    ];

    expect(buildAreaBetweenPath(longLine, shortLine)).toBe('M2,20L5,20L5,5L2,2Z');
  });

  test('is empty when a line has one point', () => {
    expect(buildAreaBetweenPath(longLine, [{ x: 5, y: 20 }])).toBe('');
  });
});

describe('layOutBar', () => {
  test('a bar of 0 is visible', () => {
    expect(layOutBar({ days: [0, 6], value: 0 }, 100, buildPlot(28)).height).toBeGreaterThan(0);
  });

  test('a week with one day in a 26-week range is over 3 pt wide', () => {
    expect(layOutBar({ days: [181, 187], value: 50 }, 100, buildPlot(182)).width).toBeGreaterThan(
      3,
    );
  });
});
