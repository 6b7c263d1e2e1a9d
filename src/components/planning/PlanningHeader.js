import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BlocksPill } from '../rewards/BlocksPill';

export function PlanningHeader() {
  const navigation = useNavigation();
  return (
    <ScreenHeader onBack={navigation.goBack}>
      <BlocksPill />
      <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
    </ScreenHeader>
  );
}
