import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NOTICE_TEXT, NOTICE_TITLE } from '@/constants/notice';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { SearchField } from '../common/SearchField';
import { StateView } from '../common/StateView';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { EntryRow } from './EntryRow';
import { HELP_CONTENTS } from './topics/contents';
import { searchHelp } from './topics/searchHelp';

const LONGEST_QUERY = 100;

function Contents(): ReactNode {
  const { openPage } = useNavigator();
  const { handset } = useServices();
  return (
    <>
      <Card title={NOTICE_TITLE} icon="warning">
        <Text variant="detail" color="secondary">
          {NOTICE_TEXT}
        </Text>
      </Card>
      {Object.entries(HELP_CONTENTS).map(([heading, topics]) => (
        <ListGroup key={heading} title={heading}>
          {topics.map(({ id, title, summary, icon, tone }) => (
            <ListRow
              key={id}
              title={title}
              detail={summary}
              icon={icon}
              iconTone={tone}
              onPress={() => openPage('HelpTopic', { topicId: id })}
            />
          ))}
        </ListGroup>
      ))}
      <Text variant="detail" color="secondary" centered>
        Isogon {handset.appVersion}
      </Text>
    </>
  );
}

function Answers({ query, onClear }: { query: string; onClear: () => void }): ReactNode {
  const { openPage } = useNavigator();
  const matches = searchHelp(query);
  if (matches.length === 0) {
    return (
      <StateView
        icon="search"
        title="Nothing in Help matches"
        message="Try one word, such as “TFR” or “update”."
        action={{ label: 'Show all topics', onPress: onClear }}
      />
    );
  }
  return (
    <ListGroup>
      {matches.map(({ topic, entry }) => (
        <Touchable
          key={topic.id + entry.title}
          onPress={() => openPage('HelpTopic', { topicId: topic.id })}
        >
          <EntryRow entry={entry}>
            <Text variant="detail" weight="semibold" color="accent">
              More in {topic.title}
            </Text>
          </EntryRow>
        </Touchable>
      ))}
    </ListGroup>
  );
}

export function HelpPage(): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <Page
      title="Help"
      scrolls={false}
      pinned={
        <SearchField
          label="Search Help"
          maxLength={LONGEST_QUERY}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <ScrollView
        // A new search starts at the top.
        key={query}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {query.trim() ? <Answers query={query} onClear={() => setQuery('')} /> : <Contents />}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
