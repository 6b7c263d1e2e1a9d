import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { SafetyMenuButton } from '../safety/SafetyMenuButton';
import { SharedListButton } from './SharedListButton';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

export function ConversationHeader({ match, partner }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevronLeft" label="Back" onPress={() => navigation.goBack()} />
      <Avatar person={partner} size={38} />
      <View style={styles.titles}>
        <Text role="heading" weight="bold" {...SINGLE_LINE_PROPS} style={styles.name}>
          {partner.displayName}
        </Text>
        <Text variant="caption" color="textMuted" {...SINGLE_LINE_PROPS}>
          {getTopicLabel(match.topic)}
        </Text>
      </View>
      <SharedListButton listId={match.listId} />
      <SafetyMenuButton match={match} partner={partner} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  titles: { flex: 1, alignItems: 'flex-start', margin: SPACING.xs, marginLeft: 10 },
  name: { maxWidth: '100%' },
});
