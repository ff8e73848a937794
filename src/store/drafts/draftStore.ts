import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { DurableFileStore, PickedFile } from '../../services/types';
import type { Draft } from './types';

// Each draft has a key of its own, so that two browser tabs cannot overwrite each other's drafts.
const KEY_PREFIX = 'ledgerspan.draft.';

interface DraftState {
  /** Every user's drafts on this device, oldest first. */
  drafts: Draft[];
  isLoaded: boolean;
  sendingId: string | null;
}

export const useDraftStore = create<DraftState>(() => ({ drafts: [], isLoaded: false, sendingId: null }));

function setDrafts(drafts: Draft[]): void {
  useDraftStore.setState({ drafts: drafts.sort((first, second) => first.queuedAtMs - second.queuedAtMs) });
}

function listOtherDrafts(draftId: string): Draft[] {
  return useDraftStore.getState().drafts.filter(({ id }) => id !== draftId);
}

export async function loadDrafts(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  const values = Object.values(await AsyncStorage.getMany(keys));
  setDrafts(values.flatMap(value => (value ? [JSON.parse(value) as Draft] : [])));
  useDraftStore.setState({ isLoaded: true });
}

/** Reads from storage, which another tab may have changed since the last load. */
export async function readDraft(draftId: string): Promise<Draft | undefined> {
  const value = await AsyncStorage.getItem(KEY_PREFIX + draftId);
  return value ? (JSON.parse(value) as Draft) : undefined;
}

export async function writeDraft(draft: Draft): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + draft.id, JSON.stringify(draft));
  setDrafts([...listOtherDrafts(draft.id), draft]);
}

/** Does nothing when the draft has been removed. */
export async function updateDraft(draftId: string, changes: Partial<Draft>): Promise<void> {
  const draft = await readDraft(draftId);
  if (draft) {
    await writeDraft({ ...draft, ...changes });
  }
}

/** Leaves out any file that is no longer on the device. */
export async function loadDraftFiles(draft: Draft, fileStore: DurableFileStore): Promise<PickedFile[]> {
  const results = await Promise.allSettled(draft.files.map(file => fileStore.loadFile(file)));
  return results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
}

export async function removeDraft(draftId: string, fileStore: DurableFileStore): Promise<void> {
  const files = (await readDraft(draftId))?.files ?? [];
  await AsyncStorage.removeItem(KEY_PREFIX + draftId);
  setDrafts(listOtherDrafts(draftId));
  await Promise.allSettled(files.map(file => fileStore.deleteFile(file)));
}
