import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWallLoadState } from '../../hooks/useWall';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme';
import { TabHeader } from '../common/TabHeader';
import { BuildSection } from './BuildSection';
import { MarketSection } from './MarketSection';
import { MyWallSection } from './MyWallSection';
import { WallPlaceholder } from './WallPlaceholder';
import { BuildSkeleton, MarketSkeleton, MyWallSkeleton } from './WallSkeletons';

const SECTIONS = [
  { value: 'market', label: 'Market', Section: MarketSection, SectionSkeleton: MarketSkeleton },
  { value: 'build', label: 'Build', Section: BuildSection, SectionSkeleton: BuildSkeleton },
  { value: 'myWall', label: 'My Wall', Section: MyWallSection, SectionSkeleton: MyWallSkeleton },
];

export function WallScreen() {
  const loadState = useWallLoadState();
  const [sectionName, setSectionName] = useState('market');
  const { Section, SectionSkeleton } = SECTIONS.find(({ value }) => value === sectionName);
  return (
    <Screen header={<TabHeader title="Wall" />}>
      <SegmentedControl
        options={SECTIONS}
        selectedValue={sectionName}
        onSelect={setSectionName}
        style={styles.sections}
      />
      {loadState === 'loaded' ? (
        <Section onOpenSection={setSectionName} />
      ) : (
        <WallPlaceholder loadState={loadState}>
          <SectionSkeleton />
        </WallPlaceholder>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
});
