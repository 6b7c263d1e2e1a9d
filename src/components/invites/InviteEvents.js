import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useAcceptedInviteMatch, useInviteActions, useInviteLinks } from '../../hooks/useInvites';
import { usePartner } from '../../hooks/usePartner';
import { showToast } from '../../utils/toasts';

function useInviteAcceptedToast(navigation) {
  const { dismissInvite } = useInviteActions();
  const match = useAcceptedInviteMatch();
  const partner = usePartner(match?.id);
  useEffect(() => {
    if (!match) return;
    dismissInvite(match.inviteCode);
    // The Invite screen shows the new partner itself.
    if (navigation.getCurrentRoute()?.name === 'Invite') return;
    showToast(`${partner.firstName} accepted your invite`, {
      label: 'Open',
      onPress: () => navigation.navigate('Conversation', { matchId: match.id }),
    });
  }, [match, partner, dismissInvite, navigation]);
}

/** Opens invite links and announces accepted invites. Mounted beside the root navigator. */
export function InviteEvents() {
  const navigation = useNavigation();
  useInviteLinks(
    useCallback((inviteCode) => navigation.navigate('Invite', { inviteCode }), [navigation]),
  );
  useInviteAcceptedToast(navigation);
  return null;
}
