import { BlocksHistoryScreen } from '../../components/stats/BlocksHistoryScreen';
import { StatsScreen } from '../../components/stats/StatsScreen';

export const stats = {
  tabs: [{ name: 'Stats', title: 'Stats', icon: 'chartLine', component: StatsScreen }],
  screens: [{ name: 'BlocksHistory', component: BlocksHistoryScreen }],
  overlays: [],
};
