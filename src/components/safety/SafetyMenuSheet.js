import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';

/** Calls `onSelect` with `unmatch`, `report`, `block` or `rules`. */
export function SafetyMenuSheet({ match, partner, isBlocked, canBlock, onSelect, onClose }) {
  const actions = [
    match.state === 'active' && {
      id: 'unmatch',
      icon: 'userX',
      label: 'Unmatch',
      description: 'End this conversation',
    },
    { id: 'report', icon: 'flag', label: 'Report', description: 'Tell us what went wrong' },
    canBlock && { id: 'block', icon: 'ban', label: 'Block', description: 'Never be matched again' },
  ].filter(Boolean);

  return (
    <Sheet
      title={partner.displayName}
      subtitle={isBlocked && 'Blocked. You can undo this in Profile, under Blocked users.'}
      onClose={onClose}
    >
      <RowGroup>
        {actions.map(({ id, ...rowProps }) => (
          <Row key={id} isDestructive trailing={null} onPress={() => onSelect(id)} {...rowProps} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row icon="shieldCheck" label="Community rules" onPress={() => onSelect('rules')} />
      </RowGroup>
    </Sheet>
  );
}
