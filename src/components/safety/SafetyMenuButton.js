import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useIsBlocked } from '../../hooks/useSafety';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../utils/toasts';
import { CommunityRulesSheet } from '../common/CommunityRulesSheet';
import { ReportSheet } from './ReportSheet';
import { BlockDialog, UnmatchDialog } from './SafetyDialogs';
import { SafetyMenuSheet } from './SafetyMenuSheet';

export function SafetyMenuButton({ match, partner }) {
  const isBlocked = useIsBlocked(partner.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const canBlock = !isBlocked && !partner.isDeleted;
  const sheetProps = { match, partner, onClose: closeSheet };

  function openMenu() {
    Keyboard.dismiss();
    setOpenSheet('menu');
  }

  function acknowledgeReport() {
    setOpenSheet(canBlock ? 'blockAfterReport' : null);
    if (!canBlock) showToast('Report sent. Thank you.');
  }

  return (
    <>
      <IconButton icon="ellipsis" label="Conversation options" onPress={openMenu} />
      {openSheet === 'menu' && (
        <SafetyMenuSheet
          {...sheetProps}
          isBlocked={isBlocked}
          canBlock={canBlock}
          onSelect={setOpenSheet}
        />
      )}
      {openSheet === 'rules' && <CommunityRulesSheet onClose={closeSheet} />}
      {openSheet === 'unmatch' && <UnmatchDialog {...sheetProps} />}
      {openSheet === 'report' && <ReportSheet {...sheetProps} onReported={acknowledgeReport} />}
      {openSheet === 'block' && <BlockDialog {...sheetProps} />}
      {openSheet === 'blockAfterReport' && <BlockDialog {...sheetProps} isAfterReport />}
    </>
  );
}
