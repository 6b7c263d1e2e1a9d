import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { useIsNarrowScreen } from '../../ui/breakpoints';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { SafetyMenuButton } from '../safety/SafetyMenuButton';
import { SharedListButton } from './SharedListButton';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

export function ConversationHeader({ match, partner }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={[styles.header, match.state === 'ended' && styles.dividedHeader]}>
      <IconButton icon="chevronLeft" label="Back" onPress={() => navigation.goBack()} />
      <Avatar person={partner} size={38} />
      <View style={styles.titles}>
        <Text role="heading" weight="bold" {...SINGLE_LINE_PROPS} style={styles.name}>
          {isNarrowScreen ? partner.firstName : partner.displayName}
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

const useStyles = createThemedStyles((colors) => ({
  header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  // An ended conversation has no timer panel between the header and its messages.
  dividedHeader: { borderBottomWidth: 1, borderBottomColor: colors.border },
  titles: { flex: 1, alignItems: 'flex-start', margin: SPACING.xs, marginLeft: 10 },
  name: { maxWidth: '100%' },
}));
