import { ChatIndexScreen } from '../../components/chatIndex/ChatIndexScreen';
import { InviteEvents } from '../../components/invites/InviteEvents';
import { InviteScreen } from '../../components/invites/InviteScreen';
import { MatchingScreen } from '../../components/matching/MatchingScreen';
import { useTotalUnreadCount } from '../../hooks/useConversations';

export const matching = {
  tabs: [
    {
      name: 'Chat',
      title: 'Chat',
      icon: 'messageCircle',
      component: ChatIndexScreen,
      useBadgeCount: useTotalUnreadCount,
    },
  ],
  screens: [
    { name: 'Matching', component: MatchingScreen },
    { name: 'Invite', component: InviteScreen },
  ],
  overlays: [InviteEvents],
};
