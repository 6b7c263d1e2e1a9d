import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { AppearanceRow } from './AppearanceRow';
import { DailyGoalRow } from './DailyGoalRow';

export function PreferencesSection() {
  const { reminderToggle, chatToggle, isDenied, openSystemSettings } = useNotificationSettings();
  return (
    <>
      <SectionHeader title="Preferences" />
      <RowGroup>
        <DailyGoalRow />
        <SwitchRow
          icon="bell"
          label="Reminders"
          description="Due tasks and timers"
          {...reminderToggle}
        />
        <SwitchRow
          icon="messageCircle"
          label="Chat notifications"
          description="While the app is running"
          {...chatToggle}
        />
        {isDenied && (
          <Row
            icon="circleAlert"
            label="Enable in system settings"
            description="Notifications are off for this app"
            onPress={openSystemSettings}
          />
        )}
        <AppearanceRow />
      </RowGroup>
    </>
  );
}
