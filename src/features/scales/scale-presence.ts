import { create } from 'zustand';

/** What explains a lost scale. It changes rarely, so it is kept apart from the live weights. */
interface ScalePresence {
  /** The address accepted a connection, so silence is not a network fault. */
  hasConnected?: boolean;
  /** The time of the last frame before the scale was lost. */
  lastSeen?: number;
}

const UNKNOWN_PRESENCE: ScalePresence = {};

const usePresences = create<Record<string, ScalePresence | undefined>>(() => ({}));

export function useScalePresence(scaleId: string): ScalePresence {
  return usePresences((presences) => presences[scaleId] ?? UNKNOWN_PRESENCE);
}

export function updateScalePresence(scaleId: string, changes: ScalePresence): void {
  usePresences.setState((presences) => ({ [scaleId]: { ...presences[scaleId], ...changes } }));
}
