import type { Feature } from '../../navigation/feature';
import { AppearanceRow } from './AppearanceRow';
import { YouScreen } from './YouScreen';

export const youFeature: Feature = {
  tabs: { You: { component: YouScreen } },
  youRows: [{ section: 'phone', component: AppearanceRow, order: 10 }],
};
