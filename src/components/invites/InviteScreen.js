import { useState } from 'react';
import { useInviteActions } from '../../hooks/useInvites';
import { AcceptInviteStep } from './AcceptInviteStep';
import { CreateInviteStep } from './CreateInviteStep';
import { ShareInviteStep } from './ShareInviteStep';

function SendInviteSteps() {
  const { listOpenInvites } = useInviteActions();
  const [invite, setInvite] = useState(() => listOpenInvites().at(-1));
  if (!invite) return <CreateInviteStep onCreated={setInvite} />;
  return <ShareInviteStep invite={invite} onCreateAnother={() => setInvite(undefined)} />;
}

/** Sends an invite or, given the `inviteCode` parameter (which may be empty), accepts one. */
export function InviteScreen({ route }) {
  const inviteCode = route.params?.inviteCode;
  if (inviteCode === undefined) return <SendInviteSteps />;
  return <AcceptInviteStep key={inviteCode} linkedCode={inviteCode} />;
}
