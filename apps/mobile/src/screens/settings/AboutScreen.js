import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Jar } from '../../components/Jar';
import { SidePanel } from '../../components/SidePanel';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';

const STORAGE_TOPICS = [
  {
    icon: 'phone-portrait',
    title: 'On this device',
    text: "A copy of your family's cards, rewards and history, so the app works offline. Also the photos you have seen, and anything waiting to be sent. Secure storage holds this device's key and, once a parent has unlocked it, a scrambled form of the PIN.",
  },
  {
    icon: 'cloud',
    title: 'On the server',
    text: "What your family enters: names, cards, rewards, entries, photos and videos. Also each device's name and when it was last seen. The PIN and recovery code are kept only in scrambled form. Your family's devices can read this data, and so can whoever runs the server.",
  },
  {
    icon: 'eye-off',
    title: 'Nowhere else',
    text: 'No account, no ads and no analytics. Kudojar talks only to the server below.',
  },
  {
    icon: 'trash',
    title: 'When you leave',
    text: "Leaving the family clears this device. When the last device leaves, the family's data is deleted from the server too.",
  },
];

export function AboutScreen() {
  const { apiUrl } = useServices();

  return (
    <Screen title="About" aside={<AppIdentity />}>
      <ListGroup title="What is stored where">
        {STORAGE_TOPICS.map(topic => (
          <Topic key={topic.title} {...topic} />
        ))}
      </ListGroup>
      <ListGroup footnote="Emoji names from Emojibase and Unicode CLDR. Icons from Ionicons.">
        <ListRow title="Server" subtitle={apiUrl} leading={<IconBadge name="server" />} />
      </ListGroup>
    </Screen>
  );
}

function AppIdentity() {
  const { isWide } = useLayout();
  const versionText = `Version ${Constants.expoConfig.version}`;

  return isWide ? (
    <SidePanel title="Kudojar" message={versionText}>
      <Jar width={116} fillRatio={1} />
    </SidePanel>
  ) : (
    <View style={styles.identity}>
      <Jar width={72} fillRatio={1} />
      <AppText role="heading" variant="titleLarge" weight="black" style={styles.name}>
        Kudojar
      </AppText>
      <AppText color="textMuted">{versionText}</AppText>
    </View>
  );
}

function Topic({ icon, title, text }) {
  return (
    <View accessible style={styles.topic}>
      <View style={styles.topicHeading}>
        <IconBadge name={icon} />
        <AppText weight="medium" style={styles.topicTitle}>
          {title}
        </AppText>
      </View>
      <AppText variant="detail" color="textMuted">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { paddingTop: spacing.sm },
  topic: { gap: spacing.sm, padding: spacing.base },
  topicHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topicTitle: { flex: 1 },
});
