import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';

export function InviteBenefits() {
  return (
    <>
      <SectionHeader title="As buddies" />
      <RowGroup>
        <Row
          icon="messageCircle"
          label="Chat and share a list"
          description="You can both add tasks and tick them off."
        />
        <Row icon="timer" label="Focus side by side" description="See each other's timer, live." />
        <Row
          icon="lock"
          label="Your own lists stay private"
          description="They see your name, photo and topics."
        />
      </RowGroup>
    </>
  );
}
