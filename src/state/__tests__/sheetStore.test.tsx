import { Text } from 'react-native';
import { resetUiStores } from '../createUiStore';
import { closeSheet, completeSheetClose, openSheet, useSheetStore } from '../sheetStore';

const FIRST = <Text>First</Text>;
const SECOND = <Text>Second</Text>;

beforeEach(() => {
  resetUiStores();
  openSheet(FIRST);
  closeSheet();
  openSheet(SECOND);
});

test('content that is requested during a close does not interrupt it', () => {
  expect(useSheetStore.getState()).toMatchObject({ status: 'closing', content: FIRST });
});

test('content that is requested during a close opens after it', () => {
  completeSheetClose();

  expect(useSheetStore.getState()).toMatchObject({ status: 'open', content: SECOND });
});
