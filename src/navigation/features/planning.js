import { SearchScreen } from '../../components/planning/SearchScreen';
import { TodayScreen } from '../../components/planning/TodayScreen';
import { UpcomingScreen } from '../../components/planning/UpcomingScreen';
import { ImportExportScreen } from '../../components/transfer/ImportExportScreen';

export const planning = {
  tabs: [],
  screens: [
    { name: 'Today', component: TodayScreen },
    { name: 'Upcoming', component: UpcomingScreen },
    { name: 'Search', component: SearchScreen },
    { name: 'ImportExport', component: ImportExportScreen },
  ],
  overlays: [],
};
