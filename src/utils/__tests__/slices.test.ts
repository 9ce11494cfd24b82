import { range } from 'd3-array';
import { mapInSlices } from '../slices';

/** Makes each item appear to take 1 ms. */
function createSlowMapper() {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  return jest.fn(() => (now += 1));
}

afterEach(() => jest.restoreAllMocks());

test('items are mapped in order with their index', async () => {
  expect(await mapInSlices(['a', 'b'], (item, index) => item + index)).toEqual(['a0', 'b1']);
});

test('progress is reported after each slice', async () => {
  const onProgress = jest.fn();

  await mapInSlices(range(250), createSlowMapper(), onProgress);

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});

test('a pending timer runs between two slices', async () => {
  const mapItem = createSlowMapper();
  let mappedCount;
  setTimeout(() => (mappedCount = mapItem.mock.calls.length), 0);

  await mapInSlices(range(250), mapItem);

  expect(mappedCount).toBe(100);
});
