import { useState, type ComponentProps, type ReactNode } from 'react';
import { LARGE_DOWNLOAD_BYTES } from '@/constants/downloads';
import { useServices } from '@/hooks/useServices';
import type { PackageListing } from '@/models/packages';
import type { Gate } from '@/services/packages/updateGate';
import { formatBytes } from '@/utils/format';
import { Dialog } from '../common/Dialog';

type Question = Omit<ComponentProps<typeof Dialog>, 'onClose'>;

export interface DownloadRequest {
  request(listings: PackageListing[]): void;
  /** The question that is being asked, for the caller to render. */
  prompt: ReactNode;
}

const WHY_THE_ORDER =
  'A chart that does not match the app and its database can misplace the aircraft.';

/** Starts downloads as a pilot's tap does: past the update gate and the mobile-data question. */
export function useDownloadRequest(onStarted?: () => void): DownloadRequest {
  const { packages, network } = useServices();
  const [question, setQuestion] = useState<Question | null>(null);

  function start(listings: PackageListing[], options?: { overMobileData: boolean }): void {
    setQuestion(null);
    void packages.download(listings, options);
    onStarted?.();
  }

  function gateQuestion(gate: Gate, listings: PackageListing[]): Question {
    if (gate.needs === 'app') {
      return {
        title: 'Update the app first',
        message: `${WHY_THE_ORDER} Install the latest Isogon from your app store, then come back.`,
        closeLabel: 'OK',
      };
    }
    const title = 'Update the database first';
    if (gate.databases.length === 0) {
      const message = `${WHY_THE_ORDER} The server does not offer the database of this cycle yet. Try again later.`;
      return { title, message, closeLabel: 'OK' };
    }
    const both = [...gate.databases, ...listings];
    return {
      title,
      message: `${WHY_THE_ORDER} Isogon can fetch the database and then this update, ${formatBytes(packages.bytesToFetch(both))} in all.`,
      confirm: { label: 'Update both', onPress: () => request(both) },
    };
  }

  function mobileDataQuestion(listings: PackageListing[]): Question {
    const answer = (overMobileData: boolean) => () => start(listings, { overMobileData });
    return {
      title: 'Use mobile data?',
      message: `This download is ${formatBytes(packages.bytesToFetch(listings))}, and your carrier may charge for it.`,
      confirm: { label: 'Use mobile data', onPress: answer(true) },
      alternative: { label: 'Wait for Wi-Fi', onPress: answer(false) },
    };
  }

  function request(listings: PackageListing[]): void {
    const gate = packages.gate(listings);
    const isCostly =
      network.current().metered && packages.bytesToFetch(listings) > LARGE_DOWNLOAD_BYTES;
    if (gate) setQuestion(gateQuestion(gate, listings));
    else if (isCostly) setQuestion(mobileDataQuestion(listings));
    else start(listings);
  }

  return {
    request,
    prompt: question && <Dialog {...question} onClose={() => setQuestion(null)} />,
  };
}
