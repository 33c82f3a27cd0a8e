import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { KIND_NAMES } from '@/constants/packageKinds';
import { useNavigator } from '@/hooks/useNavigator';
import { useParams } from '@/hooks/useParams';
import { useServices } from '@/hooks/useServices';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Page } from '../common/Page';
import { EntryRow } from './EntryRow';
import { LicenseList } from './LicenseList';
import { TopicPicture } from './pictures/TopicPicture';
import { CREDITS, LICENSES } from './topics/about';
import { HELP_TOPICS } from './topics/contents';
import type { HelpEntry } from './topics/topic';

function Entries({ title, entries }: { title?: string; entries: HelpEntry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <ListGroup title={title}>
      {entries.map((entry) => (
        <EntryRow key={entry.title} entry={entry} />
      ))}
    </ListGroup>
  );
}

/** A server may build from other sources than ours, so each package carries its own credit. */
function PackageCredits(): ReactNode {
  const { packages } = useStore(useServices().packages.inUse);
  const credited = new Map(
    packages.flatMap(({ kind, credit }) => (credit ? [[kind + credit, { kind, credit }]] : [])),
  );
  if (credited.size === 0) return null;
  return (
    <ListGroup title="On this device">
      {[...credited].map(([key, { kind, credit }]) => (
        <ListRow key={key} title={KIND_NAMES[kind]} detail={credit} />
      ))}
    </ListGroup>
  );
}

export function HelpTopicPage(): ReactNode {
  const { openPage } = useNavigator();
  const { topicId } = useParams<'HelpTopic'>();
  const topic = HELP_TOPICS.find(({ id }) => id === topicId);
  if (!topic) throw new Error(`Help has no topic "${topicId}"`);
  const { title, summary, picture, entries, leadsTo } = topic;

  return (
    <Page title={title} subtitle={summary}>
      {picture && <TopicPicture name={picture} />}
      <Entries entries={entries.filter(({ legend }) => !legend)} />
      <Entries title="Symbols" entries={entries.filter(({ legend }) => legend)} />
      {topic === CREDITS && <PackageCredits />}
      {topic === LICENSES && <LicenseList />}
      {leadsTo && (
        <Button large look="tinted" label={leadsTo.label} onPress={() => openPage(leadsTo.page)} />
      )}
    </Page>
  );
}
