import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function LogScreen(): ReactElement {
  return <Screen title="Log">{null}</Screen>;
}
