import { ConversationScreen } from '../../components/chat/ConversationScreen';
import { OutboxSender } from '../../components/chat/OutboxSender';

export const conversation = {
  tabs: [],
  screens: [{ name: 'Conversation', component: ConversationScreen }],
  overlays: [OutboxSender],
};
