import AsyncStorage from '@react-native-async-storage/async-storage';
import { toRequest, type Input, type Route } from '@watchround/core/route';
import type { TextKey } from '@watchround/core/translate';
import { create } from 'zustand';
import { refreshReads } from '@/lib/api/cache';
import { send } from '@/lib/api/client';
import { newId } from '@/lib/utils/ids';
import { translate } from '@/lib/utils/text';
import { useFeedDown } from '../feed';
import { discardFile } from '../files';
import { uploadFile } from '../uploads';
import type { LocalFile, NewItem, OutboxItem } from './item';
import { Outbox } from './outbox';

const REFETCH_ALLOWANCE_MS = 10_000;

export const useOutboxItems = create<OutboxItem[]>(() => []);

const useDeliveredItems = create<OutboxItem[]>(() => []);

/** Queued items, and those delivered so recently that cached reads may not show them yet. */
export const useRecentItems = (): OutboxItem[] => [...useDeliveredItems(), ...useOutboxItems()];

async function deliverItem(item: OutboxItem): Promise<void> {
  if (item.file) return uploadFile(item.file);
  await send(item.request);
  if (item.lane === 'track') return;
  useDeliveredItems.setState((items) => [...items, item], true);
  setTimeout(
    () => useDeliveredItems.setState((items) => items.filter((other) => other !== item), true),
    REFETCH_ALLOWANCE_MS,
  );
  // Normally the feed reports the change.
  if (useFeedDown.getState()) void refreshReads();
}

let current: Outbox | undefined;

export function openOutbox(memberId: string): Promise<Outbox> {
  current = new Outbox({
    memberId,
    storage: AsyncStorage,
    deliver: deliverItem,
    discardFile,
    onChange: (items) => useOutboxItems.setState(items, true),
  });
  return current.open();
}

export function closeOutbox(): void {
  current?.close();
  useDeliveredItems.setState([], true);
}

export function outbox(): Outbox {
  if (!current) throw new Error(translate('error.unauthorised'));
  return current;
}

/** The ids of waiting items of these kinds, for something that must follow them. */
export const waitingIds = (...labels: TextKey[]): string[] =>
  useOutboxItems
    .getState()
    .filter((item) => labels.includes(item.label))
    .map((item) => item.id);

type Description = Pick<NewItem, 'label'> &
  Partial<Pick<NewItem, 'id' | 'lane' | 'detail' | 'after'>> & { files?: LocalFile[] };

/** Saves a write and its files on the device. The route must ignore a repeat of the same input. */
export async function enqueueWrite<R extends Route>(
  route: R,
  input: Input<R>,
  description: Description,
): Promise<void> {
  const { id = newId(), lane = 'record', after = [], files = [], ...names } = description;
  const uploads = files.map((file): NewItem => ({
    id: file.id,
    lane: 'media',
    label: `media.kind.${file.kind}`,
    after: [id],
    file,
  }));
  // The record goes last, so that it is never stored without its files.
  const items = [...uploads, { id, lane, after, ...names, request: toRequest(route, input) }];
  await outbox()
    .add(items)
    .catch((cause) => {
      throw new Error(translate('sync.notSaved'), { cause });
    });
}
