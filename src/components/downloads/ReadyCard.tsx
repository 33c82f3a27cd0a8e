import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/layout';
import { space, type ColorName } from '@/constants/theme';
import { useConnection } from '@/hooks/useConnection';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import type { PackageEntry } from '@/services/packages/overview';
import type { Verdict } from '@/services/readiness/trip';
import { isCurrent } from '@/services/weather/coverage';
import { formatBytes } from '@/utils/format';
import { joinKnown } from '@/utils/legs';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Hairline } from '../common/ListGroup';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { BriefingLink } from './BriefingLink';
import { DayStepper, useDayName, useDepartureDay } from './DayStepper';
import { useDownloadRequest } from './useDownloadRequest';
import { useReadiness } from './useReadiness';

const MARKS: Record<Verdict['state'], { name: IconName; color: ColorName }> = {
  ready: { name: 'checkmark-circle', color: 'good' },
  lacking: { name: 'alert-circle', color: 'danger' },
  warning: { name: 'warning', color: 'caution' },
  unknown: { name: 'help-circle', color: 'secondary' },
};

function Answer({ verdicts }: { verdicts: Verdict[] }): ReactNode {
  const lacking = verdicts.filter(({ state }) => state === 'lacking').length;
  if (lacking > 0) return <Badge tone="danger" label={`${lacking} to fix`} />;
  if (verdicts.some(({ state }) => state === 'warning'))
    return <Badge tone="caution" label="Caution" />;
  const isReady = verdicts.every(({ state }) => state === 'ready');
  return isReady ? <Badge tone="good" label="Ready" /> : <Badge label="Not sure" />;
}

function VerdictRow({
  title,
  state,
  detail,
  children,
}: Verdict & { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={`${title}: ${state}`} style={[styles.row, styles.verdict]}>
      <Icon size={22} {...MARKS[state]} />
      <View style={styles.fill}>
        <Text variant="detail" weight="medium">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

function TfrFix({ path }: { path: LatLon[] }): ReactNode {
  const { weather, toasts } = useServices();
  const [checking, setChecking] = useState(false);

  async function check(): Promise<void> {
    setChecking(true);
    await weather.refreshAlong(path);
    setChecking(false);
    if (!isCurrent(weather.tfrsAlong(path))) toasts.show({ message: 'Could not check for TFRs' });
  }

  if (!useConnection().online) return <Badge label="Needs internet" />;
  return (
    <Button
      look="tinted"
      label="Check"
      spokenLabel="Check TFRs"
      disabled={checking}
      onPress={check}
    />
  );
}

interface ReadyCardProps {
  entries: PackageEntry[];
  startsOpen: boolean;
  /** Shows the button that gets all that is missing, even while the card is closed. */
  offersAll?: boolean;
}

export function ReadyCard({ entries, startsOpen, offersAll }: ReadyCardProps): ReactNode {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const departureDay = useDepartureDay();
  const [steppedTo, setSteppedTo] = useState<number | null>(null);
  const daysAhead = isOpen ? (steppedTo ?? departureDay) : departureDay;
  const dayName = useDayName(daysAhead);
  const { subject, path, packages, tfrs, tfrCount } = useReadiness(entries, daysAhead);
  const { openPage } = useNavigator();
  const { bytesToFetch } = useServices().packages;
  const { request, prompt } = useDownloadRequest();
  const onTheWay = entries
    .flatMap(({ downloads }) => downloads)
    .flatMap(({ listing, state }) => (state === 'queued' ? listing.id : []));

  const missing = [
    ...new Map(packages.flatMap(({ fix }) => fix.map((each) => [each.id, each] as const))).values(),
  ].filter(({ id }) => !onTheWay.includes(id));

  function fixOf({ title, fix }: (typeof packages)[number]): ReactNode {
    if (fix.length === 0) return null;
    if (fix.every(({ id }) => onTheWay.includes(id)))
      return <Badge tone="accent" label="On its way" />;
    const size = formatBytes(bytesToFetch(fix));
    return (
      <Button
        look="tinted"
        icon="arrow-down"
        label={size}
        spokenLabel={`Get ${title}, ${size}`}
        onPress={() => request(fix)}
      />
    );
  }

  const tfrRow = (
    <VerdictRow title="TFRs" {...tfrs}>
      {tfrs.state === 'lacking' && <TfrFix path={path} />}
      {tfrs.state !== 'lacking' && tfrCount > 0 && (
        <Button
          look="tinted"
          tone="caution"
          label="Read"
          spokenLabel="Read TFRs"
          onPress={() => openPage('Weather', { tab: 'tfrs' })}
        />
      )}
    </VerdictRow>
  );

  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} style={styles.row} onPress={() => setIsOpen(!isOpen)}>
        <View style={styles.fill}>
          <Text variant="subheading">Ready to fly?</Text>
          <Text variant="caption" color="secondary">
            {!isOpen && daysAhead > 0 ? joinKnown(subject, dayName) : subject}
          </Text>
        </View>
        <Answer verdicts={[...packages, tfrs]} />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={17} color="secondary" />
      </Touchable>
      {missing.length > 0 && (isOpen || offersAll) && (
        <Button
          look="tinted"
          icon="arrow-down"
          label={`Get all that is missing, ${formatBytes(bytesToFetch(missing))}`}
          onPress={() => request(missing)}
        />
      )}
      {isOpen && (
        <>
          {packages.map((item) => (
            <VerdictRow key={item.title} {...item}>
              {fixOf(item)}
            </VerdictRow>
          ))}
          {tfrRow}
          <Hairline inset={0} />
          <DayStepper days={daysAhead} onChange={setSteppedTo} />
        </>
      )}
      {!isOpen && tfrs.state === 'warning' && tfrRow}
      <BriefingLink />
      {prompt}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TARGET },
  verdict: { paddingVertical: 2 },
  fill: { flex: 1 },
});
