import { useNavigation } from '@react-navigation/native';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';
import { useProfile, useProfileActions } from '../../hooks/useProfile';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { formatNumber } from '../../utils/formatNumbers';

export function PrivacySection() {
  const navigation = useNavigation();
  const { discoverable } = useProfile();
  const { updateProfile } = useProfileActions();
  const { blockedUsers } = useBlockedUsers();
  return (
    <>
      <SectionHeader title="Privacy" />
      <RowGroup>
        <SwitchRow
          icon={discoverable ? 'eye' : 'eyeOff'}
          label="Visible in matching"
          description={discoverable ? 'Only while you search' : 'Buddies and invites still work'}
          isOn={discoverable}
          onChange={(isOn) => updateProfile({ discoverable: isOn })}
        />
        <Row
          icon="ban"
          label="Blocked users"
          value={blockedUsers.length > 0 && formatNumber(blockedUsers.length)}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </RowGroup>
    </>
  );
}
