import { useStore } from 'zustand';

import { findActiveLog } from '../../services/logs/activeLog';
import type { Log } from '../../services/logs/logSchema';
import { useServices } from '../app/contexts';

export function useActiveLog(): Log | null {
  return useStore(useServices().logs.state, ({ records }) => findActiveLog(records));
}
