import { PageTitle } from '../../ui/PageTitle';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SyncBanners } from '../sync/SyncBanners';
import { ExportSection } from './ExportSection';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportSection } from './ImportSection';

export function ImportExportScreen({ navigation }) {
  return (
    <Screen isScrollable header={<ScreenHeader onBack={navigation.goBack} />}>
      <PageTitle
        title="Import and export"
        subtitle="Bring your tasks in, or take a copy with you."
      />
      <SyncBanners />
      <ImportProgressCard />
      <ImportSection />
      <ExportSection />
    </Screen>
  );
}
