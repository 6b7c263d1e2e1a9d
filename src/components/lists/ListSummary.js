import { StyleSheet, View } from 'react-native';
import { usePartner } from '../../hooks/usePartner';
import { useProfile } from '../../hooks/useProfile';
import { useIsLoaded } from '../../hooks/useSync';
import { useListTasks } from '../../hooks/useTasks';
import { Avatar } from '../../ui/Avatar';
import { PageTitle } from '../../ui/PageTitle';
import { formatNumber } from '../../utils/formatNumbers';

function MemberAvatars({ partner }) {
  return (
    <View style={styles.avatars}>
      <Avatar person={useProfile()} isOwn size={22} />
      <Avatar person={partner} size={22} style={styles.overlappingAvatar} />
    </View>
  );
}

export function ListSummary({ list }) {
  const partner = usePartner(list.matchId);
  const { open, done } = useListTasks(list.id);
  if (!useIsLoaded('tasks')) return <PageTitle title={list.name} subtitle="Not synced yet" />;

  const openText = `${formatNumber(open.length)}\u00a0open`;
  if (!partner) {
    return (
      <PageTitle title={list.name} subtitle={`${openText} · ${formatNumber(done.length)} done`} />
    );
  }
  return (
    <PageTitle
      title={list.name}
      subtitle={`Shared with ${partner.firstName} · ${openText}`}
      subtitleLeading={<MemberAvatars partner={partner} />}
    />
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row' },
  overlappingAvatar: { marginLeft: -4 },
});
