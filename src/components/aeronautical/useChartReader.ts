import { useEffect, useMemo, useState } from 'react';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { createChartReader, type ChartReader } from '@/services/aeronautical/chartReader';

/** The reader is replaced whenever everything must be redrawn. A chip shows while a read has failed. */
export function useChartReader(): ChartReader {
  const services = useServices();
  const edition = useDatabaseEdition();
  const showsAirways = useSetting('showAirways');
  const [failed, setFailed] = useState<ChartReader | null>(null);
  // A retry copies `services`, and the new identity makes a new reader.
  const [sources, setSources] = useState(services);

  const reader = useMemo(() => {
    const created: ChartReader = createChartReader(sources, {
      hasDatabase: edition !== null,
      showsAirways,
      onFailure: () => setFailed(created),
    });
    return created;
  }, [sources, edition, showsAirways]);

  useEffect(() => {
    if (failed !== reader) return;
    const retry = (): void => setSources({ ...services });
    return services.map.reportBroken({ name: 'Aeronautical data', retry });
  }, [services, failed, reader]);
  return reader;
}
