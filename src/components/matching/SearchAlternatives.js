import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';

export function SearchAlternatives() {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button label="Invite a friend" variant="soft" onPress={() => navigation.replace('Invite')} />
      <Button label="Focus solo" variant="soft" onPress={() => navigation.replace('Focus')} />
    </ButtonRow>
  );
}
