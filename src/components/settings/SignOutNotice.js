import { useContactEmail } from '../../hooks/useContactEmail';
import { useSignOutReason } from '../../hooks/useSession';
import { Banner } from '../../ui/Banner';

function DisabledAccountBanner() {
  const { composeEmail } = useContactEmail();
  return (
    <Banner
      tone="danger"
      icon="ban"
      message="This account was disabled for breaking the Community rules."
      actions={[{ label: 'Contact', onPress: composeEmail }]}
    />
  );
}

/** Says why the last session ended. Renders nothing after an ordinary sign-out. */
export function SignOutNotice() {
  const signOutReason = useSignOutReason();
  switch (signOutReason) {
    case 'deleted':
      return <Banner tone="info" icon="check" message="Your account was deleted." />;
    case 'disabled':
      return <DisabledAccountBanner />;
    case 'expired':
      return <Banner icon="info" message="You were signed out. Sign in to continue." />;
    default:
      return null;
  }
}
