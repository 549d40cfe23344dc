import { router } from 'expo-router';
import { useContext } from 'react';
import { goBack } from '@/lib/utils/navigation';
import { DetailPaneContext } from './Screen';

const clearSelection = () => router.setParams({ selected: undefined });

/** Returns the function that closes a record, whether it is a detail pane or a screen. */
export const useCloseDetail = (): (() => void) =>
  useContext(DetailPaneContext) ? clearSelection : goBack;
